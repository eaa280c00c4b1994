import accepted from './sounds/accepted.wav';
import duplicate from './sounds/duplicate.wav';
import refused from './sounds/refused.wav';
import type { ScanOutcome } from './types';

export const SCAN_SOUNDS: Record<ScanOutcome, number> = { accepted, duplicate, refused };
