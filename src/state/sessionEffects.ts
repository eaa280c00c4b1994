import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device/DeviceContext';
import { subscribeToLiveUpdates } from '@/lib/sync/liveUpdates';
import { useSession, useSessionManager } from '@/security/useSession';

import { useSyncSummary } from './syncStatus';
import { useCollection } from './workingSet';

/** Keeps the device in step with the server for as long as a user is signed in. */
export function useSyncLifecycle(): void {
  const { engine, serverUrl } = useSession();
  const manager = useSessionManager();
  const device = useDevice();
  useEffect(() => {
    engine.setEnabled(true);
    // The OS may forbid background work. The queue then goes out while the app is open.
    device.scheduleBackgroundSync().catch(() => undefined);
    const unsubscribe = subscribeToLiveUpdates({
      serverUrl,
      network: device.network,
      getToken: () => manager.session?.token ?? null,
      onHint: () => engine.requestSync(),
    });
    return () => {
      unsubscribe();
      engine.setEnabled(false);
    };
  }, [engine, serverUrl, device, manager]);
}

/** Renews the token and permissions on connecting, and when the user or center is edited. */
export function useSessionRefresh(): void {
  const { user } = useSession();
  const manager = useSessionManager();
  const { isOffline } = useSyncSummary();
  const userVersion = useCollection('staff').get(user.userId)?.version;
  const centerVersion = useCollection('centers').get(user.center.id)?.version;
  useEffect(() => {
    if (!isOffline) manager.refreshSession().catch(() => undefined);
  }, [manager, isOffline, userVersion, centerVersion]);
}

export function useLiveQueries(): void {
  const { engine } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useStore(engine.status, (status) => status.errorCode !== null);
  const changeNumber = useStore(engine.workingSet.store, (state) => state.position.changeNumber);
  useEffect(() => {
    if (isOffline) return;
    void queryClient.invalidateQueries({
      predicate: ({ meta, state }) => meta?.isLive === true || state.status === 'error',
    });
  }, [queryClient, changeNumber, isOffline]);
}
