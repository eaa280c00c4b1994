import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader, DetailRow } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { useRecallNames } from '@/components/recall/useRecallNames';
import type { ScreenProps } from '@/config/routes';
import { formatIssueTitle } from '@/domain/issues';
import type { RecallProgress } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useRecallProgress } from '@/state/recalls';
import { useSyncSummary } from '@/state/syncStatus';

import { buildRetrievalRows } from './retrievalRows';
import { RetrievalRowView } from './RetrievalRowView';
import { RetrievalSummary } from './RetrievalSummary';
import { IssueStatusChip } from '../issueAppearance';

const MAX_LISTED_LOADS = 8;

function RecallFacts({ progress: { issue, loads } }: { progress: RecallProgress }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getLoadName } = useRecallNames();
  const unlistedCount = loads.length - MAX_LISTED_LOADS;
  const listedLoads = loads.slice(-MAX_LISTED_LOADS).reverse();
  return (
    <Stack gap="sm">
      <DetailRow label={t('quality.list.status')}>
        <IssueStatusChip status={issue.status} />
      </DetailRow>
      {loads.length > 0 && (
        <Text variant="overline">{t('recall.scope.loads', { count: loads.length })}</Text>
      )}
      {listedLoads.map((load) => (
        <Stack key={load.id} gap="none">
          <Text variant="smallStrong">{getLoadName(load)}</Text>
          <Text variant="small">{formatter.formatDateTime(load.startedAt)}</Text>
        </Stack>
      ))}
      {unlistedCount > 0 && (
        <Text variant="small">{t('recall.scope.moreLoads', { count: unlistedCount })}</Text>
      )}
    </Stack>
  );
}

export function RecallProgressScreen({ route }: ScreenProps<'RecallProgress'>): ReactElement {
  const { issueId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const canManage = usePermission('manage_quality');
  const canFollowUp = usePermission('trace_patient');
  const canCollect = usePermission('collect');
  const { isOffline } = useSyncSummary();
  const query = useRecallProgress(issueId);
  const progress = query.data;
  const rows = useMemo(() => buildRetrievalRows(progress?.groups ?? []), [progress]);
  if (!progress) {
    return (
      <Screen title={t('recall.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const mainAction = canFollowUp
    ? {
        label: t('recall.followUp.title'),
        onPress: () => navigation.navigate('FollowUp', { issueId }),
      }
    : canCollect && {
        label: t('recall.progress.collect'),
        onPress: () => navigation.navigate('Collect'),
      };
  return (
    <Screen
      title={formatIssueTitle(progress.issue)}
      subtitle={formatter.formatDateTime(progress.issue.createdAt)}
      actions={
        canManage && (
          <HeaderAction
            icon="shield-check-outline"
            label={t('recall.progress.openIssue')}
            onPress={() => navigation.navigate('Quality', { issueId })}
          />
        )
      }
    >
      <ListLayout
        top={(isOffline || query.isError) && <CachedNotice query={query} />}
        header={
          <CardHeader
            title={t('recall.progress.title')}
            subtitle={t('recall.progress.collectHint')}
          />
        }
        items={rows}
        getKey={(row) => row.key}
        renderItem={(row) => <RetrievalRowView row={row} />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="green"
            title={t('recall.progress.nothingToFetch')}
            message={t('recall.progress.nothingToFetchHint')}
          />
        }
        leadingForm={<RetrievalSummary progress={progress} />}
        form={<RecallFacts progress={progress} />}
        footer={mainAction && <Button variant="primary" isLarge {...mainAction} />}
      />
    </Screen>
  );
}
