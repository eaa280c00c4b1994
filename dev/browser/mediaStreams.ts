import type { Recording } from '@/device/types';

import { toLocalFile } from './blobs';

/** MP4, like the devices' recordings, so that the server sees the same containers. */
const FORMATS = {
  video: { mimeType: 'video/mp4', fileName: 'video.mp4' },
  audio: { mimeType: 'audio/mp4', fileName: 'audio.m4a' },
};

/** MediaRecorder yields an empty file when it stops before its first frame is encoded. */
const MIN_DURATION_MS = 1000;

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Records `stream` until `signal` aborts or `maxDurationSec` has passed. */
export function recordStream(
  stream: MediaStream,
  kind: keyof typeof FORMATS,
  maxDurationSec: number,
  signal: AbortSignal,
): Promise<Recording> {
  return new Promise((resolve, reject) => {
    const { mimeType, fileName } = FORMATS[kind];
    const recorder = new MediaRecorder(stream, { mimeType, videoBitsPerSecond: 2_000_000 });
    const startedAtMs = performance.now();
    const timeoutId = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timeoutId);
      const elapsedSec = Math.ceil((performance.now() - startedAtMs) / 1000);
      resolve({
        ...toLocalFile(new Blob([data], { type: mimeType }), fileName),
        durationSec: Math.min(elapsedSec, maxDurationSec),
      });
    };
    recorder.onerror = (event) => reject(event.error);
    recorder.start();
    setTimeout(() => {
      if (signal.aborted) recorder.stop();
      else signal.addEventListener('abort', () => recorder.stop());
    }, MIN_DURATION_MS);
  });
}
