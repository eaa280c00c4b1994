import { SCAN_SOUNDS } from '@/device/scanSounds';
import type { ScanOutcome } from '@/device/types';
import { Asset } from 'expo-asset';

import { logDeviceOutput } from './deviceLog';

export function playScanFeedback(outcome: ScanOutcome): void {
  logDeviceOutput({ kind: 'feedback', outcome });
  new Audio(Asset.fromModule(SCAN_SOUNDS[outcome]).uri).play().catch(console.warn);
}
