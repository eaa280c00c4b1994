import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import type { AuditEntryRead } from '@/generated/api';
import { useAuditEntries } from '@/state/auditLog';

import { AuditEntryDialog, AuditEntryRow } from './AuditEntryRow';
import { ACTIONS_BY_KIND } from './auditFilters';
import { ADMIN_ICONS } from '../icons';

const { adminChanges, corrections, patientSearches, recalls } = ACTIONS_BY_KIND;

/** The newest audit entries, without the sign-ins that would crowd them out. */
export function RecentActivity({ entryCount }: { entryCount: number }): ReactElement {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<AuditEntryRead | null>(null);
  const query = useAuditEntries({
    action: [...adminChanges, ...corrections, ...patientSearches, ...recalls],
    limit: entryCount,
  });
  return (
    <>
      <CardHeader title={t('admin.recentActivity')} />
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <EmptyState icon={ADMIN_ICONS.AuditLog} title={t('admin.noActivity')} />
      )}
      {query.data?.map((entry) => (
        <AuditEntryRow key={entry.id} entry={entry} onPress={() => setOpenEntry(entry)} />
      ))}
      {openEntry && <AuditEntryDialog entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
