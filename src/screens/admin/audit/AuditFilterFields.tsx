import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { DateField } from '@/components/controls/DateField';
import { SelectField } from '@/components/controls/SelectField';
import { sortByName } from '@/domain/search';
import { useCollection } from '@/state/workingSet';

import {
  ACTIONS_BY_KIND,
  type AuditFilters,
  type AuditKind,
  countFilters,
  NO_FILTERS,
} from './auditFilters';

const KINDS = Object.keys(ACTIONS_BY_KIND) as AuditKind[];

interface AuditFilterFieldsProps {
  filters: AuditFilters;
  onChange(filters: AuditFilters): void;
}

export function AuditFilterFields({ filters, onChange }: AuditFilterFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const staff = sortByName(
    [...useCollection('staff').values()].map((member) => ({ ...member, name: member.displayName })),
    i18n.language,
  );
  const isRangeReversed = filters.toDate !== '' && filters.toDate < filters.fromDate;
  return (
    <>
      <SelectField
        label={t('admin.audit.kindFilter')}
        options={KINDS.map((value) => ({ value, label: t(`admin.audit.kind.${value}`) }))}
        value={filters.kind}
        onChange={(kind) => onChange({ ...filters, kind })}
      />
      <SelectField
        label={t('admin.audit.person')}
        options={[
          { value: '', label: t('admin.audit.everyone') },
          ...staff.map(({ id, name, role }) => ({
            value: id,
            label: name,
            description: t(`terms.role.${role}`),
          })),
        ]}
        value={filters.userId}
        onChange={(userId) => onChange({ ...filters, userId })}
      />
      <DateField
        label={t('admin.audit.from')}
        placeholder={t('admin.audit.anyDate')}
        value={filters.fromDate}
        onChange={(fromDate) => onChange({ ...filters, fromDate })}
      />
      <DateField
        label={t('admin.audit.to')}
        placeholder={t('admin.audit.anyDate')}
        error={isRangeReversed ? t('admin.audit.rangeReversed') : undefined}
        value={filters.toDate}
        onChange={(toDate) => onChange({ ...filters, toDate })}
      />
      {countFilters(filters) > 0 && (
        <Button label={t('admin.audit.clearFilters')} onPress={() => onChange(NO_FILTERS)} />
      )}
    </>
  );
}
