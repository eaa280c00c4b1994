import type { AuditEntryRead, paths } from '@/generated/api';

import { useApi } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';

export type AuditQuery = NonNullable<paths['/audit-entries']['get']['parameters']['query']>;

export function useAuditEntries(filters: AuditQuery): PagedQuery<AuditEntryRead> {
  const api = useApi();
  return usePagedQuery(
    ['auditEntries', filters],
    (cursor) => api.get('/audit-entries', { query: { ...filters, cursor } }),
    { isLive: true },
  );
}
