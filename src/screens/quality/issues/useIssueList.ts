import { useState } from 'react';
import { useStore } from 'zustand';

import type { IssueRow, IssueSummary } from '@/generated/api';
import { useSession } from '@/security/useSession';
import { type IssueFilters, useIssues } from '@/state/issues';
import type { PagedQuery } from '@/state/pagedQuery';
import { useSyncSummary } from '@/state/syncStatus';
import { useCollection } from '@/state/workingSet';

export type ListedIssue = IssueSummary & Partial<IssueRow> & { isQueued?: boolean };

export interface IssueList {
  filters: IssueFilters;
  setFilters(filters: IssueFilters): void;
  query: PagedQuery<IssueRow>;
  issues: ListedIssue[];
  /** Whether the rows come from the working set, because the server is out of reach. */
  isFromWorkingSet: boolean;
}

function useQueuedReports(): ListedIssue[] {
  const entries = useStore(useSession().engine.queue.store, (state) => state.entries);
  return entries.flatMap((entry) => {
    if (entry.kind !== 'issue' || entry.outcome.state !== 'pending') return [];
    const { id, type, description, at: createdAt } = entry.issue;
    return { id, type, description, createdAt, origin: 'report', status: 'open', isQueued: true };
  });
}

export function useIssueList(): IssueList {
  const [filters, setFilters] = useState<IssueFilters>({});
  const query = useIssues(filters);
  const unclosedIssues = useCollection('issues');
  const isFromWorkingSet = useSyncSummary().isOffline && query.data === undefined;
  const knownIssues = isFromWorkingSet ? [...unclosedIssues.values()] : (query.data ?? []);
  const queuedReports = useQueuedReports().filter(
    (report) => !knownIssues.some(({ id }) => id === report.id),
  );
  const issues = [...queuedReports, ...knownIssues]
    .filter(({ status }) => status === (filters.status ?? status))
    .filter(({ type }) => type === (filters.type ?? type))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return { filters, setFilters, query, issues, isFromWorkingSet };
}
