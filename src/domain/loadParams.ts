/** The measured values of a cycle: their fields, units and limits in words. */
import type { z } from 'zod';

import type { ProgramLimits, ProgramMethod, ProgramRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

import { requireNumber } from './fields';
import { joinDetails } from './formatter';
import { getLimitRange, type MeasuredParam } from './loads';
import { formatParamUnit } from './loadText';

export const STEAM_PARAMS = ['tempC', 'holdMin', 'pressureKPa'] as const;

export const PARAMS_BY_METHOD: Record<ProgramMethod, readonly MeasuredParam[]> = {
  machine_wash: ['a0'],
  manual_wash: [],
  pre_vacuum: STEAM_PARAMS,
  gravity: STEAM_PARAMS,
};

export const PARAM_RULES = {
  tempC: { min: 0, max: LIMITS.maxTempC },
  holdMin: { min: 0, max: LIMITS.maxLoadMinutes },
  pressureKPa: { min: 0, max: LIMITS.maxPressureKPa },
  a0: { min: 0, max: LIMITS.maxA0 },
};

export function requireParam(name: MeasuredParam): z.ZodType<number, string> {
  return requireNumber(PARAM_RULES[name]);
}

export function getParamUnit(name: MeasuredParam): string {
  return { tempC: '°C', holdMin: i18n.t('loads.minuteUnit'), pressureKPa: 'kPa', a0: '' }[name];
}

/** Returns `134–137 °C` or `≥ 4 min`, or the empty string if the value has no limit. */
export function formatLimit(limits: ProgramLimits, name: MeasuredParam): string {
  const { min, max } = getLimitRange(limits, name);
  if (min === null && max === null) return '';
  const range = min === null ? `≤ ${max}` : max === null ? `≥ ${min}` : `${min}–${max}`;
  return name === 'a0' ? `A0 ${range}` : formatParamUnit(name, range);
}

export function formatLimits({ method, limits }: Pick<ProgramRead, 'method' | 'limits'>): string {
  if (method === 'manual_wash') return i18n.t('loads.programs.manualSummary');
  return joinDetails(...PARAMS_BY_METHOD[method].map((name) => formatLimit(limits, name)));
}
