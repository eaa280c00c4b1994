import * as Notifications from 'expo-notifications';

import type { NotificationService } from '../types';

const CHANNEL_ID = 'alarms';

/** Without a handler, a notification is dropped while the app is in the foreground. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notifications: NotificationService = {
  async showNotification({ id, title, body, channelName }) {
    // Repeating the call renames the channel after a change of language. iOS ignores it.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToTaps(listener) {
    const reportTap = (response: Notifications.NotificationResponse) => {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
