import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { UserRead } from '@/generated/api';
import type { ApiClient } from '@/lib/api/client';

import { useApi } from './mutations';

const PAGE_SIZE = 200;

async function fetchAllUsers(api: ApiClient): Promise<UserRead[]> {
  const users: UserRead[] = [];
  let cursor: string | null | undefined;
  do {
    const page = await api.get('/users', { query: { cursor, limit: PAGE_SIZE } });
    users.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return users;
}

/** The center's users with their email addresses, which the working set does not hold. */
export function useUsers(): UseQueryResult<UserRead[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['users'],
    queryFn: () => fetchAllUsers(api),
    meta: { isLive: true, isPersisted: true },
  });
}
