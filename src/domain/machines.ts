import { addHours } from 'date-fns/addHours';

import type { EquipmentRead, LoadRead } from '@/generated/api';

import type { Formatter } from './formatter';

export const BIOLOGICAL_TEST_INTERVAL_DAYS = 7;

/** The load inside the machine. One that has ended and waits for a result is not. */
export function findOccupyingLoad(
  machine: EquipmentRead,
  loads: readonly LoadRead[],
): LoadRead | undefined {
  return loads.find((load) => load.equipmentId === machine.id && !load.endedAt);
}

/** The result of the machine's latest vacuum test if it ran on the day of `time`, else null. */
export function getVacuumResult(
  machine: EquipmentRead,
  time: string | number,
  formatter: Formatter,
): boolean | null {
  const testedAt = machine.lastVacuumTestAt;
  const isSameDay = testedAt && formatter.formatIsoDate(testedAt) === formatter.formatIsoDate(time);
  return isSameDay ? machine.lastVacuumTestPass : null;
}

export function isBiologicalTestDue(machine: EquipmentRead, now: number): boolean {
  const testedAt = machine.lastBiologicalTestAt;
  return (
    machine.kind === 'sterilizer' &&
    (!testedAt || addHours(testedAt, BIOLOGICAL_TEST_INTERVAL_DAYS * 24).getTime() <= now)
  );
}
