import { Platform } from 'react-native';
import { z } from 'zod';

import { LIMIT_NAMES } from '@/domain/environment';
import { allowNumber, requireChoice, requireText } from '@/domain/fields';
import type { Metric, RoomThreshold, RoomZone } from '@/generated/api';
import { LIMITS, METRIC_RANGES } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

/** The decimal keypad of iOS has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function mapMetrics<Value>(build: (metric: Metric) => Value): Record<Metric, Value> {
  return { temp_c: build('temp_c'), rh_pct: build('rh_pct'), dp_pa: build('dp_pa') };
}

function allowMeasurement(metric: Metric): z.ZodType<number | null, string> {
  const [min, max] = METRIC_RANGES[metric];
  return allowNumber({ min, max, maxDecimalCount: 2 });
}

/** The limits that are set must rise: alarmLow ≤ warnLow < warnHigh ≤ alarmHigh. */
function buildLimitsSchema(metric: Metric) {
  const field = allowMeasurement(metric);
  return z
    .object({ alarmLow: field, warnLow: field, warnHigh: field, alarmHigh: field })
    .superRefine((limits, context) => {
      let previous: { limit: number; isLow: boolean } | undefined;
      for (const name of LIMIT_NAMES) {
        const limit = limits[name];
        if (limit === null) continue;
        const isLow = name.endsWith('Low');
        const mayBeEqual = previous?.isLow === isLow;
        if (previous && (mayBeEqual ? limit < previous.limit : limit <= previous.limit)) {
          const key = mayBeEqual ? 'environment.limits.atLeast' : 'environment.limits.moreThan';
          context.addIssue({
            code: 'custom',
            path: [name],
            message: i18n.t(key, { limit: previous.limit }),
          });
        }
        previous = { limit, isLow };
      }
    })
    .transform((limits): RoomThreshold => ({ ...limits, metric }));
}

export const roomSchema = z.object({
  name: requireText(),
  zone: requireChoice<RoomZone>(),
  active: z.boolean(),
  thresholds: z
    .object(mapMetrics(buildLimitsSchema))
    .transform((thresholds) => Object.values(thresholds)),
});

export function buildThresholdFields(
  thresholds: readonly RoomThreshold[],
): z.input<typeof roomSchema>['thresholds'] {
  return mapMetrics((metric) => {
    const limits = thresholds.find((threshold) => threshold.metric === metric);
    return {
      alarmLow: String(limits?.alarmLow ?? ''),
      warnLow: String(limits?.warnLow ?? ''),
      warnHigh: String(limits?.warnHigh ?? ''),
      alarmHigh: String(limits?.alarmHigh ?? ''),
    };
  });
}

export const readingSchema = z
  .object(mapMetrics(allowMeasurement))
  .refine((values) => Object.values(values).some((value) => value !== null), {
    path: ['temp_c'],
    error: () => i18n.t('environment.reading.required'),
  });

export const gatewaySchema = z.object({
  name: requireText(),
  roomIds: z.array(z.string()).min(1, { error: () => i18n.t('environment.gateway.roomsRequired') }),
});

export const acknowledgementSchema = z.object({
  note: requireText(LIMITS.maxNoteLength),
  includesEarlier: z.boolean(),
});
