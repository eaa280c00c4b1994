import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ChoiceField, type Option } from '@/components/controls/ChoiceField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { useSession } from '@/security/useSession';
import { useIsWide } from '@/theme/useTheme';

import { ConnectionStatus, ProblemBanners } from './ConnectionStatus';
import { RecordActions } from './RecordActions';
import { RecordDetail } from './RecordDetail';
import { RecordRow } from './RecordRow';
import { ResolveDialog } from './ResolveDialog';
import type { SyncRecord } from './syncRecords';
import { type SyncScreenState, type SyncTab, useSyncScreen } from './useSyncScreen';

function TabPicker({ state }: { state: SyncScreenState }): ReactElement {
  const { t } = useTranslation();
  const options: Option<SyncTab>[] = [
    { value: 'review', label: t('sync.tab.review', { count: state.reviewCount }) },
    { value: 'pending', label: t('sync.tab.pending', { count: state.pendingCount }) },
  ];
  return (
    <ChoiceField
      label={t('sync.show')}
      isLabelHidden
      options={options}
      value={state.tab === 'pending' ? 'pending' : 'review'}
      onChange={state.setTab}
    />
  );
}

function ListHeader({ state }: { state: SyncScreenState }): ReactElement {
  const { t } = useTranslation();
  const { tab, query, isReviewer, setTab } = state;
  const otherTab = tab === 'review' ? 'resolved' : 'review';
  return (
    <CardHeader
      title={t(`sync.heading.${tab}`)}
      subtitle={t(query?.data || tab === 'resolved' ? 'sync.scope.center' : 'sync.scope.device')}
      action={
        isReviewer &&
        tab !== 'pending' && (
          <Button
            variant="link"
            label={t(`sync.switchTo.${otherTab}`)}
            onPress={() => setTab(otherTab)}
          />
        )
      }
    />
  );
}

function EmptyList({ state: { tab, query } }: { state: SyncScreenState }): ReactElement {
  const { t } = useTranslation();
  if (query && !query.data) return <QueryPlaceholder query={query} />;
  return (
    <EmptyState
      icon={tab === 'resolved' ? 'history' : 'cloud-check-outline'}
      tone={tab === 'resolved' ? 'indigo' : 'green'}
      title={t(`sync.empty.${tab}.title`)}
      message={t(`sync.empty.${tab}.message`)}
    />
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { engine } = useSession();
  const state = useSyncScreen();
  const { tab, records, query } = state;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A copy, so that the form keeps its subject and its note while the list changes under it.
  const [resolvingRecord, setResolvingRecord] = useState<SyncRecord | null>(null);
  const manualSync = useMutation({
    mutationFn: () => {
      engine.requestSync();
      return engine.syncNow();
    },
  });

  const pressedRecord = records.find((record) => record.id === selectedId);
  const paneRecord = isWide && tab !== 'pending' ? (pressedRecord ?? records[0]) : undefined;
  const clearSelection = () => setSelectedId(null);

  return (
    <Screen
      title={t('sync.title')}
      subtitle={t('sync.subtitle')}
      actions={
        <HeaderAction
          icon="sync"
          label={t('sync.syncNow')}
          isBusy={manualSync.isPending}
          onPress={manualSync.mutate}
        />
      }
    >
      <ListLayout
        top={
          <>
            <TabPicker state={state} />
            <ProblemBanners />
            {query && <CachedNotice query={query} />}
          </>
        }
        header={<ListHeader state={state} />}
        items={records}
        getKey={(record) => record.id}
        renderItem={(record) => (
          <RecordRow
            record={record}
            isSelected={record === paneRecord}
            onPress={record.refusal ? () => setSelectedId(record.id) : undefined}
          />
        )}
        empty={<EmptyList state={state} />}
        onEndReached={query?.loadMore}
        form={paneRecord ? <RecordDetail record={paneRecord} /> : <ConnectionStatus />}
        footer={
          paneRecord && (
            <RecordActions
              key={paneRecord.id}
              record={paneRecord}
              onResolve={() => setResolvingRecord(paneRecord)}
            />
          )
        }
      />
      {!isWide && pressedRecord?.refusal && !resolvingRecord && (
        <Dialog
          title={t(`sync.heading.${tab}`)}
          onClose={clearSelection}
          footer={
            <RecordActions
              record={pressedRecord}
              onLeave={clearSelection}
              onResolve={() => setResolvingRecord(pressedRecord)}
            />
          }
        >
          <RecordDetail record={pressedRecord} />
        </Dialog>
      )}
      {resolvingRecord?.review && (
        <ResolveDialog
          record={resolvingRecord}
          review={resolvingRecord.review}
          onClose={() => setResolvingRecord(null)}
        />
      )}
    </Screen>
  );
}
