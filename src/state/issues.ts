/** An issue's free text may name a patient, so none of these reads is stored on the device. */
import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  IssueDetail,
  IssueRow,
  IssueStatus,
  IssueStatusInput,
  IssueSummary,
  IssueType,
} from '@/generated/api';

import { useApi, useServerMutation } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';

export interface IssueFilters {
  status?: IssueStatus;
  type?: IssueType;
}

export function useIssues(filters: IssueFilters): PagedQuery<IssueRow> {
  const api = useApi();
  return usePagedQuery(
    ['issues', filters],
    (cursor) => api.get('/issues', { query: { ...filters, cursor } }),
    { isLive: true },
  );
}

export function useIssue(issueId: string): UseQueryResult<IssueDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['issue', issueId],
    queryFn: () => api.get('/issues/{issue_id}', { path: { issue_id: issueId } }),
    meta: { isLive: true },
  });
}

export function useIssueStatusChange(
  issueId: string,
): UseMutationResult<IssueSummary, Error, IssueStatusInput> {
  return useServerMutation((body: IssueStatusInput, api) =>
    api.put('/issues/{issue_id}/status', { path: { issue_id: issueId }, body }),
  );
}
