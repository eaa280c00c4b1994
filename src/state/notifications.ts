import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { notifyNewAlarms } from '@/security/alarmNotifications';
import { useSession } from '@/security/useSession';

import { useCollection } from './workingSet';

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
