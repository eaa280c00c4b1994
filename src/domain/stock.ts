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

function getExpiryTime(pack: PackRead): number {
  return pack.expiresAt ? Date.parse(pack.expiresAt) : Infinity;
}

export function sortByExpiry(packs: readonly PackRead[]): PackRead[] {
  return [...packs].sort((first, second) =>
    (first.expiresAt ?? '') < (second.expiresAt ?? '') ? -1 : 1,
  );
}

/** Returns the pack of the same set and owner in `stock` that should leave before `pack`. */
export function findOlderStock(pack: PackRead, stock: readonly PackRead[]): PackRead | undefined {
  const olderPacks = stock.filter(
    (other) =>
      other.templateId === pack.templateId &&
      other.ownerDeptId === pack.ownerDeptId &&
      getExpiryTime(other) < getExpiryTime(pack) - SAME_AGE_MS,
  );
  return sortByExpiry(olderPacks)[0];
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
