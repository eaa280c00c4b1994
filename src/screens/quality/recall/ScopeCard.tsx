import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { RecallScopeSummary } from '@/components/recall/RecallScopeSummary';
import type { RecallScope } from '@/generated/api';

interface ScopeCardProps {
  query: UseQueryResult<RecallScope>;
  children?: ReactNode;
}

export function ScopeCard({ query, children }: ScopeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('recall.scope.title')}
      </Text>
      <CachedNotice query={query} />
      {children}
      {query.data ? <RecallScopeSummary scope={query.data} /> : <QueryPlaceholder query={query} />}
    </Card>
  );
}
