import { STORAGE_FORMAT_VERSION } from '@/config/storage';

import { createFakeServices } from '../../../test/fakes/services';
import {
  buildAttachment,
  buildCollection,
  buildDispatch,
  buildUse,
  FakeDevice,
  startDeviceWithPacks,
} from '../../../test/fakeServer/FakeDevice';
import { FakeServer } from '../../../test/fakeServer/FakeServer';
import { getUser } from '../../../test/fakeServer/fixtures';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

function findStorageKey(device, part) {
  return [...device.services.storage.values.keys()].find((key) => key.includes(part));
}

function readStoredText(device) {
  return [...device.services.storage.values.values()].join();
}

test('60 handovers with signatures survive a restart on storage limited to 2 MB a value', async () => {
  const services = createFakeServices({ maxValueBytes: ANDROID_MAX_VALUE_BYTES });
  const device = await new FakeDevice(new FakeServer(), services).start();
  for (const barcode of await device.engine.barcodes.allocateBarcodes(60)) {
    const signature = buildAttachment('signature');
    signature.file.sizeBytes = 100_000;
    await device.recorder.recordEvents([buildCollection(barcode)], [signature]);
  }

  await device.launchApp();
  await Promise.all([device.engine.syncNow(), device.engine.uploadNow()]);

  expect([device.server.appliedEvents.length, device.server.mediaIds.size]).toEqual([60, 60]);
  expect([device.engine.queue.entries.length, services.files.storedFiles.size]).toEqual([0, 0]);
});

test('a failed write is reported and never looks saved', async () => {
  const { device, barcode } = await startDeviceWithPacks('sterile');
  device.services.storage.maxValueBytes = 0;

  const save = device.recorder.recordEvents([buildDispatch(barcode)]);

  await expect(save).rejects.toMatchObject({ code: 'storage_failed' });
  expect([device.engine.queue.entries, device.getPack(barcode).status]).toEqual([[], 'sterile']);
});

test('a write that fails halfway leaves nothing to send after a restart', async () => {
  const { device, barcodes } = await startDeviceWithPacks('sterile', 2);
  const { storage } = device.services;
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async ([[key, value]]) => {
    storage.values.set(key, value);
    throw new Error('The disk is full');
  });
  await expect(device.recorder.recordEvents(barcodes.map(buildDispatch))).rejects.toThrow();

  await device.launchApp();

  expect(device.engine.queue.entries).toEqual([]);
});

test('an event is not queued when its signature cannot be stored', async () => {
  const { device, barcode } = await startDeviceWithPacks('sterile');
  device.services.files.storeFile.mockRejectedValue(new Error('The disk is full'));

  const save = device.recorder.recordEvents(
    [buildDispatch(barcode)],
    [buildAttachment('signature')],
  );

  await expect(save).rejects.toMatchObject({ code: 'storage_failed' });
  expect(device.engine.queue.entries).toEqual([]);
});

test('entries stay credited to their author when another user signs in and sends them', async () => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', 3, 'dispatch');
  await device.recorder.recordEvents(barcodes.map(buildDispatch));
  await device.manager.signOut();
  await device.launchApp();

  await device.signIn('nurse');
  await device.engine.syncNow();

  expect(server.appliedEvents.map((event) => event.userId)).toEqual(
    Array(3).fill(getUser('dispatch').id),
  );
});

test.each([
  [
    'of a later format version',
    (stored) => JSON.stringify({ ...stored, formatVersion: STORAGE_FORMAT_VERSION + 1 }),
  ],
  ['cut short', (stored) => JSON.stringify(stored).slice(0, 40)],
  ['of another shape', (stored) => JSON.stringify({ ...stored, value: { kind: 'event' } })],
])('an entry that is %s is counted and kept, and the rest are sent', async (_, corruptValue) => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', 2);
  await device.recorder.recordEvents(barcodes.map(buildDispatch));
  const { values } = device.services.storage;
  const key = findStorageKey(device, '|queue|');
  values.set(key, corruptValue(JSON.parse(values.get(key))));

  await device.launchApp();
  await device.engine.syncNow();

  expect(device.engine.queue.store.getState().unreadableCount).toBe(1);
  expect([values.has(key), server.appliedEvents.length]).toEqual([true, 1]);
});

test.each(['dispatched', 'recalled'])(
  'the use of a %s pack leaves no patient reference once sent',
  async (status) => {
    const { device, barcode } = await startDeviceWithPacks(status);
    await device.recorder.recordEvents([buildUse(barcode)]);
    expect(readStoredText(device)).toContain('P-1001');

    await device.engine.syncNow();

    expect(readStoredText(device)).not.toContain('P-1001');
  },
);
