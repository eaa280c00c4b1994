import type { Formatter } from '@/domain/formatter';
import type { CostReport } from '@/generated/api';
import type {
  Report,
  ReportBlock,
  ReportCell,
  ReportColumn,
  StyledCell,
} from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';

import { formatPercent, getMarginTone } from '../amounts';
import {
  countZeroRates,
  getTotalFigures,
  listGroups,
  listKeyFigures,
  NO_VALUE,
  type RowFigures,
} from './figures';

const t = i18n.t;

function buildColumns(
  firstTitle: string,
  firstWeight: number,
  numericTitles: string[],
): ReportColumn[] {
  return [
    { title: firstTitle, weight: firstWeight },
    ...numericTitles.map((title) => ({ title, weight: 1, isNumeric: true })),
  ];
}

function buildMarginCell(cents: number, formatter: Formatter): StyledCell {
  return { text: formatter.formatMoney(cents), tone: getMarginTone(cents) };
}

function emphasizeRow(cells: ReportCell[]): ReportCell[] {
  return cells.map((cell) => ({
    ...(typeof cell === 'string' ? { text: cell } : cell),
    isStrong: true,
  }));
}

function buildDepartmentBlocks(report: CostReport, formatter: Formatter): ReportBlock[] {
  const groups = listGroups(report);
  const heading: ReportBlock = { kind: 'heading', text: t('costs.byDepartment') };
  if (groups.length === 0) {
    const title = t('costs.noDispatches', { month: formatter.formatMonth(report.current.month) });
    const amount = formatter.formatMoney(report.unallocatedCents);
    const lines = report.unallocatedCents ? [t('costs.unallocatedHint', { amount })] : [];
    return [heading, { kind: 'notice', tone: 'neutral', title, lines }];
  }
  const buildRow = (name: string, figures: RowFigures): ReportCell[] => [
    name,
    formatter.formatNumber(figures.packCount),
    formatter.formatNumber(figures.instrumentCount),
    formatter.formatMoney(figures.revenueCents),
    formatter.formatMoney(figures.costShareCents),
    buildMarginCell(figures.marginCents, formatter),
  ];
  return [
    heading,
    {
      kind: 'table',
      columns: [
        { title: t('terms.department'), weight: 2 },
        { title: t('costs.packs'), weight: 0.6, isNumeric: true },
        { title: t('costs.instruments'), weight: 0.85, isNumeric: true },
        ...[t('costs.revenue'), t('costs.costShare'), t('costs.margin')].map((title) => ({
          title,
          weight: 1.1,
          isNumeric: true,
        })),
      ],
      rows: [
        ...groups.flatMap(({ title, departments, subtotal }) => [
          ...departments.map((department) => buildRow(department.name, department)),
          emphasizeRow(buildRow(t('costs.subtotal', { group: title }), subtotal)),
        ]),
        emphasizeRow(buildRow(t('costs.total'), getTotalFigures(report))),
      ],
    },
    { kind: 'paragraph', text: t('costs.allocationRule') },
  ];
}

function buildCategoryBlocks(
  { categories, current }: CostReport,
  formatter: Formatter,
): ReportBlock[] {
  const heading: ReportBlock = { kind: 'heading', text: t('costs.byCategory') };
  if (categories.length === 0) {
    return [heading, { kind: 'notice', tone: 'neutral', title: t('costs.noCosts'), lines: [] }];
  }
  const rows = categories.map(({ category, amountCents }) => [
    t(`costs.category.${category}`),
    formatPercent(amountCents, current.costCents, formatter),
    formatter.formatMoney(amountCents),
  ]);
  const totalRow = emphasizeRow([t('costs.total'), '', formatter.formatMoney(current.costCents)]);
  const columns = buildColumns(t('costs.categoryLabel'), 4, [t('costs.share'), t('costs.amount')]);
  return [heading, { kind: 'table', columns, rows: [...rows, totalRow], isUnbroken: true }];
}

function buildTrendBlocks({ trend }: CostReport, formatter: Formatter): ReportBlock[] {
  const rows = trend
    .filter((totals) => totals.packCount > 0 || totals.costCents > 0)
    .map((totals) => [
      formatter.formatMonth(totals.month),
      formatter.formatNumber(totals.packCount),
      totals.costPerPackCents === null ? NO_VALUE : formatter.formatMoney(totals.costPerPackCents),
      formatter.formatMoney(totals.revenueCents),
      formatter.formatMoney(totals.costCents),
      buildMarginCell(totals.marginCents, formatter),
    ]);
  if (rows.length === 0) return [];
  const titles = [
    t('costs.packs'),
    t('costs.costPerPack'),
    t('costs.revenue'),
    t('costs.cost'),
    t('costs.margin'),
  ];
  return [
    { kind: 'heading', text: t('costs.trend') },
    { kind: 'table', columns: buildColumns(t('costs.month'), 1.1, titles), rows, isUnbroken: true },
  ];
}

function buildZeroRateBlocks(report: CostReport): ReportBlock[] {
  const count = countZeroRates(report);
  if (count === 0) return [];
  return [{ kind: 'notice', tone: 'amber', title: t('costs.zeroRate', { count }), lines: [] }];
}

export function buildReportDocument(report: CostReport, formatter: Formatter): Report {
  const facts = listKeyFigures(report, formatter).map(({ label, value, tone, details }) => ({
    label,
    value: { text: value, tone, details },
  }));
  return {
    title: t('costs.reportTitle'),
    subtitle: formatter.formatMonth(report.current.month),
    blocks: [
      { kind: 'facts', facts },
      ...buildZeroRateBlocks(report),
      ...buildDepartmentBlocks(report, formatter),
      ...buildCategoryBlocks(report, formatter),
      ...buildTrendBlocks(report, formatter),
    ],
  };
}
