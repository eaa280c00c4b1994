import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { sortAlarms } from '@/domain/alarms';
import type { AlarmRead } from '@/generated/api';

import { useApi } from './mutations';
import { type PagedQuery, usePagedQuery } from './pagedQuery';
import { useCollection } from './workingSet';

/** Alarms before warnings, and the newest first. */
export function useOpenAlarms(): AlarmRead[] {
  const alarms = useCollection('alarms');
  return useMemo(() => sortAlarms(alarms.values()), [alarms]);
}

export function useAlarmHistory(): PagedQuery<AlarmRead> {
  const api = useApi();
  return usePagedQuery(
    ['alarms', 'history'],
    (cursor) => api.get('/alarms/history', { query: { cursor } }),
    { isPersisted: true, isLive: true },
  );
}

/** Fetches an alarm once it has left the working set. */
export function useClosedAlarm(alarmId: string): UseQueryResult<AlarmRead> {
  const api = useApi();
  return useQuery({
    queryKey: ['alarms', alarmId],
    queryFn: () => api.get('/alarms/{alarm_id}', { path: { alarm_id: alarmId } }),
    enabled: !useCollection('alarms').has(alarmId),
  });
}
