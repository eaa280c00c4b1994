import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GatewayRead, RoomRead, RoomSeries } from '@/generated/api';

import { useApi } from './mutations';

/** A reading within its limits sends no socket message, so these screens poll. */
const REFETCH_INTERVAL_MS = 30_000;

export function useRooms(): UseQueryResult<RoomRead[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['rooms'],
    queryFn: () => api.get('/rooms'),
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true, isLive: true },
  });
}

export function useRoomSeries(roomId: string): UseQueryResult<RoomSeries> {
  const api = useApi();
  return useQuery({
    queryKey: ['rooms', roomId, 'series'],
    queryFn: () => api.get('/rooms/{room_id}/series', { path: { room_id: roomId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useGateways(): UseQueryResult<GatewayRead[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['gateways'],
    queryFn: () => api.get('/gateways'),
    meta: { isPersisted: true, isLive: true },
  });
}
