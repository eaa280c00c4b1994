/** What screens and documents say about a pack. */
import type { Formatter } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { Finding, PackStatus, PackTrace, TracedLoad } from '@/generated/api';
import { i18n } from '@/locales/i18n';

import { buildFacts, type Fact } from './loadFacts';

const UNSTERILE_STATUSES: PackStatus[] = ['collected', 'counted', 'washed', 'packed'];

export function getPackName(trace: PackTrace): string {
  return trace.pack?.name ?? i18n.t('trace.pack.unknownName');
}

/** The sterilizer loads first, and of each kind the latest first. */
export function listLoadsByRelevance({ loads }: PackTrace): TracedLoad[] {
  return (['sterilize', 'wash'] as const).flatMap((kind) =>
    loads.filter((load) => load.kind === kind).reverse(),
  );
}

export function describeFinding(trace: PackTrace, { code, loadId }: Finding): string {
  const load = trace.loads.find(({ id }) => id === loadId);
  return i18n.t(`trace.finding.${code}`, { load: load && formatLoadName(load) });
}

export function describeVerdict(trace: PackTrace): { title: string; lines: string[] } {
  const { pack, verdict, uses } = trace;
  const lines = verdict.findings.map((finding) => describeFinding(trace, finding));
  if (verdict.level === 'amber') {
    return { title: i18n.t('trace.verdict.amber', { count: lines.length }), lines };
  }
  if (verdict.level === 'red') {
    if (uses.some((use) => !use.isVoid)) return { title: i18n.t('trace.verdict.followUp'), lines };
    const key = pack?.returnedAt ? 'failed' : 'doNotUse';
    return { title: i18n.t(`trace.verdict.${key}`), lines };
  }
  const key = pack && UNSTERILE_STATUSES.includes(pack.status) ? 'inProgress' : 'passed';
  return { title: i18n.t(`trace.verdict.${key}`), lines: [i18n.t(`trace.verdict.${key}Hint`)] };
}

export function listPackFacts({ pack, events }: PackTrace, formatter: Formatter): Fact[] {
  if (!pack) return [];
  const collection = events.find((event) => event.type === 'collected');
  const dispatch = events.find((event) => event.type === 'dispatched');
  const turnaround =
    collection &&
    dispatch &&
    formatter.formatDuration(Date.parse(dispatch.at) - Date.parse(collection.at));
  const { packedAt, expiresAt, returnedAt } = pack;
  return buildFacts([
    [i18n.t('trace.pack.owner'), pack.ownerName ?? i18n.t('terms.centerStock')],
    [i18n.t('trace.pack.location'), pack.deptName],
    [i18n.t('trace.pack.material'), pack.materialName],
    [i18n.t('trace.pack.packed'), packedAt && formatter.formatDate(packedAt)],
    [i18n.t('trace.pack.expires'), expiresAt && formatter.formatDateTime(expiresAt)],
    [i18n.t('trace.pack.returned'), returnedAt && formatter.formatDateTime(returnedAt)],
    [i18n.t('trace.pack.turnaround'), turnaround],
  ]);
}
