import { z } from 'zod';

import {
  allowNumber,
  requireChoice,
  requireIf,
  requireInteger,
  requireText,
  selectSchema,
} from '@/domain/fields';
import { PARAM_RULES, requireParam } from '@/domain/loadParams';
import type { ProgramInput, ProgramMethod, ProgramRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

export const PROGRAM_METHODS = ['machine_wash', 'manual_wash', 'pre_vacuum', 'gravity'] as const;

export type ProgramValues = ReturnType<typeof getProgramValues>;
export type ProgramRequest = ProgramInput & { active: boolean };

export function isSteamMethod(method: string): boolean {
  return method === 'pre_vacuum' || method === 'gravity';
}

export function getProgramValues(program?: ProgramRead) {
  const limits = program?.limits ?? {};
  return {
    name: program?.name ?? '',
    method: (program?.method ?? '') as ProgramMethod | '',
    durationMin: String(program?.durationMin ?? ''),
    minA0: String(limits.minA0 ?? ''),
    minTempC: String(limits.minTempC ?? ''),
    maxTempC: String(limits.maxTempC ?? ''),
    minHoldMin: String(limits.minHoldMin ?? ''),
    minPressureKPa: String(limits.minPressureKPa ?? ''),
    maxPressureKPa: String(limits.maxPressureKPa ?? ''),
    requiresBiological: program?.requiresBiological ?? false,
    active: program?.active ?? true,
  };
}

/** `field`, with its value held against the lower limit that `minimumText` gives. */
function requireUpperLimit<Value extends number | null>(
  field: z.ZodType<Value, string>,
  minimumText: string,
): z.ZodType<Value, string> {
  const minimum = field.safeParse(minimumText).data ?? -Infinity;
  return field.refine((maximum) => maximum === null || maximum >= minimum, {
    error: () => i18n.t('loads.errors.range_reversed'),
  });
}

export const programSchema: z.ZodType<ProgramRequest, ProgramValues> = selectSchema(
  (values: ProgramValues) => {
    const isSteam = isSteamMethod(values.method);
    const temperature = requireParam('tempC');
    const pressure = allowNumber(PARAM_RULES.pressureKPa);
    return z
      .object({
        name: requireText(),
        method: requireChoice<ProgramMethod>(),
        durationMin: requireInteger(1, LIMITS.maxLoadMinutes),
        minA0: requireIf(values.method === 'machine_wash', requireParam('a0')),
        minTempC: requireIf(isSteam, temperature),
        maxTempC: requireIf(isSteam, requireUpperLimit(temperature, values.minTempC)),
        minHoldMin: requireIf(isSteam, requireParam('holdMin')),
        minPressureKPa: requireIf(isSteam, pressure),
        maxPressureKPa: requireIf(isSteam, requireUpperLimit(pressure, values.minPressureKPa)),
      })
      .transform(({ name, method, durationMin, ...limits }) => ({
        name,
        method,
        durationMin,
        limits,
        requiresBiological: isSteam && values.requiresBiological,
        active: values.active,
      }));
  },
);
