/** The rules of loads that a screen answers at once. The server checks each of them again. */
import { millisecondsInMinute } from 'date-fns/constants';

import type {
  LoadParams,
  LoadRead,
  PackRead,
  ProgramLimits,
  ProgramRead,
  TemplateRead,
} from '@/generated/api';

export type LoadPhase = 'running' | 'awaiting_release' | 'awaiting_biological';
export type MeasuredParam = 'tempC' | 'holdMin' | 'pressureKPa' | 'a0';

export interface Range {
  min: number | null;
  max: number | null;
}

/** Pressure is left out: it varies with altitude, so it is only flagged. */
const DECIDING_PARAMS: readonly MeasuredParam[] = ['tempC', 'holdMin', 'a0'];

/** The phase of a load that has no result yet. */
export function getLoadPhase(load: LoadRead, now: number): LoadPhase {
  if (load.releasedBy) return 'awaiting_biological';
  return load.endedAt || Date.parse(load.expectedEndAt) <= now ? 'awaiting_release' : 'running';
}

export function getRemainingMinutes(load: LoadRead, now: number): number {
  const from = Math.max(now, Date.parse(load.startedAt));
  return Math.ceil((Date.parse(load.expectedEndAt) - from) / millisecondsInMinute);
}

export function getLoadProgress(load: LoadRead, now: number): number {
  const startTime = Date.parse(load.startedAt);
  return (now - startTime) / (Date.parse(load.expectedEndAt) - startTime);
}

export function getLimitRange(limits: ProgramLimits, name: keyof LoadParams): Range {
  const bounds: Partial<Record<keyof LoadParams, (number | null | undefined)[]>> = {
    tempC: [limits.minTempC, limits.maxTempC],
    holdMin: [limits.minHoldMin],
    pressureKPa: [limits.minPressureKPa, limits.maxPressureKPa],
    a0: [limits.minA0],
  };
  const [min = null, max = null] = bounds[name] ?? [];
  return { min, max };
}

export function isOutOfRange(value: number | null | undefined, { min, max }: Range): boolean {
  return typeof value === 'number' && (value < (min ?? -Infinity) || value > (max ?? Infinity));
}

export function listMissedLimits(limits: ProgramLimits, params: LoadParams): MeasuredParam[] {
  return DECIDING_PARAMS.filter((name) => isOutOfRange(params[name], getLimitRange(limits, name)));
}

export function isEarlyRelease(load: LoadRead, endTime: number): boolean {
  const holdMin = Math.max(load.limits.minHoldMin ?? 0, load.params.holdMin ?? 0);
  return holdMin > 0 && endTime - Date.parse(load.startedAt) < holdMin * millisecondsInMinute;
}

/** A template that names no program of a kind allows every program of that kind. */
export function findRequiredPrograms(
  template: TemplateRead | undefined,
  program: ProgramRead,
  programs: ReadonlyMap<string, ProgramRead>,
): ProgramRead[] | null {
  const namedPrograms = (template?.allowedProgramIds ?? [])
    .flatMap((id) => programs.get(id) ?? [])
    .filter(({ kind }) => kind === program.kind);
  const isAllowed = namedPrograms.length === 0 || namedPrograms.some(({ id }) => id === program.id);
  return isAllowed ? null : namedPrograms;
}

export function containsImplant(
  packs: readonly PackRead[],
  templates: ReadonlyMap<string, TemplateRead>,
): boolean {
  return packs.some((pack) => pack.isImplant || templates.get(pack.templateId)?.isImplant);
}
