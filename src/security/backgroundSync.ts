import type { DeviceServices } from '@/device/types';
import { i18n } from '@/locales/i18n';

import { notifyNewAlarms } from './alarmNotifications';
import { getSessionManager } from './sessionManager';

/** Sends the queue, has the server mark expired packs and announces new alarms, with no screen. */
export async function runBackgroundSync(device: DeviceServices): Promise<void> {
  const manager = getSessionManager(device);
  await manager.restoreSession();
  const { session } = manager;
  if (!session) return;
  const { engine, user } = session;
  await engine.syncWithExpiry();
  await i18n.changeLanguage(user.language ?? user.center.language);
  // A notification that the OS refuses must not keep the uploads back.
  await notifyNewAlarms(session, device).catch(() => undefined);
  await engine.uploadNow();
}
