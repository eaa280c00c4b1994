import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { UserRead } from '@/generated/api';
import { fetchAllItems } from '@/lib/api/pagination';

import { useApi } from './mutations';

/** The center's users with their email addresses, which the working set does not hold. */
export function useUsers(): UseQueryResult<UserRead[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['users'],
    queryFn: () => fetchAllItems((query) => api.get('/users', { query })),
    meta: { isLive: true, isPersisted: true },
  });
}
