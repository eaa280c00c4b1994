import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FollowUpList, RecallProgress, RecallScope } from '@/generated/api';

import { useApi } from './mutations';

/** The failed test is that of a load, or was run without one: at `testedAt`, or else just now. */
export type FailedTest = { loadId: string } | { testedAt?: string };

/** A scope is confirmed as it stands, so an outdated one is never shown from the cache. */
const SCOPE_OPTIONS = { gcTime: 0, meta: { isLive: true } };

export function useLoadRecallScope(loadId: string): UseQueryResult<RecallScope> {
  const api = useApi();
  return useQuery({
    queryKey: ['loadRecallScope', loadId],
    queryFn: () => api.get('/loads/{load_id}/recall-scope', { path: { load_id: loadId } }),
    ...SCOPE_OPTIONS,
  });
}

export function useBiologicalRecallScope(
  equipmentId: string,
  timing: FailedTest | null,
): UseQueryResult<RecallScope> {
  const api = useApi();
  return useQuery({
    queryKey: ['biologicalRecallScope', equipmentId, timing],
    queryFn: () =>
      api.get('/equipment/{equipment_id}/recall-scope', {
        path: { equipment_id: equipmentId },
        query: { ...timing },
      }),
    enabled: timing !== null,
    ...SCOPE_OPTIONS,
  });
}

export function useRecallProgress(
  issueId: string,
  isEnabled = true,
): UseQueryResult<RecallProgress> {
  const api = useApi();
  return useQuery({
    queryKey: ['recallProgress', issueId],
    queryFn: () => api.get('/issues/{issue_id}/recall', { path: { issue_id: issueId } }),
    enabled: isEnabled,
    meta: { isLive: true, isPersisted: true },
  });
}

/** Each read is audited, so the list is read again only when `useCount` changes. Null waits. */
export function useFollowUpList(
  issueId: string,
  useCount: number | null,
): UseQueryResult<FollowUpList> {
  const api = useApi();
  return useQuery({
    queryKey: ['followUp', issueId, useCount],
    queryFn: () => api.get('/issues/{issue_id}/patients', { path: { issue_id: issueId } }),
    enabled: useCount !== null,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}
