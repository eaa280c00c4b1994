/** The words and figures of a month's report, which its screen and its PDF share. */
import type { Formatter } from '@/domain/formatter';
import type {
  CostReport,
  DepartmentFigures,
  DepartmentGroup,
  DepartmentResult,
} from '@/generated/api';
import { i18n } from '@/locales/i18n';
import type { Tone } from '@/theme/colors';

import { formatPercent, getMarginTone } from '../amounts';

export const NO_VALUE = '–';

export interface KeyFigure {
  label: string;
  value: string;
  tone?: Tone;
  /** The comparison with the month before comes first. */
  details: string[];
}

export type RowFigures = Pick<
  DepartmentFigures,
  'packCount' | 'instrumentCount' | 'revenueCents' | 'costShareCents' | 'marginCents'
>;

function describeChange(difference: number, size: string, month: string): string {
  if (difference === 0) return i18n.t('costs.change.same', { month });
  return i18n.t(difference > 0 ? 'costs.change.more' : 'costs.change.less', { size, month });
}

export function listKeyFigures(report: CostReport, formatter: Formatter): KeyFigure[] {
  const { current, previous } = report;
  const month = formatter.formatPattern(previous.month, i18n.t('costs.monthNamePattern'));
  const noComparison = i18n.t('costs.change.none', { month });

  function compareInPercent(cents: number | null, previousCents: number | null): string {
    if (cents === null || !previousCents) return noComparison;
    const difference = cents - previousCents;
    const size = formatPercent(Math.abs(difference), previousCents, formatter);
    return describeChange(difference, size, month);
  }

  // A margin can change its sign, where a percentage would mislead.
  const marginDifference = current.marginCents - previous.marginCents;
  const marginChange =
    previous.revenueCents || previous.costCents
      ? describeChange(marginDifference, formatter.formatMoney(Math.abs(marginDifference)), month)
      : noComparison;
  const marginShare = formatPercent(current.marginCents, current.revenueCents, formatter);
  const packs = i18n.t('common.packCount', { count: current.packCount });
  return [
    {
      label: i18n.t('costs.revenue'),
      value: formatter.formatMoney(current.revenueCents),
      details: [compareInPercent(current.revenueCents, previous.revenueCents)],
    },
    {
      label: i18n.t('costs.cost'),
      value: formatter.formatMoney(current.costCents),
      details: [compareInPercent(current.costCents, previous.costCents)],
    },
    {
      label: i18n.t('costs.margin'),
      value: formatter.formatMoney(current.marginCents),
      tone: getMarginTone(current.marginCents),
      details: current.revenueCents
        ? [marginChange, i18n.t('costs.ofRevenue', { percent: marginShare })]
        : [marginChange],
    },
    {
      label: i18n.t('costs.costPerPack'),
      value:
        current.costPerPackCents === null
          ? NO_VALUE
          : formatter.formatMoney(current.costPerPackCents),
      details: [
        compareInPercent(current.costPerPackCents, previous.costPerPackCents),
        i18n.t('costs.packsDispatched', { packs }),
      ],
    },
  ];
}

/** The groups that have any department. */
export function listGroups(report: CostReport): (DepartmentGroup & { title: string })[] {
  return [
    { ...report.internal, title: i18n.t('costs.internalDepartments') },
    { ...report.external, title: i18n.t('costs.externalClients') },
  ].filter((group) => group.departments.length > 0);
}

export function listDepartments({ internal, external }: CostReport): DepartmentResult[] {
  return [...internal.departments, ...external.departments];
}

export function getTotalFigures({ current, internal, external }: CostReport): RowFigures {
  return {
    ...current,
    instrumentCount: internal.subtotal.instrumentCount + external.subtotal.instrumentCount,
    costShareCents: current.costCents,
  };
}

export function countZeroRates({ internal, external }: CostReport): number {
  return internal.subtotal.zeroRateCount + external.subtotal.zeroRateCount;
}
