import { useEffect, useState } from 'react';

import type { LocalFile, Recording } from '@/device/types';

export type CapturedFile = LocalFile | Recording;

export interface Capture {
  isRunning: boolean;
  hasFailed: boolean;
  elapsedSec: number;
  /** Runs `captureFile` and hands its file to `onCapture`. */
  startCapture(captureFile: () => Promise<CapturedFile>): Promise<void>;
  reportFailure(): void;
}

const TICK_INTERVAL_MS = 250;

export function useCapture(onCapture: (file: CapturedFile) => void): Capture {
  const [state, setState] = useState<'idle' | 'running' | 'failed'>('idle');
  const [elapsedSec, setElapsedSec] = useState(0);
  const isRunning = state === 'running';

  useEffect(() => {
    if (!isRunning) return;
    const startedAtMs = performance.now();
    const updateElapsed = () => setElapsedSec((performance.now() - startedAtMs) / 1000);
    const timer = setInterval(updateElapsed, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  async function startCapture(captureFile: () => Promise<CapturedFile>): Promise<void> {
    setState('running');
    try {
      onCapture(await captureFile());
    } catch {
      setElapsedSec(0);
      setState('failed');
    }
  }

  return {
    isRunning,
    hasFailed: state === 'failed',
    elapsedSec,
    startCapture,
    reportFailure: () => setState('failed'),
  };
}
