import type { RoomStatus } from '@/domain/environment';
import type { Metric } from '@/generated/api';
import type { Appearance, IconName } from '@/theme/icons';

export const METRIC_ICONS: Record<Metric, IconName> = {
  temp_c: 'thermometer',
  rh_pct: 'water-percent',
  dp_pa: 'gauge',
};

export const STATUS_APPEARANCES: Record<RoomStatus, Appearance> = {
  alarm: { icon: 'alert-circle-outline', tone: 'red' },
  warning: { icon: 'alert-outline', tone: 'amber' },
  silent: { icon: 'access-point-off', tone: 'amber' },
  normal: { icon: 'check', tone: 'green' },
  stale: { icon: 'clock-outline', tone: 'neutral' },
  empty: { icon: 'minus', tone: 'neutral' },
  inactive: { icon: 'archive-outline', tone: 'neutral' },
};
