import type { UseMutationResult } from '@tanstack/react-query';

import type { ResolutionInput, ReviewItem } from '@/generated/api';

import { useApi, useServerMutation } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';

/** The whole center's refused events. Their notes may name a patient, so they are not persisted. */
export function useRefusedEvents(
  status: 'open' | 'resolved',
  isEnabled: boolean,
): PagedQuery<ReviewItem> {
  const api = useApi();
  return usePagedQuery(
    ['refusedEvents', status],
    (cursor) => api.get('/refused-events', { query: { status, cursor } }),
    { isLive: true },
    isEnabled,
  );
}

export function useResolveRefusal(
  refusalId: string,
): UseMutationResult<ReviewItem, Error, ResolutionInput> {
  return useServerMutation((body: ResolutionInput, api) =>
    api.post('/refused-events/{refusal_id}/resolve', { path: { refusal_id: refusalId }, body }),
  );
}
