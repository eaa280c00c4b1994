import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/api/errors';
import { useFormatter } from '@/state/formatter';
import { useSyncSummary } from '@/state/syncStatus';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt'> & { refetch(): unknown };
}

/** Stands in for a query that has no data: a skeleton, or the cause of its error with Retry. */
export function QueryPlaceholder({ query }: QueryProps): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="red"
      title={t('common.loadFailed')}
      message={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Labels a query's data as offline, with its age, while it cannot be renewed. */
export function CachedNotice({ query }: QueryProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isOffline } = useSyncSummary();
  if (query.data === undefined || !(query.error || isOffline)) return null;
  const time = formatter.formatDateTime(query.dataUpdatedAt);
  return (
    <Banner
      tone="amber"
      icon="cloud-off-outline"
      message={t('common.connection.cached', { time })}
    />
  );
}
