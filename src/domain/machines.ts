import type { EquipmentRead, LoadRead } from '@/generated/api';

import type { Formatter } from './formatter';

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
