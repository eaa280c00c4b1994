/** A past time that is picked as a date and a time of day. */
import type { z } from 'zod';

import { requireChoice } from '@/domain/fields';
import type { Formatter } from '@/domain/formatter';
import { i18n } from '@/locales/i18n';

export interface Clock {
  formatter: Formatter;
  now: number;
}

/** `now` is renewed only every 30 seconds, so the current minute may still lie ahead of it. */
const CLOCK_TOLERANCE_MS = 30_000;

/** The schema of the time field. It gives the ISO timestamp of that time on `date`. */
export function requirePastTime(
  date: string,
  { formatter, now }: Clock,
  notBefore?: string | null,
): z.ZodType<string, string> {
  return requireChoice()
    .transform((time) => formatter.parseLocalTime(date || formatter.formatIsoDate(now), time))
    .refine((time) => Date.parse(time) <= now + CLOCK_TOLERANCE_MS, {
      error: () => i18n.t('loads.late.futureTime'),
    })
    .refine((time) => !notBefore || Date.parse(time) >= Date.parse(notBefore), {
      error: () => i18n.t('loads.late.beforeStart'),
    });
}

/** Returns the ISO timestamp, or null while either field is empty. */
export function readTime(date: string, time: string, formatter: Formatter): string | null {
  return date && time ? formatter.parseLocalTime(date, time) : null;
}
