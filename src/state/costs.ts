import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RouteParams } from '@/config/routes';
import type {
  CostEntryRead,
  CostReport,
  DepartmentStatement,
  RateChangeRead,
  StatementDispatch,
  TemplateRates,
} from '@/generated/api';
import type { ApiClient } from '@/lib/api/client';
import { fetchAllItems, MAX_PAGE_SIZE } from '@/lib/api/pagination';
import { usePermission } from '@/security/useSession';

import { useFormatter } from './formatter';
import { useApi, useServerMutation } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';
import { useCurrentTime } from './time';

const ROOT_KEY = 'costs';

/** The center's current month, as `yyyy-MM`. */
export function useCurrentMonth(): string {
  return useFormatter().formatPattern(useCurrentTime(), 'yyyy-MM');
}

export function useCostReport(month: string): UseQueryResult<CostReport> {
  const api = useApi();
  return useQuery({
    queryKey: [ROOT_KEY, 'report', month],
    queryFn: () => api.get('/costs', { query: { month } }),
    enabled: usePermission('manage_costs'),
    meta: { isPersisted: true, isLive: true },
  });
}

export function useStatement(
  departmentId: string,
  month: string,
): UseQueryResult<DepartmentStatement> {
  const api = useApi();
  const request = { path: { department_id: departmentId }, query: { month } };
  return useQuery({
    queryKey: [ROOT_KEY, 'statement', departmentId, month],
    queryFn: () => api.get('/costs/statements/{department_id}', request),
    meta: { isPersisted: true, isLive: true },
  });
}

export function useStatementDispatches({
  departmentId,
  month,
  filter,
}: RouteParams['StatementDispatches']): PagedQuery<StatementDispatch> {
  const api = useApi();
  return usePagedQuery(
    [ROOT_KEY, 'dispatches', departmentId, month, filter],
    (cursor) =>
      api.get('/costs/statements/{department_id}/dispatches', {
        path: { department_id: departmentId },
        query: { month, cursor, ...filter },
      }),
    { isLive: true },
  );
}

export function useCostEntries(month: string): PagedQuery<CostEntryRead> {
  const api = useApi();
  return usePagedQuery(
    [ROOT_KEY, 'entries', month],
    (cursor) => api.get('/cost-entries', { query: { month, cursor } }),
    { isPersisted: true },
  );
}

/** As many entries of the month before `month` as one request can copy. */
export function useCopySources(month: string): UseQueryResult<CostEntryRead[]> {
  const api = useApi();
  const query = { month, limit: MAX_PAGE_SIZE };
  return useQuery({
    queryKey: [ROOT_KEY, 'copySources', month],
    queryFn: async () => (await api.get('/cost-entries/copy-sources', { query })).items,
    // The review form starts from this list, so it must never start from an old one.
    gcTime: 0,
  });
}

export function useServiceRates(): UseQueryResult<TemplateRates[]> {
  const api = useApi();
  return useQuery({
    queryKey: [ROOT_KEY, 'rates'],
    queryFn: () => fetchAllItems((query) => api.get('/service-rates', { query })),
    meta: { isPersisted: true },
  });
}

export function useRateChanges(templateId: string): PagedQuery<RateChangeRead> {
  const api = useApi();
  return usePagedQuery([ROOT_KEY, 'rateChanges', templateId], (cursor) =>
    api.get('/service-rates/{template_id}/changes', {
      path: { template_id: templateId },
      query: { cursor },
    }),
  );
}

/** A failed save reloads the figures too: it may have been stored, or met another admin's change. */
export function useCostMutation<Input = void>(
  call: (input: Input, api: ApiClient) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useServerMutation((input: Input, api) =>
    call(input, api).catch((error: unknown) => {
      void queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
      throw error;
    }),
  );
}
