import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';

import type { EventType, PackRead, PackStatus } from '@/generated/api';
import { TRANSITIONS } from '@/generated/rules';

export const NEAR_EXPIRY_DAYS = 7;
const NEAR_EXPIRY_MS = NEAR_EXPIRY_DAYS * millisecondsInDay;

/** The open packs as this device knows them, with its unsent events applied. */
export interface PackIndex {
  byBarcode: ReadonlyMap<string, PackRead>;
  /** Each pack under the barcode of its set's earlier cycle. */
  byPreviousBarcode: ReadonlyMap<string, PackRead>;
}

export function getNextStatus(status: PackStatus, eventType: EventType): PackStatus | undefined {
  const transitions: Partial<Record<PackStatus, PackStatus>> = TRANSITIONS[eventType];
  return transitions[status];
}

/** Adds whole 24-hour days, as the server does, so that daylight saving cannot shift the label. */
export function computeExpiry(packedAt: string, shelfLifeDays: number): string {
  return addHours(packedAt, shelfLifeDays * 24).toISOString();
}

export function isExpired(pack: PackRead, now: number): boolean {
  return (
    pack.status === 'expired' || (pack.expiresAt !== null && Date.parse(pack.expiresAt) <= now)
  );
}

export function isNearExpiry(pack: PackRead, now: number): boolean {
  return isExpired(pack, now + NEAR_EXPIRY_MS);
}
