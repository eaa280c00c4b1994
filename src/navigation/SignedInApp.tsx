import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device/DeviceContext';
import { FirstSyncScreen } from '@/screens/sync/FirstSyncScreen';
import { useSession } from '@/security/useSession';
import { createQueryCache } from '@/state/queryCache';
import { useLiveQueries, useSessionRefresh, useSyncLifecycle } from '@/state/sessionEffects';

import { Navigator } from './Navigator';

/** Renders nothing, so that its frequent updates do not render the screens again. */
function SessionEffects(): null {
  useSyncLifecycle();
  useSessionRefresh();
  useLiveQueries();
  return null;
}

/** Mounted once a user, with a query cache of their own. */
export function SignedInApp(): ReactElement {
  const { storage } = useDevice();
  const { engine, user } = useSession();
  const [cache] = useState(() =>
    createQueryCache(storage, `${engine.scope}|queries|${user.userId}`),
  );
  const hasWorkingSet = useStore(
    engine.workingSet.store,
    (state) => state.position.changeNumber > 0,
  );
  return (
    <PersistQueryClientProvider client={cache.client} persistOptions={cache.persistOptions}>
      <SessionEffects />
      {hasWorkingSet ? <Navigator /> : <FirstSyncScreen />}
    </PersistQueryClientProvider>
  );
}
