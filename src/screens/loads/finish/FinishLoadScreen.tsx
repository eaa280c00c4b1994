import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import type { LoadRead } from '@/generated/api';
import { useLoadName } from '@/state/loads';
import { useCollection } from '@/state/workingSet';

import { usePrintStickers } from '../usePrintStickers';
import { AbortDialog } from './AbortDialog';
import { BiologicalResultPage } from './BiologicalResultPage';
import { ReleasePage } from './ReleasePage';

/** Holds the load still during a save, whose own sync removes it before the screen has left. */
function useOpenLoad(loadId: string): LoadRead | undefined {
  const syncedLoad = useCollection('loads').get(loadId);
  const isSaving = useIsMutating() > 0;
  const [load, setLoad] = useState(syncedLoad);
  if (!isSaving && load !== syncedLoad) setLoad(syncedLoad);
  return load;
}

export function FinishLoadScreen({ route }: ScreenProps<'FinishLoad'>): ReactElement {
  const { loadId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const load = useOpenLoad(loadId);
  const getLoadName = useLoadName();
  const printStickers = usePrintStickers();
  const [isAborting, setIsAborting] = useState(false);
  if (!load) {
    return (
      <Screen title={t('loads.finish.load')}>
        <EmptyState
          icon="flag-checkered"
          title={t('loads.finish.finished')}
          message={t('loads.finish.finishedHint')}
          action={{
            label: t('loads.finish.showResult'),
            onPress: () => navigation.dispatch(StackActions.replace('LoadDetail', { loadId })),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(load.releasedBy ? 'loads.finish.biologicalTitle' : `loads.${load.kind}.finishTitle`)}
      subtitle={getLoadName(load)}
      actions={
        <>
          {load.kind === 'sterilize' && (
            <HeaderAction
              icon="printer-outline"
              label={t('loads.printStickers')}
              onPress={() => printStickers(load)}
            />
          )}
          <HeaderAction
            icon="close-octagon-outline"
            label={t('loads.abort.action')}
            onPress={() => setIsAborting(true)}
          />
        </>
      }
    >
      {load.releasedBy ? (
        <BiologicalResultPage load={load} />
      ) : (
        <ReleasePage key={load.id} load={load} />
      )}
      {isAborting && <AbortDialog load={load} onClose={() => setIsAborting(false)} />}
    </Screen>
  );
}
