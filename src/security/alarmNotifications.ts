import { millisecondsInDay } from 'date-fns/constants';

import type { DeviceServices } from '@/device/types';
import { describeAlarm, hasSameCause, sortAlarms } from '@/domain/alarms';
import { Formatter } from '@/domain/formatter';
import { ScopedStorage } from '@/lib/sync/scopedStorage';
import { getLanguage, i18n } from '@/locales/i18n';

import type { Session } from './sessionManager';

type NotifyingDevice = Pick<DeviceServices, 'storage' | 'notifications'>;

/** Far longer than an alarm stays open. */
const RECORD_RETENTION_MS = 90 * millisecondsInDay;

let previousRun: Promise<unknown> = Promise.resolve();

/** Notifies once per alarm on this device. Calls run in turn, so two never pick the same alarm. */
export function notifyNewAlarms(session: Session, device: NotifyingDevice): Promise<void> {
  const run = previousRun.then(() => showNotifications(session, device));
  previousRun = run.catch(() => undefined);
  return run;
}

async function showNotifications(
  { engine, user }: Session,
  device: NotifyingDevice,
): Promise<void> {
  const openAlarms = engine.workingSet.getCollection('alarms');
  const alarms = sortAlarms(openAlarms.values()).filter(({ level }) => level === 'alarm');
  if (alarms.length === 0) return;
  const storage = new ScopedStorage(device.storage, `${engine.scope}|notifiedAlarms|`);
  const notifiedTimes = await storage.readAll();
  const newAlarms = alarms.filter(({ id }) => !notifiedTimes.has(id));
  const formatter = new Formatter(getLanguage(), user.center.timeZone, user.center.currency);
  const now = engine.clock.getCurrentTime();

  for (const alarm of newAlarms) {
    // A device that was off overnight announces each cause once, not each of its repeats.
    if (newAlarms.find((other) => hasSameCause(other, alarm)) === alarm) {
      await device.notifications.showNotification({
        id: alarm.id,
        title: i18n.t('environment.alarm.notificationTitle', { room: alarm.roomName }),
        body: describeAlarm(alarm, formatter, now),
        channelName: i18n.t('environment.alarm.channel'),
      });
    }
    await storage.writeValues([[alarm.id, now]]);
  }

  await storage.removeValues(
    [...notifiedTimes]
      .filter(([id, time]) => !openAlarms.has(id) && now - Number(time) > RECORD_RETENTION_MS)
      .map(([id]) => id),
  );
}
