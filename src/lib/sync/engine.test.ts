import { serializeValue } from './scopedStorage';
import {
  buildDispatch,
  buildUse,
  FakeDevice,
  startDeviceWithPacks,
} from '../../../test/fakeServer/FakeDevice';
import { FakeServer } from '../../../test/fakeServer/FakeServer';

function countPacks(device) {
  return device.engine.packs.getState().byBarcode.size;
}

/** The server takes the queue, and the network drops before /sync delivers its effect. */
async function sendWithoutPulling(device) {
  device.connection.getFault = ({ url }) => (url.startsWith('/sync') ? 'lostRequest' : null);
  await expect(device.engine.syncNow()).rejects.toThrow();
  device.connection.setOnline(true);
}

describe('a launch with no network', () => {
  test('shows the stored packs and refuses to save', async () => {
    const { device, barcode } = await startDeviceWithPacks('sterile');

    await device.launchApp();

    expect(device.getPack(barcode).status).toBe('sterile');
    await expect(device.recorder.recordEvents([buildDispatch(barcode)])).rejects.toMatchObject({
      code: 'read_only',
    });
  });

  test('keeps queuing after its first sync, when the network drops again', async () => {
    const { device, barcode } = await startDeviceWithPacks('sterile');
    await device.launchApp();
    await device.engine.syncNow();
    device.connection.setOnline(false);
    await expect(device.engine.syncNow()).rejects.toThrow();

    await device.recorder.recordEvents([buildDispatch(barcode)]);

    expect(device.listEntries('pending')).toHaveLength(1);
  });
});

describe('the pending view', () => {
  test('shows a saved event before it is sent', async () => {
    const { device, barcode } = await startDeviceWithPacks('sterile');

    await device.recorder.recordEvents([buildDispatch(barcode)]);

    expect(device.getPack(barcode).status).toBe('dispatched');
  });

  test('keeps an applied event until its effect has been delivered', async () => {
    const { device, barcode } = await startDeviceWithPacks('sterile');
    await device.recorder.recordEvents([buildDispatch(barcode)]);

    await sendWithoutPulling(device);

    expect(device.getPack(barcode).status).toBe('dispatched');
  });

  test('drops a refused event', async () => {
    const { server, device, barcode } = await startDeviceWithPacks('sterile');
    await device.recorder.recordEvents([buildDispatch(barcode)]);
    server.updatePack(barcode, { status: 'recalled' });

    await device.engine.syncNow();

    expect(device.getPack(barcode).status).toBe('recalled');
  });

  test('marks a sterile pack whose use waits to be sent', async () => {
    const { device, barcode } = await startDeviceWithPacks('sterile');

    await device.recorder.recordEvents([buildUse(barcode)]);

    expect(device.getPack(barcode)).toMatchObject({
      status: 'sterile',
      useReportedAt: expect.any(String),
    });
  });
});

describe('the working set', () => {
  test('resumes an interrupted first sync after a restart', async () => {
    const device = new FakeDevice(Object.assign(new FakeServer(), { syncPageSize: 20 }));
    device.server.addPacks('sterile', 38);
    await device.launchApp();
    await device.signIn('admin');
    const { position } = device.engine.workingSet;
    device.connection.getFault = () =>
      device.engine.workingSet.position === position ? null : 'lostRequest';
    await expect(device.engine.syncNow()).rejects.toThrow();

    await device.launchApp();
    expect(device.engine.workingSet.position).toMatchObject({ receivedCount: 20, totalCount: 50 });
    await device.engine.syncNow();

    expect(device.connection.requests.filter(({ url }) => url.startsWith('/sync'))).toHaveLength(2);
    expect(countPacks(device)).toBe(38);
  });

  test('forgets a pack that has left it, also after a restart', async () => {
    const { server, device } = await startDeviceWithPacks('used');
    server.tables.putRecord('packs', server.tables.listRecords('packs')[0], false);

    await device.engine.syncNow();
    await device.launchApp();

    expect(countPacks(device)).toBe(0);
  });

  test.each(['{"formatVersion":0}', serializeValue([null])])(
    'is fetched again when a part reads %s',
    async (text) => {
      const { device } = await startDeviceWithPacks('sterile', 3);
      const { values } = device.services.storage;
      values.set(
        [...values.keys()].find((key) => key.includes('|packs:')),
        text,
      );

      await device.launchApp();
      await device.engine.syncNow();

      expect(countPacks(device)).toBe(3);
    },
  );

  test('has overdue packs marked by the server at launch', async () => {
    const { server, device, barcode } = await startDeviceWithPacks('sterile');
    server.updatePack(barcode, { expiresAt: '2020-01-01T00:00:00Z' });

    await device.launchApp();
    await device.engine.syncNow();

    expect(device.getPack(barcode).status).toBe('expired');
  });
});

describe('a restore of the server', () => {
  test('replaces the working set and keeps the queue', async () => {
    const { server, device, barcode } = await startDeviceWithPacks('sterile');
    const restoreBackup = server.createBackup();
    server.addPacks('sterile', 2);
    await device.engine.syncNow();
    await device.recorder.recordEvents([buildDispatch(barcode)]);

    restoreBackup();
    await device.engine.syncNow();

    expect([countPacks(device), server.appliedEvents.length]).toEqual([1, 1]);
    expect(device.engine.queue.entries).toEqual([]);
  });

  test('makes the device send again what the backup lacks', async () => {
    const { server, device, barcode } = await startDeviceWithPacks('sterile');
    const restoreBackup = server.createBackup();
    await device.recorder.recordEvents([buildDispatch(barcode)]);
    await sendWithoutPulling(device);

    restoreBackup();
    await device.engine.syncNow();
    await device.engine.syncNow();

    expect([server.appliedEvents.length, device.engine.queue.entries]).toEqual([1, []]);
  });

  test('shows a sent use report for review, since its patient reference is gone', async () => {
    const { server, device, barcode } = await startDeviceWithPacks('dispatched');
    const restoreBackup = server.createBackup();
    await device.recorder.recordEvents([buildUse(barcode)]);
    await sendWithoutPulling(device);

    restoreBackup();
    await device.engine.syncNow();

    expect(device.listEntries('refused')).toMatchObject([{ outcome: { code: 'server_restored' } }]);
  });

  test('gives the device a new number for its barcodes', async () => {
    const device = await new FakeDevice().start();
    const [earlierBarcode] = await device.engine.barcodes.allocateBarcodes(1);

    device.server.createBackup()();
    await device.engine.syncNow();

    const [laterBarcode] = await device.engine.barcodes.allocateBarcodes(1);
    expect(laterBarcode.slice(0, 5)).not.toBe(earlierBarcode.slice(0, 5));
  });
});
