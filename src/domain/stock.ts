import { millisecondsInDay } from 'date-fns/constants';

import type { PackRead } from '@/generated/api';

import { isNearExpiry } from './packs';

/** Packs that expire within this time of each other are equally old for stock rotation. */
const SAME_AGE_MS = millisecondsInDay;

export interface StockGroup {
  templateId: string;
  name: string;
  /** First to expire first. */
  packs: PackRead[];
  nearExpiryCount: number;
}

export function sortByExpiry(packs: readonly PackRead[]): PackRead[] {
  return [...packs].sort((first, second) =>
    (first.expiresAt ?? '') < (second.expiresAt ?? '') ? -1 : 1,
  );
}

/** Returns the pack of the same set and owner in `stock` that should leave before `pack`. */
export function findOlderStock(pack: PackRead, stock: readonly PackRead[]): PackRead | undefined {
  if (!pack.expiresAt) return undefined;
  // UTC timestamps sort as text, which spares a scan from parsing one for every pack in stock.
  let threshold = new Date(Date.parse(pack.expiresAt) - SAME_AGE_MS).toISOString();
  let oldestPack: PackRead | undefined;
  for (const other of stock) {
    const isSameSet =
      other.templateId === pack.templateId && other.ownerDeptId === pack.ownerDeptId;
    if (isSameSet && other.expiresAt && other.expiresAt < threshold) {
      oldestPack = other;
      threshold = other.expiresAt;
    }
  }
  return oldestPack;
}

export function groupStock(stock: readonly PackRead[], now: number): StockGroup[] {
  const groups = new Map<string, StockGroup>();
  for (const pack of sortByExpiry(stock)) {
    const { templateId, name } = pack;
    const group = groups.get(templateId) ?? { templateId, name, packs: [], nearExpiryCount: 0 };
    group.packs.push(pack);
    if (isNearExpiry(pack, now)) group.nearExpiryCount += 1;
    groups.set(templateId, group);
  }
  return [...groups.values()];
}
