import type { InspectionDetail, MaintenanceTaskRead, TracedLoad } from '@/generated/api';

import { useApi } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';

const PAGE_SIZE = 5;
const META = { isPersisted: true, isLive: true };

function buildRequest(equipmentId: string, cursor: string | undefined) {
  return { path: { equipment_id: equipmentId }, query: { cursor, limit: PAGE_SIZE } };
}

export function useInspections(equipmentId: string): PagedQuery<InspectionDetail> {
  const api = useApi();
  return usePagedQuery(
    ['equipment', equipmentId, 'inspections'],
    (cursor) => api.get('/equipment/{equipment_id}/inspections', buildRequest(equipmentId, cursor)),
    META,
  );
}

export function useMaintenanceTasks(equipmentId: string): PagedQuery<MaintenanceTaskRead> {
  const api = useApi();
  return usePagedQuery(
    ['equipment', equipmentId, 'maintenanceTasks'],
    (cursor) =>
      api.get('/equipment/{equipment_id}/maintenance-tasks', buildRequest(equipmentId, cursor)),
    META,
  );
}

export function useMachineLoads(equipmentId: string): PagedQuery<TracedLoad> {
  const api = useApi();
  return usePagedQuery(
    ['equipment', equipmentId, 'loads'],
    (cursor) => api.get('/loads', { query: { equipmentId, cursor, limit: PAGE_SIZE } }),
    META,
  );
}
