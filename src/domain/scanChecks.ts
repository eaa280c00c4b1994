import type { EventType, PackRead } from '@/generated/api';

import { type BarcodeProblem, findBarcodeProblem, normalizeBarcode } from './barcodes';
import { getNextStatus, isExpired, type PackIndex } from './packs';

export type Station = 'collect' | 'count' | 'wash' | 'pack' | 'sterilize' | 'dispatch' | 'use';

export type PackProblem = 'state' | 'in_load' | 'expired' | 'use_reported' | 'dispatch_reported';

export type ScanRefusal =
  | { problem: BarcodeProblem | 'unknown'; barcode: string; pack: null }
  | { problem: PackProblem | 'old_label'; barcode: string; pack: PackRead };

export type ScanResult = { problem: null; barcode: string; pack: PackRead } | ScanRefusal;

const STATION_EVENTS: Record<Station, EventType> = {
  collect: 'handover',
  count: 'counted',
  wash: 'wash_start',
  pack: 'packed',
  sterilize: 'steril_start',
  dispatch: 'dispatched',
  use: 'used',
};

/** Before these stations a set is still open, and carries the label of its earlier cycle. */
const OLD_LABEL_STATIONS: readonly Station[] = ['count', 'wash', 'pack'];
const WRAPPED_STATIONS: readonly Station[] = ['sterilize', 'dispatch', 'use'];

export function findPackProblem(station: Station, pack: PackRead, now: number): PackProblem | null {
  const needsIntactWrap = WRAPPED_STATIONS.includes(station);
  if (needsIntactWrap && pack.status === 'expired') return 'expired';
  if (!getNextStatus(pack.status, STATION_EVENTS[station])) return 'state';
  if (pack.currentLoadId !== null) return 'in_load';
  if (needsIntactWrap && isExpired(pack, now)) return 'expired';
  if (needsIntactWrap && pack.useReportedAt !== null) return 'use_reported';
  if (station === 'dispatch' && pack.deptId !== null) return 'dispatch_reported';
  return null;
}

export function validateScan(
  station: Station,
  code: string,
  packs: PackIndex,
  now: number,
): ScanResult {
  const barcode = normalizeBarcode(code);
  const barcodeProblem = findBarcodeProblem(barcode);
  if (barcodeProblem) return { problem: barcodeProblem, barcode, pack: null };

  const successor = packs.byPreviousBarcode.get(barcode);
  if (successor && !(OLD_LABEL_STATIONS.includes(station) && successor.packedAt === null)) {
    return { problem: 'old_label', barcode, pack: successor };
  }
  const pack = successor ?? packs.byBarcode.get(barcode);
  if (!pack) return { problem: 'unknown', barcode, pack: null };
  return { problem: findPackProblem(station, pack, now), barcode, pack };
}

/** Returns the packs that `station` would accept, in no particular order. */
export function listWaitingPacks(station: Station, packs: PackIndex, now: number): PackRead[] {
  return [...packs.byBarcode.values()].filter((pack) => !findPackProblem(station, pack, now));
}
