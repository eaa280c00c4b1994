import { isNearExpiry, type PackIndex } from '@/domain/packs';
import { findPackProblem, type Station } from '@/domain/scanChecks';

export const STATION_NAMES = ['Collect', 'Count', 'Wash', 'Pack', 'Sterilize', 'Dispatch'] as const;

export type StationName = (typeof STATION_NAMES)[number];
export type StationCounts = Record<StationName | 'nearExpiry' | 'recalled', number>;

const STATIONS: Record<StationName, Station> = {
  Collect: 'collect',
  Count: 'count',
  Wash: 'wash',
  Pack: 'pack',
  Sterilize: 'sterilize',
  Dispatch: 'dispatch',
};

export function countWaitingPacks(packs: PackIndex, now: number): StationCounts {
  const counts = {
    Collect: 0,
    Count: 0,
    Wash: 0,
    Pack: 0,
    Sterilize: 0,
    Dispatch: 0,
    nearExpiry: 0,
    recalled: 0,
  };
  for (const pack of packs.byBarcode.values()) {
    // Collect accepts a dispatched pack, but until it is used it is not waiting to be fetched.
    if (pack.status === 'dispatched') continue;
    const station = STATION_NAMES.find((name) => !findPackProblem(STATIONS[name], pack, now));
    if (station) counts[station] += 1;
    if (station === 'Dispatch' && isNearExpiry(pack, now)) counts.nearExpiry += 1;
    if (pack.status === 'recalled') counts.recalled += 1;
  }
  return counts;
}
