import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { sortAlarms } from '@/domain/alarms';
import type { AlarmRead } from '@/generated/api';
import { notifyNewAlarms } from '@/security/alarmNotifications';
import { useSession } from '@/security/useSession';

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

/** Asks for the permission. `data` says whether it is granted. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  const { permissions } = useDevice();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.requestPermission('notifications'),
    // Renewing it after every save would repeat the system's prompt.
    staleTime: 'static',
  });
}

/** Shows a notification for each new alarm, and calls `onTap` with the alarm's id. */
export function useAlarmNotifications(onTap: (alarmId: string) => void): void {
  const device = useDevice();
  const session = useSession();
  const alarms = useCollection('alarms');
  const isAnswered = !useNotificationPermission().isPending;
  const handleTap = useEffectEvent(onTap);
  useEffect(() => device.notifications.subscribeToTaps((alarmId) => handleTap(alarmId)), [device]);
  useEffect(() => {
    // After a failure the alarm is still on Home, and the next change tries again.
    if (isAnswered) notifyNewAlarms(session, device).catch(() => undefined);
  }, [alarms, isAnswered, session, device]);
}
