import { formatBarcode } from '@/domain/barcodes';
import { type Formatter, joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { PackTrace } from '@/generated/api';
import type { Report, ReportBlock, ReportCell } from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';

import { buildAttachmentBlocks, listPackAttachments, type ReportContext } from './attachments';
import { buildLoadBlocks } from './loadReports';
import { buildFacts } from '../loadFacts';
import { describeVerdict, getPackName, listLoadsByRelevance, listPackFacts } from '../packFacts';
import { buildTimelineEntries } from '../timelineEntries';

export function buildSection(title: string, block: ReportBlock): ReportBlock[] {
  if (block.kind === 'table' && block.rows.length === 0) return [];
  return [{ kind: 'heading', isMinor: true, text: title }, block];
}

export function formatPackTitle(trace: PackTrace): string {
  return joinDetails(getPackName(trace), formatBarcode(trace.barcode));
}

function buildOverview(trace: PackTrace, formatter: Formatter): ReportBlock[] {
  const { pack, previousCycle, nextCycle } = trace;
  const status =
    pack &&
    joinDetails(
      i18n.t(`terms.packStatus.${pack.status}`),
      pack.isImplant && i18n.t('terms.implant'),
    );
  const facts = [
    ...buildFacts([[i18n.t('trace.pack.status'), status]]),
    ...listPackFacts(trace, formatter),
    ...buildFacts([
      [i18n.t('trace.pack.earlierCycle'), previousCycle && formatBarcode(previousCycle.barcode)],
      [i18n.t('trace.pack.laterCycle'), nextCycle && formatBarcode(nextCycle.barcode)],
    ]),
  ];
  return [
    { kind: 'notice', tone: trace.verdict.level, ...describeVerdict(trace) },
    { kind: 'facts', facts },
  ];
}

function buildEventTable(trace: PackTrace, formatter: Formatter): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { title: i18n.t('trace.entry.time'), weight: 38 },
      { title: i18n.t('trace.report.step'), weight: 46 },
      { title: i18n.t('trace.entry.operator'), weight: 26 },
      { title: i18n.t('trace.report.details'), weight: 72 },
    ],
    rows: buildTimelineEntries(trace, formatter).map((entry) => [
      formatter.formatDateTime(entry.at),
      {
        text: entry.title,
        isStrong: true,
        tone: entry.appearance.tone === 'red' ? 'red' : undefined,
        details: entry.mark ? [i18n.t(`trace.entry.mark.${entry.mark}`)] : [],
      },
      entry.operator,
      {
        text: joinDetails(entry.load && formatLoadName(entry.load), entry.details),
        details: entry.notes,
      },
    ]),
  };
}

function buildIssueTable({ issues }: PackTrace, formatter: Formatter): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { title: i18n.t('trace.entry.time'), weight: 38 },
      { title: i18n.t('trace.pack.status'), weight: 46 },
      { title: i18n.t('trace.report.details'), weight: 98 },
    ],
    rows: issues.map(({ createdAt, type, status, description, finding }) => [
      formatter.formatDateTime(createdAt),
      joinDetails(i18n.t(`quality.type.${type}`), i18n.t(`quality.status.${status}`)),
      {
        text: description ?? '',
        details: finding ? [i18n.t('trace.report.issueFinding', { finding })] : [],
      },
    ]),
  };
}

/** The quantities are those of the latest count and the latest packing. */
function buildContentsTable({ pack, events }: PackTrace): ReportBlock {
  function buildQuantityCell(type: 'counted' | 'packed', index: number): ReportCell {
    const line = events.findLast((event) => event.type === type)?.lines?.[index];
    if (!line) return '–';
    const text = String(line.actual);
    return line.actual === line.qty ? text : { text, tone: 'amber', isStrong: true };
  }

  return {
    kind: 'table',
    columns: [
      { title: i18n.t('trace.report.item'), weight: 6 },
      ...(['expected', 'counted', 'packed'] as const).map((name) => ({
        title: i18n.t(`trace.report.${name}`),
        weight: 1,
        isNumeric: true,
      })),
    ],
    rows: (pack?.items ?? []).map((item, index) => [
      joinDetails(item.name, item.specification),
      String(item.qty),
      buildQuantityCell('counted', index),
      buildQuantityCell('packed', index),
    ]),
  };
}

export function buildPackBlocks(trace: PackTrace, context: ReportContext): ReportBlock[] {
  const { formatter } = context;
  return [
    ...buildOverview(trace, formatter),
    ...buildSection(i18n.t('trace.report.events'), buildEventTable(trace, formatter)),
    ...listLoadsByRelevance(trace).flatMap((load): ReportBlock[] => [
      { kind: 'heading', isMinor: true, text: formatLoadName(load) },
      ...buildLoadBlocks(load, formatter),
    ]),
    ...buildSection(i18n.t('trace.pack.issues'), buildIssueTable(trace, formatter)),
    ...buildAttachmentBlocks(listPackAttachments(trace, formatter), context),
  ];
}

export function buildPackReport(trace: PackTrace, context: ReportContext): Report {
  return {
    title: i18n.t('trace.pack.title'),
    subtitle: formatPackTitle(trace),
    fileName: `${i18n.t('trace.pack.title')} ${trace.barcode}`,
    blocks: [
      ...buildPackBlocks(trace, context),
      ...buildSection(i18n.t('trace.report.contents'), buildContentsTable(trace)),
    ],
  };
}
