/** Words the entries of the audit log, whose details are the server's field names and values. */
import { formatBarcode } from '@/domain/barcodes';
import type { Formatter } from '@/domain/formatter';
import type { AuditEntryRead, CenterType, Language, Role, TemplateItem } from '@/generated/api';
import { en as adminCatalog } from '@/locales/admin';
import { i18n } from '@/locales/i18n';

import { listStationNames } from '../users/stations';

interface Change {
  field: string;
  before: unknown;
  after: unknown;
}

interface AuditDetails {
  changes?: Change[];
  kind?: string;
  barcodes?: string[];
  fromDate?: string | null;
  toDate?: string | null;
  addedCount?: number;
  changedCount?: number;
  loadCount?: number;
  packCount?: number;
}

export interface AuditFact {
  label: string;
  value: string;
  /** The earlier value of a changed field. */
  previousValue?: string;
}

export interface AuditContext {
  formatter: Formatter;
  /** The name of a material or program. */
  findRecordName(id: string): string | undefined;
}

function isKeyOf<Table extends object>(table: Table, key: unknown): key is keyof Table {
  return typeof key === 'string' && Object.hasOwn(table, key);
}

export function describeAction({ action, subjectType }: AuditEntryRead): string {
  if (action !== 'record_created' && action !== 'record_updated') {
    return i18n.t(`admin.audit.action.${action}`);
  }
  const subject = isKeyOf(adminCatalog.audit.subject, subjectType) ? subjectType : 'other';
  return i18n.t(`admin.audit.action.${action}`, {
    subject: i18n.t(`admin.audit.subject.${subject}`),
  });
}

export function describeSubject({ subjectType, subjectName }: AuditEntryRead): string | null {
  return subjectType === 'packs' && subjectName ? formatBarcode(subjectName) : subjectName;
}

/** Returns null for a value that has no short form, such as a room's limits. */
function formatValue(field: string, value: unknown, context: AuditContext): string | null {
  const { formatter, findRecordName } = context;
  const none = i18n.t('admin.audit.none');
  if (field === 'photoMediaId') return null;
  if (value === null) return none;
  if (typeof value === 'boolean') return i18n.t(value ? 'admin.audit.yes' : 'admin.audit.no');
  if (typeof value === 'number') {
    return field === 'rateCents' ? formatter.formatMoney(value) : formatter.formatNumber(value);
  }
  if (Array.isArray(value)) {
    const texts =
      field === 'extraStations'
        ? listStationNames(value)
        : value.map((item) => formatValue(field, item, context));
    return texts.includes(null) ? null : texts.join('; ') || none;
  }
  if (typeof value !== 'string') return null;
  switch (field) {
    case 'role':
      return i18n.t(`terms.role.${value as Role}`);
    case 'type':
      return i18n.t(`admin.centerType.${value as CenterType}`);
    case 'language':
      return i18n.t(`account.languageName.${value as Language}`);
    case 'zone':
      return null;
    case 'lastMaintAt':
    case 'maintenanceDueDate':
      return formatter.formatDate(value);
    case 'packingMaterialId':
    case 'allowedProgramIds':
      return findRecordName(value) ?? null;
    default:
      return value;
  }
}

function listItemTexts(items: unknown): string[] {
  return (items as TemplateItem[]).map(({ name, specification, qty }) =>
    [name, specification, `× ${qty}`].filter(Boolean).join(' '),
  );
}

/** Names only the lines that differ, because a template can have hundreds. */
function describeItemChange({ before, after }: Change): AuditFact {
  const [oldLines, newLines] = [listItemTexts(before), listItemTexts(after)];
  const removedLines = oldLines.filter((line) => !newLines.includes(line));
  const addedLines = newLines.filter((line) => !oldLines.includes(line));
  const label = i18n.t('admin.field.items');
  if (removedLines.length + addedLines.length === 0) {
    return { label, value: i18n.t('admin.audit.changed') };
  }
  return {
    label,
    previousValue: removedLines.join('\n') || undefined,
    value: addedLines.join('\n') || i18n.t('admin.audit.removed'),
  };
}

/** A field that the catalog does not name is derived from others, and is left out. */
function describeChange(change: Change, context: AuditContext): AuditFact[] {
  const { field } = change;
  if (!isKeyOf(adminCatalog.field, field)) return [];
  if (field === 'items') return [describeItemChange(change)];
  const label = i18n.t(`admin.field.${field}`);
  const previousValue = formatValue(field, change.before, context);
  const value = formatValue(field, change.after, context);
  return previousValue === null || value === null
    ? [{ label, value: i18n.t('admin.audit.changed') }]
    : [{ label, value, previousValue }];
}

export function listFacts(entry: AuditEntryRead, context: AuditContext): AuditFact[] {
  const { changes = [], kind, barcodes, ...details } = entry.details as AuditDetails;
  const { formatter } = context;
  const values = {
    kind: isKeyOf(adminCatalog.audit.detailKind, kind) && i18n.t(`admin.audit.detailKind.${kind}`),
    fromDate: details.fromDate && formatter.formatDate(details.fromDate),
    toDate: details.toDate && formatter.formatDate(details.toDate),
    barcodes: barcodes && (barcodes.map(formatBarcode).join('\n') || i18n.t('admin.audit.none')),
    addedCount: details.addedCount?.toString(),
    changedCount: details.changedCount?.toString(),
    loadCount: details.loadCount?.toString(),
    packCount: details.packCount?.toString(),
  };
  const facts = (Object.keys(values) as (keyof typeof values)[]).flatMap((key) => {
    const value = values[key];
    return value ? [{ label: i18n.t(`admin.audit.detail.${key}`), value }] : [];
  });
  return [...facts, ...changes.flatMap((change) => describeChange(change, context))];
}
