import { millisecondsInDay } from 'date-fns/constants';

import type {
  AlarmLevel,
  LatestReading,
  Metric,
  RoomRead,
  RoomZone,
  ThresholdLimits,
} from '@/generated/api';
import { LIMITS } from '@/generated/rules';

import type { Formatter } from './formatter';

export const METRICS: readonly Metric[] = ['temp_c', 'rh_pct', 'dp_pa'];
export const METRIC_UNITS: Record<Metric, string> = { temp_c: '°C', rh_pct: '%', dp_pa: 'Pa' };
export const ROOM_ZONES: readonly RoomZone[] = ['decon', 'packing', 'sterile_store'];
/** From the lowest limit to the highest. */
export const LIMIT_NAMES = ['alarmLow', 'warnLow', 'warnHigh', 'alarmHigh'] as const;

const MANUAL_READING_LIFETIME_MS = millisecondsInDay;

export type RoomStatus = AlarmLevel | 'silent' | 'normal' | 'stale' | 'empty' | 'inactive';

export function formatMeasurement(value: number, metric: Metric, formatter: Formatter): string {
  return `${formatter.formatNumber(value)}\u00a0${METRIC_UNITS[metric]}`;
}

export function getBand(limits: ThresholdLimits, level: AlarmLevel): { low: number; high: number } {
  const [low, high] =
    level === 'alarm' ? [limits.alarmLow, limits.alarmHigh] : [limits.warnLow, limits.warnHigh];
  return { low: low ?? -Infinity, high: high ?? Infinity };
}

/** A value exactly on a limit is inside its band. */
export function getAlarmLevel(value: number, limits: ThresholdLimits): AlarmLevel | null {
  const levels: AlarmLevel[] = ['alarm', 'warning'];
  const crossedLevel = levels.find((level) => {
    const { low, high } = getBand(limits, level);
    return value < low || value > high;
  });
  return crossedLevel ?? null;
}

export function findLimits(room: RoomRead, metric: Metric): ThresholdLimits {
  return room.thresholds.find((threshold) => threshold.metric === metric) ?? {};
}

/** Whether `reading` is too old to say how the room is now. */
export function isStaleReading(reading: LatestReading, now: number): boolean {
  const lifetimeMs =
    reading.source === 'gateway' ? LIMITS.silenceTimeoutSeconds * 1000 : MANUAL_READING_LIFETIME_MS;
  return now - Date.parse(reading.at) >= lifetimeMs;
}

export function getRoomStatus(room: RoomRead, now: number): RoomStatus {
  if (!room.active) return 'inactive';
  const levels = room.latestReadings
    .filter((reading) => !isStaleReading(reading, now))
    .map(({ value, metric }) => getAlarmLevel(value, findLimits(room, metric)));
  if (levels.includes('alarm')) return 'alarm';
  if (room.isSilent) return 'silent';
  if (levels.includes('warning')) return 'warning';
  if (room.latestReadings.length === 0) return 'empty';
  return levels.length < room.latestReadings.length ? 'stale' : 'normal';
}
