import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { SearchField } from '@/components/controls/TextField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Dialog } from '@/components/layout/Dialog';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { AuditEntryRead } from '@/generated/api';
import { useAuditEntries } from '@/state/auditLog';
import { useDebouncedValue } from '@/state/debounce';
import { useIsWide } from '@/theme/useTheme';

import { AuditEntryDialog, AuditEntryRow } from './AuditEntryRow';
import { AuditFilterFields } from './AuditFilterFields';
import { buildAuditQuery, countFilters, NO_FILTERS } from './auditFilters';
import { ADMIN_ICONS } from '../icons';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const [openEntry, setOpenEntry] = useState<AuditEntryRead | null>(null);
  const query = useAuditEntries(buildAuditQuery(filters, useDebouncedValue(search)));
  const filterCount = countFilters(filters);
  const filterFields = <AuditFilterFields filters={filters} onChange={setFilters} />;
  const closeFilters = () => setIsFiltering(false);
  return (
    <Screen title={t('admin.page.AuditLog')} subtitle={t('admin.audit.subtitle')}>
      <ListLayout
        top={
          <>
            <Row gap="sm">
              <SearchField value={search} onChange={setSearch} style={{ flex: 1 }} />
              {!isWide && (
                <Button
                  icon="filter-variant"
                  variant={filterCount ? 'primary' : 'secondary'}
                  label={`${t('admin.audit.filters')}${filterCount ? ` ${filterCount}` : ''}`}
                  onPress={() => setIsFiltering(true)}
                />
              )}
            </Row>
            <CachedNotice query={query} />
          </>
        }
        items={query.data ?? []}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <AuditEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        onEndReached={query.loadMore}
        empty={
          query.data ? (
            <EmptyState
              icon={ADMIN_ICONS.AuditLog}
              title={t('admin.audit.empty')}
              message={t('admin.audit.emptyHint')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        form={
          isWide && (
            <>
              <Text variant="heading" role="heading">
                {t('admin.audit.filters')}
              </Text>
              {filterFields}
            </>
          )
        }
      />
      {isFiltering && (
        <Dialog
          title={t('admin.audit.filters')}
          onClose={closeFilters}
          footer={<Button variant="primary" label={t('common.done')} onPress={closeFilters} />}
        >
          {filterFields}
        </Dialog>
      )}
      {openEntry && <AuditEntryDialog entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
