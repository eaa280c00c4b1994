import { runBackgroundSync } from './backgroundSync';
import { getSessionManager } from './sessionManager';
import {
  buildAttachment,
  buildDispatch,
  FakeDevice,
  startDeviceWithPacks,
} from '../../test/fakeServer/FakeDevice';

/** Runs the task in a new process, as the OS does after the app was closed. */
async function runTask(device) {
  const manager = getSessionManager(device.services);
  await manager.restoreSession();
  if (manager.session) manager.session.engine.api.http.defaults.adapter = device.connection.adapter;
  await runBackgroundSync(device.services);
}

test('the background task sends the queue and its files', async () => {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  await device.recorder.recordEvents([buildDispatch(barcode)], [buildAttachment('signature')]);

  await runTask(device);

  expect([server.appliedEvents.length, server.mediaIds.size]).toEqual([1, 1]);
});

test('each run of the background task marks expired packs and stores the result', async () => {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  await runTask(device);
  server.updatePack(barcode, { expiresAt: '2020-01-01T00:00:00Z' });

  await runTask(device);

  await device.launchApp();
  expect(device.getPack(barcode).status).toBe('expired');
});

test('the background task does nothing while nobody is signed in', async () => {
  const device = await new FakeDevice().start();
  await device.manager.signOut();
  const requestCount = device.connection.requests.length;

  await runTask(device);

  expect(device.connection.requests).toHaveLength(requestCount);
});
