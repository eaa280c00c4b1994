import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ReviewItem } from '@/generated/api';
import { usePermission, useSession } from '@/security/useSession';
import type { PagedQuery } from '@/state/pagedQuery';
import { useRefusedEvents } from '@/state/refusedEvents';
import { useCollection } from '@/state/workingSet';

import { convertQueueEntry, convertReviewItem, type SyncRecord } from './syncRecords';

export type SyncTab = 'review' | 'pending' | 'resolved';

export interface SyncScreenState {
  /** Whether the user sees and resolves the whole center's refused events. */
  isReviewer: boolean;
  tab: SyncTab;
  setTab(tab: SyncTab): void;
  reviewCount: number;
  pendingCount: number;
  records: SyncRecord[];
  /** The part of `records` that comes from the server, if the tab has one. */
  query: PagedQuery<ReviewItem> | null;
}

function useQueueRecords(): { pendingRecords: SyncRecord[]; refusedRecords: SyncRecord[] } {
  const entries = useStore(useSession().engine.queue.store, (state) => state.entries);
  const staff = useCollection('staff');
  const departments = useCollection('departments');
  return useMemo(() => {
    const records = entries
      .filter((entry) => entry.outcome.state !== 'applied')
      .map((entry) => convertQueueEntry(entry, { staff, departments }));
    return {
      pendingRecords: records.filter((record) => !record.refusal),
      refusedRecords: records.filter((record) => record.refusal).reverse(),
    };
  }, [entries, staff, departments]);
}

export function useSyncScreen(): SyncScreenState {
  const isReviewer = usePermission('manage_quality');
  const { pendingRecords, refusedRecords } = useQueueRecords();
  const centerRefusals = useCollection('refusedEvents');
  const centerIds = isReviewer ? [...centerRefusals.values()].map(({ clientId }) => clientId) : [];
  const reviewCount = new Set([...refusedRecords.map(({ id }) => id), ...centerIds]).size;
  const [tab, setTab] = useState<SyncTab>(reviewCount > 0 ? 'review' : 'pending');
  const hasQuery = isReviewer && tab !== 'pending';
  const query = useRefusedEvents(tab === 'resolved' ? 'resolved' : 'open', hasQuery);
  const reviewItems = hasQuery ? query.data : undefined;

  const records = useMemo(() => {
    if (tab === 'pending') return pendingRecords;
    const centerRecords = (reviewItems ?? []).map(convertReviewItem);
    if (tab === 'resolved') return centerRecords;
    // Once the center's list is there, it holds every refusal that reached the server.
    const deviceRecords = refusedRecords.filter(
      (record) => !reviewItems || !record.refusal?.isOnServer,
    );
    return [...deviceRecords, ...centerRecords];
  }, [tab, pendingRecords, refusedRecords, reviewItems]);

  return {
    isReviewer,
    tab,
    setTab,
    reviewCount,
    pendingCount: pendingRecords.length,
    records,
    query: hasQuery ? query : null,
  };
}
