import type { AlarmRead } from '@/generated/api';
import { i18n } from '@/locales/i18n';

import { formatMeasurement, getBand } from './environment';
import type { Formatter } from './formatter';

/** Alarms before warnings, and the newest first. */
export function sortAlarms(alarms: Iterable<AlarmRead>): AlarmRead[] {
  return [...alarms].sort(
    (first, second) =>
      Number(second.level === 'alarm') - Number(first.level === 'alarm') ||
      Date.parse(second.raisedAt) - Date.parse(first.raisedAt),
  );
}

export function hasSameCause(first: AlarmRead, second: AlarmRead): boolean {
  return first.roomId === second.roomId && first.metric === second.metric;
}

/** Says in one sentence what happened. */
export function describeAlarm(alarm: AlarmRead, formatter: Formatter, now: number): string {
  const { roomName: room, metric, value } = alarm;
  const time = formatter.formatRecentTime(alarm.observedAt, now);
  if (metric === null || value === null) return i18n.t('environment.alarm.silent', { room, time });
  const { low, high } = getBand(alarm.limits, alarm.level);
  return i18n.t(value > high ? 'environment.alarm.above' : 'environment.alarm.below', {
    room,
    time,
    metric: i18n.t(`environment.alarm.metric.${metric}`),
    value: formatMeasurement(value, metric, formatter),
    limit: formatMeasurement(value > high ? high : low, metric, formatter),
  });
}
