import { useAlarmNotifications } from '@/state/notifications';

/** Renders nothing, so that a change of the alarms does not render the navigator again. */
export function AlarmNotifier({ onOpen }: { onOpen(alarmId: string): void }): null {
  useAlarmNotifications(onOpen);
  return null;
}
