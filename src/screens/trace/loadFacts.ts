/** What screens and documents say about a load. */
import { type Formatter, joinDetails } from '@/domain/formatter';
import { PARAMS_BY_METHOD } from '@/domain/loadParams';
import { getLimitRange, isOutOfRange, type Range } from '@/domain/loads';
import { formatLoadParam, formatParamUnit, getLoadStatus } from '@/domain/loadText';
import type { LoadParams, PackSummary, ProgramMethod, TracedLoad } from '@/generated/api';
import { i18n } from '@/locales/i18n';
import type { Tone } from '@/theme/colors';

export interface Fact {
  label: string;
  value: string;
}

export interface LoadValue extends Fact {
  limit: string | null;
  /** Null without a value or without a limit. */
  tone: Tone | null;
}

export interface LoadIndicator {
  label: string;
  isPass: boolean | null;
  isPending: boolean;
  lot: string | null;
}

const RECORDED_PARAMS: Record<ProgramMethod, readonly (keyof LoadParams)[]> = {
  ...PARAMS_BY_METHOD,
  manual_wash: ['disinfectant', 'contactMin'],
};

function formatRange({ min, max }: Range, formatter: Formatter): string | null {
  if (min === null) return max === null ? null : `≤\u00A0${formatter.formatNumber(max)}`;
  if (max === null) return `≥\u00A0${formatter.formatNumber(min)}`;
  return `${formatter.formatNumber(min)}–${formatter.formatNumber(max)}`;
}

export function listLoadValues(load: TracedLoad, formatter: Formatter): LoadValue[] {
  return RECORDED_PARAMS[load.method].map((name) => {
    const value = load.reachedParams?.[name];
    const limitRange = getLimitRange(load.limits, name);
    const range = formatRange(limitRange, formatter);
    const isComparable = typeof value === 'number' && range !== null;
    const isWithinRange = isComparable && !isOutOfRange(value, limitRange);
    // Pressure varies with altitude, so it never fails a load.
    const missedTone = name === 'pressureKPa' ? 'amber' : 'red';
    return {
      label: i18n.t(`trace.load.param.${name}`),
      value:
        formatLoadParam(load.reachedParams, name, formatter) ?? i18n.t('trace.load.notRecorded'),
      limit: range && formatParamUnit(name, range),
      tone: isWithinRange ? 'green' : isComparable ? missedTone : null,
    };
  });
}

export function listIndicators(load: TracedLoad): LoadIndicator[] {
  if (load.kind === 'wash') return [];
  const isRunning = load.result === 'running';
  const isAwaited = { bdPass: false, ciPass: true, biPass: load.requiresBiological };
  return (['bdPass', 'ciPass', 'biPass'] as const).map((name) => ({
    label: i18n.t(`trace.load.indicator.${name}`),
    isPass: load[name],
    isPending: isRunning && isAwaited[name] && load[name] === null,
    lot: name === 'biPass' && load.biLot ? i18n.t('trace.load.lot', { lot: load.biLot }) : null,
  }));
}

export function formatIndicatorResult({ isPass, isPending, lot }: LoadIndicator): string {
  if (isPass === null) return i18n.t(isPending ? 'trace.load.pending' : 'terms.notDone');
  return joinDetails(i18n.t(isPass ? 'terms.pass' : 'terms.fail'), lot);
}

export function formatLoadStatus(load: TracedLoad): string {
  return i18n.t(`trace.load.status.${getLoadStatus(load)}`);
}

/** Leaves out the facts that have no value. */
export function buildFacts(entries: [string, string | null | undefined][]): Fact[] {
  return entries.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function listLoadFacts(load: TracedLoad, formatter: Formatter): Fact[] {
  const { endedAt, recalledAt } = load;
  return buildFacts([
    [i18n.t('trace.load.program'), load.program],
    [i18n.t('trace.load.serial'), load.equipmentSerial],
    [i18n.t('trace.load.started'), formatter.formatDateTime(load.startedAt)],
    [i18n.t('trace.load.startedBy'), load.startedByName],
    [i18n.t('trace.load.ended'), endedAt && formatter.formatDateTime(endedAt)],
    [i18n.t('trace.load.releasedBy'), load.releasedByName],
    [i18n.t('trace.load.recalledAt'), recalledAt && formatter.formatDateTime(recalledAt)],
  ]);
}

export function listLoadRemarks(load: TracedLoad): Fact[] {
  return buildFacts([
    [i18n.t('trace.load.earlyRelease'), load.earlyReleaseReason],
    [i18n.t('trace.load.lateEntry'), load.lateEntryReason],
    [i18n.t('common.note'), load.note],
  ]);
}

export function describeLocation(pack: PackSummary): string {
  const department = pack.deptName;
  const location = pack.isReturned
    ? i18n.t(department ? 'trace.load.returnedFrom' : 'trace.load.returned', { department })
    : (department ?? i18n.t('trace.load.inCenter'));
  const isUnreported = pack.isReturned && pack.status === 'dispatched' && !pack.isUsed;
  return joinDetails(
    location,
    pack.isUsed && pack.status !== 'used' && i18n.t('trace.load.useReported'),
    isUnreported && i18n.t('trace.load.useNotReported'),
  );
}
