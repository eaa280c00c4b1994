/** Words the codes and values of a preview. */
import { type Formatter, joinDetails } from '@/domain/formatter';
import type {
  ImportChange,
  ImportFieldChange,
  ImportItemChange,
  ImportProblem,
  ImportResult,
} from '@/generated/api';
import { i18n } from '@/locales/i18n';

const MAX_LISTED_ITEM_CHANGES = 6;

export function describeProblem({ code, sheet, value, limit, otherRow }: ImportProblem): string {
  const advice = i18n.t(`imports.problem.${code}`, { value, limit, otherRow });
  return i18n.t('imports.inSheet', { sheet, advice });
}

export function describeLocation({ row, column, field }: ImportProblem): string {
  const cell = column ? i18n.t('imports.cell', { row, column }) : i18n.t('imports.row', { row });
  return joinDetails(cell, i18n.t(`imports.field.${field}`));
}

function formatValue(
  field: ImportFieldChange['field'],
  value: ImportFieldChange['before'],
  formatter: Formatter,
): string {
  if (typeof value === 'boolean') return i18n.t(value ? 'imports.yes' : 'imports.no');
  return field === 'rate_cents' ? formatter.formatMoney(Number(value)) : String(value);
}

function describeNewRecord(
  { code, fields, itemCount }: ImportChange,
  formatter: Formatter,
): string {
  const values = new Map(fields.map(({ field, after }) => [field, after]));
  return joinDetails(
    code,
    itemCount > 0 && i18n.t('imports.itemCount', { count: itemCount }),
    values.get('material')?.toString(),
    values.has('rate_cents') && formatter.formatMoney(Number(values.get('rate_cents'))),
    values.get('is_external_client') === true && i18n.t('terms.externalClient'),
    values.get('is_implant') === true && i18n.t('terms.implant'),
    values.get('active') === false && i18n.t('imports.inactive'),
  );
}

function describeItemChange({
  name,
  specification,
  beforeQty,
  afterQty,
}: ImportItemChange): string {
  const item = specification ? `${name} ${specification}` : name;
  if (beforeQty === 0) return i18n.t('imports.itemAdded', { item, qty: afterQty });
  if (afterQty === 0) return i18n.t('imports.itemRemoved', { item });
  return i18n.t('imports.valueChanged', { label: item, before: beforeQty, after: afterQty });
}

function describeItemChanges(changes: ImportItemChange[] | null): string[] {
  if (!changes) return [];
  if (changes.length === 0) return [i18n.t('imports.itemsReordered')];
  const lines = changes.slice(0, MAX_LISTED_ITEM_CHANGES).map(describeItemChange);
  const count = changes.length - lines.length;
  return count > 0 ? [...lines, i18n.t('imports.moreItemChanges', { count })] : lines;
}

/** One line for a new record, and one for each difference in a changed one. */
export function describeChange(change: ImportChange, formatter: Formatter): string[] {
  if (change.isNew) return [describeNewRecord(change, formatter)];
  return [
    ...change.fields.map(({ field, before, after }) =>
      i18n.t('imports.valueChanged', {
        label: i18n.t(`imports.field.${field}`),
        before: formatValue(field, before, formatter),
        after: formatValue(field, after, formatter),
      }),
    ),
    ...describeItemChanges(change.itemChanges),
  ];
}

export function describeCounts(result: ImportResult, stage: 'planned' | 'applied'): string {
  return joinDetails(
    ...(['addedCount', 'changedCount', 'unchangedCount'] as const).map(
      (name) => result[name] > 0 && i18n.t(`imports.${stage}.${name}`, { number: result[name] }),
    ),
  );
}
