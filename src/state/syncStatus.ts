import { useStore } from 'zustand';

import { useSession } from '@/security/useSession';

export interface SyncSummary {
  isOffline: boolean;
  /** True until the first sync after launch. */
  isReadOnly: boolean;
  pendingCount: number;
  refusedCount: number;
  lastContactTime: number | null;
}

function useEntryCount(state: 'pending' | 'refused'): number {
  return useStore(
    useSession().engine.queue.store,
    ({ entries }) => entries.filter((entry) => entry.outcome.state === state).length,
  );
}

export function useIsReadOnly(): boolean {
  return useStore(useSession().engine.status, (status) => !status.hasSynced);
}

export function useSyncSummary(): SyncSummary {
  const { engine } = useSession();
  return {
    isOffline: useStore(engine.status, (status) => status.errorCode !== null),
    isReadOnly: useIsReadOnly(),
    pendingCount: useEntryCount('pending'),
    refusedCount: useEntryCount('refused'),
    lastContactTime: engine.clock.lastContactTime,
  };
}
