const TERMINATORS = /[\r\n\t]/;
/** A code counts as scanned again once the camera has not seen it for this long. */
const CAMERA_REPEAT_INTERVAL_MS = 2000;

/**
 * Splits what a hardware scanner types into codes. A native input ignores `clear()` while keys are
 * still arriving, so the text of an earlier code can stay in front of the next one.
 */
export class KeystrokeBuffer {
  private text = '';
  private consumedText = '';

  /** Takes the input's whole text, and returns the codes that a terminator in it has completed. */
  updateText(text: string): string[] {
    const isAppended = text.length > this.consumedText.length && text.startsWith(this.consumedText);
    if (!isAppended) this.consumedText = '';
    this.text = text;
    const parts = text.slice(this.consumedText.length).split(TERMINATORS);
    const unfinishedCode = parts.pop() ?? '';
    this.consumedText = text.slice(0, text.length - unfinishedCode.length);
    return parts.filter((code) => code.trim());
  }

  /** Ends the current code, as the Enter and Tab keys do. */
  takeCodes(): string[] {
    const code = this.text.slice(this.consumedText.length);
    this.consumedText = this.text;
    return code.trim() ? [code] : [];
  }
}

/** Turns the camera's stream of sightings into one scan a label. */
export class CameraDebouncer {
  private readonly lastSeenTimes = new Map<string, number>();

  isNewScan(code: string, now: number): boolean {
    const lastSeenTime = this.lastSeenTimes.get(code) ?? -Infinity;
    this.lastSeenTimes.set(code, now);
    return now - lastSeenTime > CAMERA_REPEAT_INTERVAL_MS;
  }
}
