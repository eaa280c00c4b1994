import { STATIONS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

export type GrantableStation = (typeof STATIONS)[number];

const STATION_SECTIONS = {
  collect: 'Collect',
  count: 'Count',
  wash: 'Wash',
  pack: 'Pack',
  sterilize: 'Sterilize',
  dispatch: 'Dispatch',
  report_use: 'ReportUse',
} as const satisfies Record<GrantableStation, string>;

export function getStationName(station: GrantableStation): string {
  return i18n.t(`terms.section.${STATION_SECTIONS[station]}`);
}

export function listStationNames(permissions: readonly unknown[]): string[] {
  return STATIONS.filter((station) => permissions.includes(station)).map(getStationName);
}
