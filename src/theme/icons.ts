import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { PackStatus } from '@/generated/api';

import type { Tone } from './colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const SECTION_APPEARANCES = {
  Home: { icon: 'view-dashboard-outline', tone: 'indigo' },
  Collect: { icon: 'tray-arrow-down', tone: 'orange' },
  Count: { icon: 'format-list-checks', tone: 'orange' },
  Wash: { icon: 'dishwasher', tone: 'orange' },
  Pack: { icon: 'package-variant-closed', tone: 'blue' },
  Sterilize: { icon: 'heat-wave', tone: 'blue' },
  Dispatch: { icon: 'truck-outline', tone: 'green' },
  ReportUse: { icon: 'account-check-outline', tone: 'green' },
  Trace: { icon: 'timeline-text-outline', tone: 'indigo' },
  Quality: { icon: 'shield-check-outline', tone: 'indigo' },
  Equipment: { icon: 'wrench-outline', tone: 'indigo' },
  Environment: { icon: 'thermometer', tone: 'indigo' },
  Costs: { icon: 'chart-bar', tone: 'indigo' },
  Admin: { icon: 'cog-outline', tone: 'indigo' },
} as const satisfies Record<string, Appearance>;

export type SectionName = keyof typeof SECTION_APPEARANCES;

export const PACK_STATUS_APPEARANCES: Record<PackStatus, Appearance> = {
  collected: SECTION_APPEARANCES.Collect,
  counted: SECTION_APPEARANCES.Count,
  washed: { icon: 'dishwasher', tone: 'blue' },
  packed: SECTION_APPEARANCES.Pack,
  sterile: { icon: 'shield-check-outline', tone: 'green' },
  quarantined: { icon: 'alert-octagon-outline', tone: 'red' },
  dispatched: SECTION_APPEARANCES.Dispatch,
  used: { icon: 'account-check-outline', tone: 'neutral' },
  recalled: { icon: 'alert-outline', tone: 'red' },
  expired: { icon: 'clock-alert-outline', tone: 'red' },
};
