import type { LoadParams, LoadRead } from '@/generated/api';
import { i18n } from '@/locales/i18n';

import { type Formatter, joinDetails } from './formatter';

export type LoadStatus = LoadRead['result'] | 'awaiting_biological' | 'aborted' | 'recalled';
export type LoadState = Pick<LoadRead, 'result' | 'recalledAt'> &
  Partial<Pick<LoadRead, 'releasedBy' | 'isAborted'>>;

export function getLoadStatus(load: LoadState): LoadStatus {
  if (load.recalledAt) return 'recalled';
  if (load.isAborted) return 'aborted';
  return load.result === 'running' && load.releasedBy ? 'awaiting_biological' : load.result;
}

/** A manual wash has no machine, and is named after its program. */
export function formatLoadName(load: {
  equipmentName?: string | null;
  cycleNo: number | null;
  program: string;
}): string {
  return load.equipmentName
    ? i18n.t('trace.load.name', { machine: load.equipmentName, cycleNo: load.cycleNo })
    : load.program;
}

export function formatParamUnit(name: keyof LoadParams, text: string): string {
  switch (name) {
    case 'tempC':
      return `${text}\u00A0°C`;
    case 'pressureKPa':
      return `${text}\u00A0kPa`;
    case 'holdMin':
    case 'contactMin':
      return i18n.t('common.minutes', { minutes: text }).replace(/ (?=\S+$)/, '\u00A0');
    default:
      return text;
  }
}

export function formatLoadParam(
  params: LoadParams | null,
  name: keyof LoadParams,
  formatter: Formatter,
): string | null {
  const value = params?.[name] ?? null;
  return typeof value === 'number' ? formatParamUnit(name, formatter.formatNumber(value)) : value;
}

export function formatLoadParams(params: LoadParams | null, formatter: Formatter): string {
  const names = ['tempC', 'holdMin', 'pressureKPa', 'disinfectant', 'contactMin'] as const;
  const a0 = formatLoadParam(params, 'a0', formatter);
  return joinDetails(
    a0 && `A0\u00A0${a0}`,
    ...names.map((name) => formatLoadParam(params, name, formatter)),
  );
}
