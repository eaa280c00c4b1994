import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ChoiceField } from '@/components/controls/ChoiceField';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Dialog } from '@/components/layout/Dialog';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import { useFormatter } from '@/state/formatter';
import type { PagedQuery } from '@/state/pagedQuery';
import { useLoadHistory, usePackHistory } from '@/state/traces';
import { useIsWide } from '@/theme/useTheme';

import { FilterFields } from './FilterFields';
import { type HistoryFilters, useHistoryFilters } from './useHistoryFilters';
import { formatDateRange } from '../dateRange';
import { useLoadLogPrint } from '../reports/useExports';
import { LoadRow, PackSummaryRow } from '../rows';

interface FiltersProps {
  filters: HistoryFilters;
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const filters = useHistoryFilters(route.params?.tab ?? 'loads', route.params?.equipmentId);
  const scope = joinDetails(...filters.activeLabels, formatDateRange(filters.values, formatter));
  const print = useLoadLogPrint(filters.loadQuery, scope);
  const isLoadsTab = filters.tab === 'loads';
  return (
    <Screen
      title={t('trace.history.title')}
      subtitle={filters.activeCount > 0 ? scope : t('trace.history.subtitle')}
      actions={
        isLoadsTab && (
          <HeaderAction
            icon="printer-outline"
            label={t('trace.history.printLog')}
            isBusy={print.isPending}
            onPress={print.mutate}
          />
        )
      }
    >
      {isLoadsTab ? <LoadList filters={filters} /> : <PackList filters={filters} />}
    </Screen>
  );
}

function LoadList({ filters }: FiltersProps): ReactElement {
  const query = useLoadHistory(filters.loadQuery);
  return (
    <HistoryList filters={filters} query={query} renderItem={(load) => <LoadRow load={load} />} />
  );
}

function PackList({ filters }: FiltersProps): ReactElement {
  const formatter = useFormatter();
  return (
    <HistoryList
      filters={filters}
      query={usePackHistory(filters.packQuery)}
      renderItem={(pack) => (
        <PackSummaryRow pack={pack} details={formatter.formatDate(pack.createdAt)} />
      )}
    />
  );
}

interface HistoryListProps<Item> extends FiltersProps {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
}

function HistoryList<Item extends { id: string }>(props: HistoryListProps<Item>): ReactElement {
  const { filters, query, renderItem } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <ListLayout
      top={
        <>
          <Toolbar filters={filters} />
          <CachedNotice query={query} />
        </>
      }
      items={query.data ?? []}
      getKey={(item) => item.id}
      renderItem={renderItem}
      onEndReached={query.loadMore}
      empty={query.data ? <NoResults filters={filters} /> : <QueryPlaceholder query={query} />}
      form={
        isWide && (
          <>
            <Text variant="heading" role="heading">
              {t('trace.history.filters')}
            </Text>
            <FilterFields filters={filters} />
          </>
        )
      }
    />
  );
}

function Toolbar({ filters }: FiltersProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isFiltering, setIsFiltering] = useState(false);
  const closeFilters = () => setIsFiltering(false);
  const count = filters.activeCount;
  return (
    <Row gap="sm" isWrapping>
      <ChoiceField
        label={t('trace.history.show')}
        isLabelHidden
        options={(['loads', 'packs'] as const).map((value) => ({
          value,
          label: t(`trace.history.${value}`),
        }))}
        value={filters.tab}
        onChange={filters.selectTab}
        style={{ flexGrow: 1 }}
      />
      {!isWide && (
        <Button
          icon="filter-variant"
          label={count ? t('trace.history.activeFilters', { count }) : t('trace.history.filters')}
          onPress={() => setIsFiltering(true)}
        />
      )}
      {isFiltering && (
        <Dialog
          title={t('trace.history.filters')}
          onClose={closeFilters}
          footer={<Button variant="primary" label={t('common.done')} onPress={closeFilters} />}
        >
          <FilterFields filters={filters} />
        </Dialog>
      )}
    </Row>
  );
}

function NoResults({ filters }: FiltersProps): ReactElement {
  const { t } = useTranslation();
  if (filters.activeCount > 0) {
    return (
      <EmptyState
        icon="filter-variant"
        title={t('trace.history.noMatches')}
        action={{ label: t('trace.history.clearFilters'), onPress: filters.clearValues }}
      />
    );
  }
  const key = filters.tab === 'loads' ? 'noLoads' : 'noPacks';
  return (
    <EmptyState
      icon="history"
      title={t(`trace.history.${key}`)}
      message={t(`trace.history.${key}Hint`)}
    />
  );
}
