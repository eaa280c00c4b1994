import { formatBarcode } from '@/domain/barcodes';
import { type Formatter, joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { TracedUse, UseTrace } from '@/generated/api';
import type { Report, ReportBlock } from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';
import type { PatientUse } from '@/state/traces';

import type { ReportContext } from './attachments';
import { buildPackTable } from './loadReports';
import { buildPackBlocks, buildSection, formatPackTitle } from './packReport';
import { formatLoadStatus } from '../loadFacts';
import { describeVerdict, getPackName, listLoadsByRelevance } from '../packFacts';
import {
  describeProcedure,
  listLoadPacks,
  listRelatedUses,
  summarizeResult,
} from '../patientFacts';

const HIDDEN_REF = '••••';

/** One patient's report leaves the center, so it must not identify anyone else. */
function hideOtherPatients(item: PatientUse): PatientUse {
  const hideRef = (ref: string) => (ref === item.use.patientRef ? ref : HIDDEN_REF);
  const hideUses = <Owner extends { uses: TracedUse[] }>(owner: Owner): Owner => ({
    ...owner,
    uses: owner.uses.map((use) => ({ ...use, patientRef: hideRef(use.patientRef) })),
  });
  const corrections = item.trace.corrections.map((correction) => ({
    ...correction,
    previousPatientRef: correction.previousPatientRef && hideRef(correction.previousPatientRef),
    patientRef: correction.patientRef && hideRef(correction.patientRef),
  }));
  return {
    ...item,
    trace: { ...hideUses(item.trace), corrections },
    earlierCycles: item.earlierCycles.map(hideUses),
    laterCycles: item.laterCycles.map(hideUses),
  };
}

function buildIndexTable(items: UseTrace[], formatter: Formatter): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { title: '#', weight: 9 },
      { title: i18n.t('trace.report.pack'), weight: 44 },
      { title: i18n.t('trace.report.patient'), weight: 40 },
      { title: i18n.t('trace.history.loads'), weight: 54 },
      { title: i18n.t('trace.report.verdict'), weight: 35 },
    ],
    rows: items.map(({ use, trace }, index) => [
      String(index + 1),
      { text: getPackName(trace), isStrong: true, details: [formatBarcode(use.barcode)] },
      { text: use.patientRef, details: [describeProcedure(use, formatter)] },
      listLoadsByRelevance(trace)
        .map((load) => joinDetails(formatLoadName(load), formatLoadStatus(load)))
        .join('\n'),
      { text: describeVerdict(trace).title, tone: trace.verdict.level, isStrong: true },
    ]),
  };
}

function buildRelatedUseTable(item: UseTrace, formatter: Formatter): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { title: i18n.t('trace.report.cycle'), weight: 2 },
      { title: i18n.t('trace.pack.barcode'), weight: 1.5 },
      { title: i18n.t('trace.report.patient'), weight: 1.5 },
      { title: i18n.t('trace.report.procedure'), weight: 3 },
    ],
    rows: listRelatedUses(item).map(({ relation, barcode, use }) => [
      i18n.t(`trace.patient.${relation}`),
      formatBarcode(barcode),
      use?.patientRef ?? i18n.t('trace.patient.noUse'),
      use ? describeProcedure(use, formatter) : '',
    ]),
  };
}

function buildLoadContents(items: PatientUse[], formatter: Formatter): ReportBlock[] {
  const contentsByLoadId = new Map(
    items.flatMap((item) =>
      listLoadsByRelevance(item.trace).map((load) => [load.id, { item, load }] as const),
    ),
  );
  if (contentsByLoadId.size === 0) return [];
  return [
    { kind: 'heading', text: i18n.t('trace.report.loadContents'), startsPage: true },
    ...[...contentsByLoadId.values()].flatMap(({ item, load }) =>
      buildSection(
        joinDetails(
          formatLoadName(load),
          formatter.formatDate(load.startedAt),
          formatLoadStatus(load),
        ),
        buildPackTable(listLoadPacks(item, load.id)),
      ),
    ),
  ];
}

/** The file's name does not hold the patient reference, because share targets log and show it. */
export function buildPatientReport(
  uses: PatientUse[],
  { scope, isOnePatient }: { scope: string; isOnePatient: boolean },
  context: ReportContext,
): Report {
  const { formatter } = context;
  const items = isOnePatient ? uses.map(hideOtherPatients) : uses;
  const hiddenNote = i18n.t('trace.report.othersHidden', { mask: HIDDEN_REF });
  const title = i18n.t('trace.report.disputeTitle');
  return {
    title,
    subtitle: scope,
    fileName: title,
    blocks: [
      { kind: 'notice', ...summarizeResult(items) },
      buildIndexTable(items, formatter),
      ...(isOnePatient ? [{ kind: 'paragraph', text: hiddenNote } as const] : []),
      { kind: 'paragraph', text: `\n${i18n.t('trace.report.reviewLine')}` },
      ...items.flatMap((item, index): ReportBlock[] => [
        { kind: 'heading', text: `${index + 1}. ${formatPackTitle(item.trace)}`, startsPage: true },
        ...buildPackBlocks(item.trace, context),
        ...buildSection(i18n.t('trace.report.sameSet'), buildRelatedUseTable(item, formatter)),
      ]),
      ...buildLoadContents(items, formatter),
    ],
  };
}
