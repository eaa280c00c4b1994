import { notifyNewAlarms } from './alarmNotifications';
import { createFakeServices } from '../../test/fakes/services';

function buildAlarm(values = {}) {
  return {
    id: 'alarm-1',
    level: 'alarm',
    roomId: 'room-1',
    roomName: 'Sterile store',
    metric: 'rh_pct',
    value: 72,
    limits: { warnHigh: 55, alarmHigh: 60 },
    raisedAt: '2027-01-11T01:42:00Z',
    observedAt: '2027-01-11T01:42:00Z',
    ...values,
  };
}

function buildSession(...alarms) {
  return {
    user: { center: { timeZone: 'Asia/Shanghai', currency: 'CNY' } },
    engine: {
      scope: 'center',
      clock: { getCurrentTime: () => Date.parse('2027-01-11T03:00:00Z') },
      workingSet: { getCollection: () => new Map(alarms.map((alarm) => [alarm.id, alarm])) },
    },
  };
}

function listNotifications(device) {
  return device.notifications.showNotification.mock.calls.map(([notification]) => notification);
}

test('a notification names the room, the value and the limit', async () => {
  const device = createFakeServices();

  await notifyNewAlarms(buildSession(buildAlarm()), device);

  expect(listNotifications(device)[0].body).toMatch(
    /^Sterile store humidity was 72\s% at 09:42, above the 60\s% limit\.$/,
  );
});

test('concurrent calls notify once', async () => {
  const device = createFakeServices();
  const session = buildSession(buildAlarm());

  await Promise.all([notifyNewAlarms(session, device), notifyNewAlarms(session, device)]);

  expect(listNotifications(device)).toHaveLength(1);
});

test('a warning notifies only when it escalates', async () => {
  const device = createFakeServices();
  await notifyNewAlarms(buildSession(buildAlarm({ level: 'warning', value: 57 })), device);

  await notifyNewAlarms(buildSession(buildAlarm()), device);

  expect(listNotifications(device)).toMatchObject([{ body: expect.stringContaining('72') }]);
});

test('a backlog of one cause notifies its newest alarm only', async () => {
  const device = createFakeServices();
  const session = buildSession(
    buildAlarm(),
    buildAlarm({ id: 'alarm-2', raisedAt: '2027-01-11T02:13:00Z' }),
  );

  await notifyNewAlarms(session, device);
  await notifyNewAlarms(session, device);

  expect(listNotifications(device)).toMatchObject([{ id: 'alarm-2' }]);
});

test('a notification that failed is shown by the next call', async () => {
  const device = createFakeServices();
  const session = buildSession(buildAlarm());
  device.notifications.showNotification.mockRejectedValueOnce(new Error('Service unavailable'));
  await expect(notifyNewAlarms(session, device)).rejects.toThrow();

  await notifyNewAlarms(session, device);

  expect(listNotifications(device)).toHaveLength(2);
});
