import { differenceInCalendarDays, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { EquipmentRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

export type EquipmentState = 'in_service' | 'due' | 'out_of_service';

/** Why a machine cannot start a load, from the gravest cause down. */
const REASON_STATES = {
  retired: 'out_of_service',
  biological_failure: 'out_of_service',
  taken_out: 'out_of_service',
  failed_inspection: 'due',
  maintenance_due: 'due',
} as const;

export type EquipmentReason = keyof typeof REASON_STATES;

export interface EquipmentStatus {
  state: EquipmentState;
  /** The gravest reason, or null while the machine is in service. */
  reason: EquipmentReason | null;
}

export const BIOLOGICAL_TEST_INTERVAL_DAYS = 7;

/** Counts calendar days between two `yyyy-MM-dd` dates. */
export function countDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** `today` is the `yyyy-MM-dd` date in the center's time zone. */
export function listEquipmentReasons(equipment: EquipmentRead, today: string): EquipmentReason[] {
  if (!equipment.active) return ['retired'];
  const reasons: EquipmentReason[] = [];
  if (equipment.biologicalPassesNeeded > 0) reasons.push('biological_failure');
  if (equipment.outOfServiceNote !== null) reasons.push('taken_out');
  if (equipment.hasFailedInspection) reasons.push('failed_inspection');
  if (today >= equipment.maintenanceDueDate) reasons.push('maintenance_due');
  return reasons;
}

export function getEquipmentState(equipment: EquipmentRead, today: string): EquipmentStatus {
  const [reason = null] = listEquipmentReasons(equipment, today);
  return { state: reason ? REASON_STATES[reason] : 'in_service', reason };
}

export function isMaintenanceNear(equipment: EquipmentRead, today: string): boolean {
  const daysLeft = countDays(today, equipment.maintenanceDueDate);
  return equipment.active && daysLeft > 0 && daysLeft <= LIMITS.maintenanceNoticeDays;
}

export function needsBiologicalTest(equipment: EquipmentRead, now: number): boolean {
  const { active, kind, lastBiologicalTestAt } = equipment;
  if (!active || kind !== 'sterilizer') return false;
  return (
    lastBiologicalTestAt === null ||
    now - Date.parse(lastBiologicalTestAt) >= BIOLOGICAL_TEST_INTERVAL_DAYS * millisecondsInDay
  );
}
