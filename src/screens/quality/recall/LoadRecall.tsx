import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { FormNoteField } from '@/components/forms/FormFields';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { noteSchema } from '@/domain/fields';
import { useSendWithClientId } from '@/state/clientIds';
import { useLoadName } from '@/state/loads';
import { useServerMutation } from '@/state/mutations';
import { useLoadRecallScope } from '@/state/recalls';
import { showToast } from '@/state/toast';

import { ConfirmAction } from './ConfirmAction';
import { ScopeCard } from './ScopeCard';
import { RECALL_ICON } from '../issueAppearance';
import { useOpenProgress } from './useOpenProgress';

export function LoadRecall({ loadId }: { loadId: string }): ReactElement {
  const { t } = useTranslation();
  const getLoadName = useLoadName();
  const openProgress = useOpenProgress();
  const sendWithClientId = useSendWithClientId();
  const scopeQuery = useLoadRecallScope(loadId);
  const load = scopeQuery.data?.loads[0];
  const count = scopeQuery.data?.recalledPackCount;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const recall = useServerMutation((note: string, api) =>
    sendWithClientId({ note }, (body) =>
      api.post('/loads/{load_id}/recall', { path: { load_id: loadId }, body }),
    ),
  );
  const confirmRecall = handleSubmit(({ note }) =>
    recall.mutate(note, {
      onSuccess: ({ load: { recallIssueId } }) => {
        showToast(t('recall.done'));
        if (recallIssueId) openProgress(recallIssueId);
      },
    }),
  );
  const earlierIssueId = recall.isPending || recall.isSuccess ? null : load?.recallIssueId;
  return (
    <Screen title={t('recall.load.title')} subtitle={load && getLoadName(load)}>
      {earlierIssueId ? (
        <EmptyState
          icon={RECALL_ICON}
          tone="red"
          title={t('recall.load.alreadyRecalled')}
          action={{ label: t('recall.progress.open'), onPress: () => openProgress(earlierIssueId) }}
        />
      ) : (
        <PageLayout
          side={
            <Card>
              <FormNoteField
                control={control}
                name="note"
                label={t('recall.reason')}
                suggestions={Object.values(t('recall.load.notes', { returnObjects: true }))}
              />
            </Card>
          }
          footer={
            <ConfirmAction
              control={control}
              label={count ? t('recall.load.confirm', { count }) : t('recall.load.confirmEmpty')}
              isDisabled={!load}
              mutation={recall}
              onPress={confirmRecall}
            />
          }
        >
          <ScopeCard query={scopeQuery} />
        </PageLayout>
      )}
    </Screen>
  );
}
