import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CenterSettings } from '@/generated/api';

import { useApi } from './mutations';

export function useCenterSettings(): UseQueryResult<CenterSettings> {
  const api = useApi();
  return useQuery({
    queryKey: ['centerSettings'],
    queryFn: () => api.get('/center'),
    meta: { isLive: true },
  });
}
