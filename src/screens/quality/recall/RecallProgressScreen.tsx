import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader, DetailRow } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { RecallLoadList } from '@/components/recall/RecallLoadList';
import type { ScreenProps } from '@/config/routes';
import { formatIssueTitle } from '@/domain/issues';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useRecallProgress } from '@/state/recalls';
import { useSyncSummary } from '@/state/syncStatus';

import { buildRetrievalRows } from './retrievalRows';
import { RetrievalRowView } from './RetrievalRowView';
import { RetrievalSummary } from './RetrievalSummary';
import { IssueStatusChip } from '../issueAppearance';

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
        form={
          <>
            <DetailRow label={t('quality.list.status')}>
              <IssueStatusChip status={progress.issue.status} />
            </DetailRow>
            {progress.loads.length > 0 && <RecallLoadList loads={progress.loads} />}
          </>
        }
        footer={mainAction && <Button variant="primary" isLarge {...mainAction} />}
      />
    </Screen>
  );
}
