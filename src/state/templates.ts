import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TemplateDetail } from '@/generated/api';

import { useApi } from './mutations';

/** A template with its rate, which the working set does not hold. */
export function useTemplateDetail(templateId: string): UseQueryResult<TemplateDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['templates', templateId],
    queryFn: () => api.get('/templates/{template_id}', { path: { template_id: templateId } }),
    meta: { isLive: true },
  });
}
