import { type Formatter, joinDetails } from '@/domain/formatter';
import type { DepartmentStatement } from '@/generated/api';
import type { Report, ReportCell } from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';

import { listOutcomeLines } from './outcomes';

const t = i18n.t;

/** It has no cost share or margin, because it goes to the department or client. */
export function buildStatementDocument(
  statement: DepartmentStatement,
  formatter: Formatter,
): Report {
  const month = formatter.formatMonth(statement.month);
  const payable = formatter.formatMoney(statement.payableCents);
  const buildSumRow = (label: string, quantity: string, amount: string): ReportCell[] =>
    [label, quantity, '', amount].map((text) => ({ text, isStrong: true }));
  const rows: ReportCell[][] = [
    ...statement.lines.map((line) => [
      line.name,
      formatter.formatNumber(line.packCount),
      formatter.formatMoney(line.rateCents),
      formatter.formatMoney(line.amountCents),
    ]),
    buildSumRow(
      t('costs.statement.dispatched'),
      formatter.formatNumber(statement.packCount),
      formatter.formatMoney(statement.revenueCents),
    ),
    ...listOutcomeLines(statement).map(({ outcome, packCount, amountCents, isDeducted }) => [
      {
        text: t(`costs.outcome.${outcome}`),
        details: [t(isDeducted ? 'costs.statement.deducted' : 'costs.statement.included')],
      },
      formatter.formatNumber(packCount),
      '',
      formatter.formatMoney(amountCents),
    ]),
    buildSumRow(t('costs.statement.payable'), '', payable),
  ];
  return {
    title: t('costs.statement.title'),
    subtitle: joinDetails(statement.departmentName, month),
    blocks: [
      {
        kind: 'facts',
        facts: [
          {
            label: t(statement.isExternalClient ? 'terms.externalClient' : 'terms.department'),
            value: statement.departmentName,
          },
          { label: t('costs.statement.code'), value: statement.departmentCode },
          { label: t('costs.month'), value: month },
          { label: t('costs.statement.payable'), value: payable },
        ],
      },
      {
        kind: 'table',
        columns: [
          { title: t('costs.statement.set'), weight: 4 },
          { title: t('costs.statement.quantity'), weight: 1, isNumeric: true },
          { title: t('costs.rate'), weight: 1.3, isNumeric: true },
          { title: t('costs.amount'), weight: 1.5, isNumeric: true },
        ],
        rows,
      },
    ],
  };
}
