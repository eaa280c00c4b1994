const BASE_DELAY_MS = 1000;
export const MAX_DELAY_MS = 60_000;

/** An incomplete run is repeated like a failed one, but its callers see a success. */
export type RunResult = 'complete' | 'incomplete';

/** Doubles with each failure. The jitter keeps devices from retrying all at once. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs a task on request, one run at a time, and repeats a failed run while it is enabled. */
export class RetryLoop {
  private isEnabled = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<unknown> = Promise.resolve();
  private waitingRun: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<RunResult>) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    clearTimeout(this.retryTimer);
  }

  /** Settles with a run that starts after this call. Calls made during a run share the next one. */
  runTask(): Promise<void> {
    if (!this.waitingRun) {
      this.waitingRun = this.lastRun.then(() => this.executeTask());
      this.lastRun = this.waitingRun.catch(() => undefined);
    }
    return this.waitingRun;
  }

  requestRun(): void {
    if (this.isEnabled) this.runTask().catch(() => undefined);
  }

  private async executeTask(): Promise<void> {
    this.waitingRun = null;
    clearTimeout(this.retryTimer);
    let result: RunResult = 'incomplete';
    try {
      result = await this.task();
    } finally {
      this.failureCount = result === 'complete' ? 0 : this.failureCount + 1;
      if (this.failureCount > 0 && this.isEnabled) {
        this.retryTimer = setTimeout(() => this.requestRun(), computeBackoffMs(this.failureCount));
      }
    }
  }
}
