import { z } from 'zod';

import { parseResult } from '@/components/forms/options';
import {
  requireChoice,
  requireIf,
  requireInteger,
  requireText,
  selectSchema,
} from '@/domain/fields';
import { requireParam } from '@/domain/loadParams';
import { findOccupyingLoad, getVacuumResult } from '@/domain/machines';
import type { EquipmentRead, LoadRead, LoadStart, ProgramRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

import { type Clock, readTime, requirePastTime } from '../pastTime';

export const EMPTY_START_FORM = {
  equipmentId: '',
  programId: '',
  cycleNo: '',
  tempC: '',
  holdMin: '',
  pressureKPa: '',
  vacuumResult: '',
  isLate: false,
  isStillRunning: false,
  startDate: '',
  startTime: '',
  endDate: '',
  endTime: '',
  lateReason: '',
};

export type StartValues = typeof EMPTY_START_FORM;

export interface StartContext extends Clock {
  programs: readonly ProgramRead[];
  machinesInService: readonly EquipmentRead[];
  openLoads: readonly LoadRead[];
}

/** What the form's values select, and which fields follow from that. */
export interface StartSelection {
  program: ProgramRead | undefined;
  availableMachines: EquipmentRead[];
  machine: EquipmentRead | undefined;
  needsMachine: boolean;
  needsVacuumTest: boolean;
  hasEnded: boolean;
}

export interface StartRequest {
  load: Omit<LoadStart, 'clientId' | 'packIds'>;
  /** A vacuum test to record before the start. */
  vacuumPass: boolean | null;
}

function hasVacuumPass(machine: EquipmentRead, values: StartValues, clock: Clock): boolean {
  const { formatter, now } = clock;
  const lateStart = values.isLate ? readTime(values.startDate, values.startTime, formatter) : null;
  if (lateStart && Date.parse(machine.lastVacuumTestAt ?? '') > Date.parse(lateStart)) return false;
  return getVacuumResult(machine, lateStart ?? now, formatter) === true;
}

export function getStartSelection(values: StartValues, context: StartContext): StartSelection {
  const program = context.programs.find(({ id }) => id === values.programId);
  const hasEnded = values.isLate && !values.isStillRunning;
  const availableMachines = context.machinesInService.filter(
    (machine) => hasEnded || !findOccupyingLoad(machine, context.openLoads),
  );
  const machine = availableMachines.find(({ id }) => id === values.equipmentId);
  return {
    program,
    availableMachines,
    machine,
    needsMachine: program?.method !== 'manual_wash',
    needsVacuumTest:
      program?.method === 'pre_vacuum' && !!machine && !hasVacuumPass(machine, values, context),
    hasEnded,
  };
}

/** The program's own values, which the operator changes only if the machine is set otherwise. */
export function getCycleSettings({ limits }: ProgramRead): Partial<StartValues> {
  const pressures = [limits.minPressureKPa, limits.maxPressureKPa].flatMap((kPa) => kPa ?? []);
  const pressureSum = pressures.reduce((sum, kPa) => sum + kPa, 0);
  return {
    tempC: String(limits.minTempC ?? ''),
    holdMin: String(limits.minHoldMin ?? ''),
    pressureKPa: pressures.length > 0 ? String(Math.round(pressureSum / pressures.length)) : '',
  };
}

function requireSelection(isSelected: boolean): z.ZodType<string, string> {
  return z.string().refine(() => isSelected, { error: () => i18n.t('validation.choiceRequired') });
}

export function buildStartSchema(context: StartContext): z.ZodType<StartRequest, StartValues> {
  return selectSchema((values: StartValues) => {
    const { program, machine, needsMachine, needsVacuumTest, hasEnded } = getStartSelection(
      values,
      context,
    );
    const isSteam = program?.kind === 'sterilize';
    const lateStart = readTime(values.startDate, values.startTime, context.formatter);
    return z
      .object({
        programId: requireSelection(!!program),
        equipmentId: requireIf(needsMachine, requireSelection(!!machine)),
        cycleNo: requireIf(needsMachine, requireInteger(1, LIMITS.maxCycleNo)),
        tempC: requireIf(isSteam, requireParam('tempC')),
        holdMin: requireIf(isSteam, requireParam('holdMin')),
        pressureKPa: requireIf(isSteam, requireParam('pressureKPa')),
        vacuumResult: requireIf(needsVacuumTest, requireChoice()),
        startTime: requireIf(values.isLate, requirePastTime(values.startDate, context)),
        endTime: requireIf(hasEnded, requirePastTime(values.endDate, context, lateStart)),
        lateReason: requireIf(values.isLate, requireText(LIMITS.maxNoteLength)),
      })
      .transform(({ programId, equipmentId, cycleNo, startTime, lateReason, ...fields }) => ({
        vacuumPass: parseResult(fields.vacuumResult),
        load: {
          programId,
          equipmentId,
          cycleNo,
          params: { tempC: fields.tempC, holdMin: fields.holdMin, pressureKPa: fields.pressureKPa },
          lateEntry:
            startTime && lateReason
              ? { startedAt: startTime, endedAt: fields.endTime, reason: lateReason }
              : null,
        },
      }));
  });
}
