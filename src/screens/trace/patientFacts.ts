/** What screens and documents say about the result of a patient search. */
import { type Formatter, joinDetails } from '@/domain/formatter';
import type {
  NeighborCycle,
  PackSummary,
  TracedUse,
  UseTrace,
  VerdictLevel,
} from '@/generated/api';
import { i18n } from '@/locales/i18n';
import type { PatientUse } from '@/state/traces';

import { describeFinding } from './packFacts';

export interface RelatedUse {
  relation: 'before' | 'after' | 'sameCycle';
  barcode: string;
  /** Null for a cycle with no use report. */
  use: TracedUse | null;
}

const MAX_SUMMARY_LINES = 3;

export function listLoadPacks({ loadContents }: PatientUse, loadId: string): PackSummary[] {
  return loadContents.find(({ id }) => id === loadId)?.packs ?? [];
}

export function listOtherPacks(item: PatientUse, loadId: string): PackSummary[] {
  return listLoadPacks(item, loadId).filter(({ barcode }) => barcode !== item.use.barcode);
}

export function summarizeResult(items: UseTrace[]): {
  tone: VerdictLevel;
  title: string;
  lines: string[];
} {
  const traces = [...new Map(items.map(({ trace }) => [trace.barcode, trace])).values()];
  const selectTraces = (level: VerdictLevel) =>
    traces.filter(({ verdict }) => verdict.level === level);
  const redTraces = selectTraces('red');
  if (redTraces.length > 0) {
    const causes = redTraces.flatMap((trace) =>
      trace.verdict.findings.slice(0, 1).map((finding) => describeFinding(trace, finding)),
    );
    const title =
      traces.length === 1
        ? i18n.t('trace.patient.followUpSingle')
        : i18n.t('trace.patient.followUp', { count: redTraces.length, total: traces.length });
    return { tone: 'red', title, lines: [...new Set(causes)].slice(0, MAX_SUMMARY_LINES) };
  }
  const count = selectTraces('amber').length;
  return {
    tone: count > 0 ? 'amber' : 'green',
    title: i18n.t('trace.patient.noFailure', { count: traces.length }),
    lines: count > 0 ? [i18n.t('trace.patient.withNotes', { count })] : [],
  };
}

function listCycleUses(cycles: NeighborCycle[], relation: RelatedUse['relation']): RelatedUse[] {
  return cycles.flatMap(({ barcode, status, uses }): RelatedUse[] => {
    if (uses.length > 0) return uses.map((use) => ({ relation, barcode, use }));
    // Only a cycle that went to a department can have been used without a report.
    return status === 'dispatched' ? [{ relation, barcode, use: null }] : [];
  });
}

/** The other patients of the same set. */
export function listRelatedUses({
  use,
  trace,
  earlierCycles,
  laterCycles,
}: UseTrace): RelatedUse[] {
  const otherUses = trace.uses.filter(({ id, isVoid }) => id !== use.id && !isVoid);
  return [
    ...listCycleUses(earlierCycles, 'before'),
    ...otherUses.map((otherUse): RelatedUse => ({
      relation: 'sameCycle',
      barcode: otherUse.barcode,
      use: otherUse,
    })),
    ...listCycleUses(laterCycles, 'after'),
  ];
}

export function describeProcedure(use: TracedUse, formatter: Formatter): string {
  const theatre = use.theatre !== use.deptName && use.theatre;
  return joinDetails(formatter.formatDate(use.procedureDate), use.deptName, theatre);
}
