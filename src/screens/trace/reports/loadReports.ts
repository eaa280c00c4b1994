import { LOAD_STATUS_APPEARANCES } from '@/components/loads/LoadChips';
import { formatBarcode } from '@/domain/barcodes';
import { type Formatter, joinDetails } from '@/domain/formatter';
import { formatLoadName, getLoadStatus, type LoadStatus } from '@/domain/loadText';
import type { LoadDetail, PackSummary, TracedLoad } from '@/generated/api';
import type { Report, ReportBlock, ReportCell } from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';
import { PACK_STATUS_APPEARANCES } from '@/theme/icons';

import { buildAttachmentBlocks, listLoadAttachments, type ReportContext } from './attachments';
import {
  describeLocation,
  formatIndicatorResult,
  formatLoadStatus,
  listIndicators,
  listLoadFacts,
  listLoadRemarks,
  listLoadValues,
  type LoadValue,
} from '../loadFacts';

function buildStatusCell(load: TracedLoad, details?: string[]): ReportCell {
  const { tone } = LOAD_STATUS_APPEARANCES[getLoadStatus(load)];
  return { text: formatLoadStatus(load), tone, isStrong: true, details };
}

/** A printer may have no color, so a missed limit is also put into words. */
function describeValue({ value, limit, tone }: LoadValue): string {
  const text = limit ? `${value} (${limit})` : value;
  return joinDetails(text, tone && tone !== 'green' && i18n.t('trace.load.outsideLimit'));
}

export function buildLoadBlocks(load: TracedLoad, formatter: Formatter): ReportBlock[] {
  const facts = [
    { label: i18n.t('trace.load.result'), value: buildStatusCell(load) },
    ...listLoadFacts(load, formatter),
    ...listLoadValues(load, formatter).map((value) => ({
      label: value.label,
      value: {
        text: describeValue(value),
        tone: value.tone === 'green' ? undefined : (value.tone ?? undefined),
      },
    })),
    ...listIndicators(load).map((indicator) => ({
      label: indicator.label,
      value: {
        text: formatIndicatorResult(indicator),
        tone: indicator.isPass === false ? ('red' as const) : undefined,
      },
    })),
    ...listLoadRemarks(load),
  ];
  return [{ kind: 'facts', facts }];
}

export function buildPackTable(packs: PackSummary[]): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { title: i18n.t('trace.pack.barcode'), weight: 3 },
      { title: i18n.t('trace.report.pack'), weight: 6 },
      { title: i18n.t('trace.pack.status'), weight: 2.5 },
      { title: i18n.t('trace.report.location'), weight: 6 },
    ],
    rows: packs.map((pack) => [
      formatBarcode(pack.barcode),
      pack.name,
      {
        text: i18n.t(`terms.packStatus.${pack.status}`),
        tone: PACK_STATUS_APPEARANCES[pack.status].tone,
      },
      describeLocation(pack),
    ]),
  };
}

export function buildLoadRecord(load: LoadDetail, context: ReportContext): Report {
  const { formatter } = context;
  return {
    title: i18n.t('trace.report.loadTitle'),
    subtitle: joinDetails(formatLoadName(load), formatter.formatDate(load.startedAt)),
    blocks: [
      ...buildLoadBlocks(load, formatter),
      { kind: 'heading', text: i18n.t('trace.load.packs') },
      buildPackTable(load.packs),
      ...buildAttachmentBlocks(listLoadAttachments(load), context),
    ],
  };
}

function buildLogRow(load: TracedLoad, formatter: Formatter): ReportCell[] {
  const { startedAt, endedAt } = load;
  const endTime = endedAt ? formatter.formatRecentTime(endedAt, Date.parse(startedAt)) : '';
  return [
    {
      text: formatter.formatDate(startedAt),
      details: [`${formatter.formatTime(startedAt)} – ${endTime}`],
    },
    {
      text: formatLoadName(load),
      isStrong: true,
      details: load.equipmentName ? [load.program] : [],
    },
    listLoadValues(load, formatter)
      .map((value) => `${value.label} ${describeValue(value)}`)
      .join('\n'),
    listIndicators(load)
      .map((indicator) => `${indicator.label}: ${formatIndicatorResult(indicator)}`)
      .join('\n'),
    String(load.packCount),
    [load.startedByName, load.releasedByName ?? '–'].join('\n'),
    buildStatusCell(
      load,
      listLoadRemarks(load).map(({ label, value }) => `${label}: ${value}`),
    ),
  ];
}

/** `loads` are newest first, and the log lists them in the order in which they ran. */
export function buildLoadLog(loads: TracedLoad[], scope: string, formatter: Formatter): Report {
  const countLoads = (...statuses: LoadStatus[]) =>
    loads.filter((load) => statuses.includes(getLoadStatus(load))).length;
  const totals = i18n.t('trace.report.loadTotals', {
    total: loads.length,
    passed: countLoads('pass'),
    failed: countLoads('fail', 'aborted', 'recalled'),
    open: countLoads('running', 'awaiting_biological'),
  });
  return {
    title: i18n.t('trace.report.loadLogTitle'),
    subtitle: scope,
    isLandscape: true,
    blocks: [
      { kind: 'notice', tone: 'indigo', title: totals, lines: [] },
      {
        kind: 'table',
        columns: [
          { title: i18n.t('trace.entry.time'), weight: 26 },
          { title: i18n.t('trace.load.title'), weight: 42 },
          { title: i18n.t('trace.load.values'), weight: 62 },
          { title: i18n.t('trace.load.indicators'), weight: 66 },
          { title: i18n.t('trace.history.packs'), weight: 13 },
          { title: i18n.t('trace.report.operators'), weight: 28 },
          { title: i18n.t('trace.load.result'), weight: 32 },
        ],
        rows: [...loads].reverse().map((load) => buildLogRow(load, formatter)),
      },
      { kind: 'paragraph', text: i18n.t('trace.report.reviewLine') },
    ],
  };
}
