import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type {
  DatedPackSummary,
  LoadContents,
  LoadDetail,
  PackTrace,
  PageTracedLoad,
  paths,
  TracedLoad,
  UseTrace,
} from '@/generated/api';
import type { ApiClient } from '@/lib/api/client';
import type { Page } from '@/lib/api/pagination';
import { usePermission } from '@/security/useSession';

import { useApi } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';

type QueryOf<Path extends keyof paths> = Omit<
  NonNullable<NonNullable<paths[Path]['get']>['parameters']['query']>,
  'cursor'
>;
export type LoadFilters = QueryOf<'/loads'>;
export type PackFilters = QueryOf<'/packs'>;
export type PatientFilters = QueryOf<'/trace/patient'>;

export interface PatientUse extends UseTrace {
  /** Every pack of each of this pack's loads. */
  loadContents: LoadContents[];
}

const MASKED_TRACE_KEY = 'maskedPackTrace';
const MAX_RECENT_TRACES = 5;

/**
 * The device stores only the trace that the server has masked. A user who may see patients reads
 * the full trace as well, which leaves memory with the screen.
 */
export function usePackTrace(barcode: string): UseQueryResult<PackTrace> {
  const api = useApi();
  const readTrace = (masked: boolean) =>
    api.get('/trace/pack/{barcode}', { path: { barcode }, query: { masked } });
  const maskedQuery = useQuery({
    queryKey: [MASKED_TRACE_KEY, barcode],
    queryFn: () => readTrace(true),
    meta: { isPersisted: true, isLive: true },
  });
  const fullQuery = useQuery({
    queryKey: ['fullPackTrace', barcode],
    queryFn: () => readTrace(false),
    enabled: usePermission('trace_patient'),
    gcTime: 0,
    meta: { isLive: true },
  });
  return fullQuery.data ? fullQuery : maskedQuery;
}

/** The stored traces, newest first, as they are when the screen comes into view. */
export function useRecentTraces(): PackTrace[] {
  useIsFocused();
  return useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: [MASKED_TRACE_KEY] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as PackTrace | undefined) ?? [])
    .slice(0, MAX_RECENT_TRACES);
}

export function useLoadDetail(loadId: string): UseQueryResult<LoadDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['loadDetail', loadId],
    queryFn: () => api.get('/loads/{load_id}', { path: { load_id: loadId } }),
    meta: { isPersisted: true, isLive: true },
  });
}

export function useLatestLoads(limit: number): UseQueryResult<PageTracedLoad> {
  const api = useApi();
  return useQuery({
    queryKey: ['latestLoads', limit],
    queryFn: () => api.get('/loads', { query: { limit } }),
    meta: { isPersisted: true, isLive: true },
  });
}

export function useLoadHistory(filters: LoadFilters): PagedQuery<TracedLoad> {
  const api = useApi();
  return usePagedQuery(['loadHistory', filters], (cursor) =>
    api.get('/loads', { query: { ...filters, cursor } }),
  );
}

export function usePackHistory(filters: PackFilters): PagedQuery<DatedPackSummary> {
  const api = useApi();
  return usePagedQuery(['packHistory', filters], (cursor) =>
    api.get('/packs', { query: { ...filters, cursor } }),
  );
}

export async function readPatientUses(
  api: ApiClient,
  query: PatientFilters & { cursor?: string },
): Promise<Page<PatientUse>> {
  const { items, loads, nextCursor } = await api.get('/trace/patient', { query });
  const listContents = ({ trace }: UseTrace) =>
    loads.filter(({ id }) => trace.loads.some((load) => load.id === id));
  return {
    items: items.map((item) => ({ ...item, loadContents: listContents(item) })),
    nextCursor,
  };
}

/** Each request is audited, so this query is not renewed on every change. It is never stored. */
export function usePatientUses(filters: PatientFilters): PagedQuery<PatientUse> {
  const api = useApi();
  return usePagedQuery(['patientUses', filters], (cursor) =>
    readPatientUses(api, { ...filters, cursor }),
  );
}
