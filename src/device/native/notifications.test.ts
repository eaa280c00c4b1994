import * as Notifications from 'expo-notifications';

import { enableForegroundNotifications, notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocked = jest.mocked(Notifications);
const TAP = { notification: { request: { identifier: 'alarm-1' } } } as never;

beforeEach(() => jest.resetAllMocks());

test('a notification is posted to a channel with the given name', async () => {
  await notifications.showNotification({
    id: '1',
    title: '包装间',
    body: '72%',
    channelName: '报警',
  });

  const [channelId, channel] = mocked.setNotificationChannelAsync.mock.lastCall!;
  expect(channel.name).toBe('报警');
  expect(mocked.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1',
    content: { title: '包装间', body: '72%', sound: true },
    trigger: { channelId },
  });
});

test('a notification shows as a banner in the foreground', async () => {
  enableForegroundNotifications();

  const handler = mocked.setNotificationHandler.mock.lastCall![0]!;
  expect(await handler.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

test('a tap reports the notification id', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  mocked.addNotificationResponseReceivedListener.mock.lastCall![0](TAP);

  expect(listener).toHaveBeenCalledWith('alarm-1');
});

test('the tap that launched the app is reported once', () => {
  const listener = jest.fn();
  mocked.getLastNotificationResponse.mockReturnValue(TAP);
  mocked.clearLastNotificationResponse.mockImplementation(() => {
    mocked.getLastNotificationResponse.mockReturnValue(null);
  });

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['alarm-1']]);
});
