import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { formatLoadName } from '@/domain/loadText';
import type { EquipmentRead, LoadKind, LoadRead, MachineTestRead, PackRead } from '@/generated/api';

import { useApi } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';
import { useActiveRecords, useCollection, usePacks } from './workingSet';

export const MACHINE_KINDS = { wash: 'washer', sterilize: 'sterilizer' } as const;

const RECENT_TEST_COUNT = 6;
const RECENT_LOAD_COUNT = 100;

export function useMachines(kind: LoadKind): EquipmentRead[] {
  return useActiveRecords('equipment').filter((machine) => machine.kind === MACHINE_KINDS[kind]);
}

/** The loads that have no result yet, oldest first. */
export function useOpenLoads(kind: LoadKind): LoadRead[] {
  const loads = useCollection('loads');
  return useMemo(
    () =>
      [...loads.values()]
        .filter((load) => load.kind === kind)
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt)),
    [loads, kind],
  );
}

export function useLoadedPacks(load: LoadRead): PackRead[] {
  const { byBarcode } = usePacks();
  return useMemo(
    () => [...byBarcode.values()].filter((pack) => pack.currentLoadId === load.id),
    [byBarcode, load.id],
  );
}

export function useLoadName(): (
  load: Pick<LoadRead, 'equipmentId' | 'cycleNo' | 'program'>,
) => string {
  const equipment = useCollection('equipment');
  return (load) =>
    formatLoadName({ ...load, equipmentName: equipment.get(load.equipmentId ?? '')?.name ?? null });
}

export function useMachineTests(equipmentId: string): PagedQuery<MachineTestRead> {
  const api = useApi();
  return usePagedQuery(
    ['machineTests', equipmentId],
    (cursor) =>
      api.get('/equipment/{equipment_id}/tests', {
        path: { equipment_id: equipmentId },
        query: { cursor, limit: RECENT_TEST_COUNT },
      }),
    { isPersisted: true, isLive: true },
  );
}

export function useRecentLoads(equipmentId: string): UseQueryResult<LoadRead[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['recentLoads', equipmentId],
    queryFn: async () =>
      (await api.get('/loads', { query: { equipmentId, limit: RECENT_LOAD_COUNT } })).items,
  });
}
