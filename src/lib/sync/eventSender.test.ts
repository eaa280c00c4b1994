import { BATCH_SIZE } from './eventSender';
import {
  buildCollection,
  buildDispatch,
  buildUse,
  FakeDevice,
  startDeviceWithPacks,
} from '../../../test/fakeServer/FakeDevice';
import { buildErrorResponse, FakeServer } from '../../../test/fakeServer/FakeServer';

function listAppliedBarcodes(server) {
  return server.appliedEvents.map((event) => event.barcode);
}

function failEvents(device, isAtFault, fault) {
  device.connection.getFault = ({ body }) => (body?.events?.some(isAtFault) ? fault : null);
}

test('events go out in order and in batches', async () => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', BATCH_SIZE + 1);
  await device.recorder.recordEvents(barcodes.map(buildDispatch));

  await device.engine.syncNow();

  const batches = device.connection.requests.filter(({ url }) => url === '/events');
  expect(batches.map(({ body }) => body.events.length)).toEqual([BATCH_SIZE, 1]);
  expect(listAppliedBarcodes(server)).toEqual(barcodes);
});

test('a batch has a timeout of 15 seconds', async () => {
  const { device, barcode } = await startDeviceWithPacks('sterile');
  await device.recorder.recordEvents([buildDispatch(barcode)]);

  await device.engine.syncNow();

  expect(device.connection.requests.find(({ url }) => url === '/events').timeoutMs).toBe(15_000);
});

test('a conflict goes to Needs review and the rest of its batch is applied', async () => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', 3);
  await device.recorder.recordEvents(barcodes.map(buildDispatch));
  server.updatePack(barcodes[1], { status: 'recalled' });

  await device.engine.syncNow();

  expect(listAppliedBarcodes(server)).toEqual([barcodes[0], barcodes[2]]);
  expect(device.engine.queue.entries).toMatchObject([
    { event: { barcode: barcodes[1] }, outcome: { state: 'refused', packStatus: 'recalled' } },
  ]);
});

test('a 409 whose response is lost still ends in Needs review', async () => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', 2);
  await device.recorder.recordEvents(barcodes.map(buildDispatch));
  server.updatePack(barcodes[0], { status: 'recalled' });
  device.connection.getFault = () => 'lostResponse';
  await expect(device.engine.syncNow()).rejects.toThrow();

  device.connection.setOnline(true);
  await device.engine.syncNow();

  expect(device.listEntries('refused')).toMatchObject([{ event: { barcode: barcodes[0] } }]);
  expect(listAppliedBarcodes(server)).toEqual([barcodes[1]]);
});

test('of two offline devices that collect one label, the second gets Needs review', async () => {
  const server = new FakeServer();
  const [label] = server.addPacks('used', 1);
  const devices = [await new FakeDevice(server).start(), await new FakeDevice(server).start()];
  for (const device of devices) {
    const [barcode] = await device.engine.barcodes.allocateBarcodes(1);
    await device.recorder.recordEvents([buildCollection(barcode, label)]);
  }

  for (const device of devices) await device.engine.syncNow();

  expect(devices.map((device) => device.listEntries('refused').length)).toEqual([0, 1]);
  expect([...devices[1].engine.packs.getState().byBarcode.keys()]).toEqual(
    listAppliedBarcodes(server),
  );
});

test('a refusal leaves the device once it is resolved on the server', async () => {
  const { server, device, barcode } = await startDeviceWithPacks('recalled');
  await device.recorder.recordEvents([buildDispatch(barcode)]);
  await device.engine.syncNow();

  server.tables.putRecord('refusedEvents', server.tables.listRecords('refusedEvents')[0], false);
  await device.engine.syncNow();

  expect(device.engine.queue.entries).toEqual([]);
});

test('an event that makes the whole request a 4xx is shown, and blocks no other', async () => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', 5);
  await device.recorder.recordEvents(barcodes.map(buildDispatch));
  failEvents(
    device,
    ({ barcode }) => barcode === barcodes[0],
    buildErrorResponse(413, 'body_too_large'),
  );

  await device.engine.syncNow();

  expect(listAppliedBarcodes(server)).toEqual(barcodes.slice(1));
  expect(device.listEntries('refused')).toMatchObject([{ outcome: { code: 'body_too_large' } }]);
});

test('an event refused with a 4xx can be sent again', async () => {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  await device.recorder.recordEvents([buildDispatch(barcode)]);
  failEvents(device, () => true, buildErrorResponse(400, 'invalid_input'));
  await device.engine.syncNow();
  device.connection.setOnline(true);

  await device.engine.retryEntry(device.listEntries('refused')[0]);
  await device.engine.syncNow();

  expect(listAppliedBarcodes(server)).toEqual([barcode]);
});

test('an event that causes a 500 holds back only the later events of its own pack', async () => {
  const { server, device, barcodes } = await startDeviceWithPacks('sterile', 2);
  await device.recorder.recordEvents([...barcodes.map(buildDispatch), ...barcodes.map(buildUse)]);
  failEvents(
    device,
    ({ type, barcode }) => type === 'dispatched' && barcode === barcodes[0],
    buildErrorResponse(500, 'server_error'),
  );

  await device.engine.syncNow();

  expect(listAppliedBarcodes(server)).toEqual([barcodes[1], barcodes[1]]);
  expect(device.listEntries('pending').map(({ event }) => event.type)).toEqual([
    'dispatched',
    'used',
  ]);
  expect(device.engine.status.getState().sendErrorCode).toBe('server_error');
});

test.each([
  ['a proxy that answers 404', { status: 404, body: 'Not found' }],
  ['a Wi-Fi portal that answers 200', { status: 200, body: '<html>Log in</html>' }],
  ['a server that answers 503', buildErrorResponse(503, 'server_busy')],
  ['a server that answers 429', buildErrorResponse(429, 'too_many_attempts')],
])('%s leaves every event pending', async (_, response) => {
  const { device, barcodes } = await startDeviceWithPacks('sterile', 3);
  await device.recorder.recordEvents(barcodes.map(buildDispatch));
  device.connection.getFault = () => response;

  await expect(device.engine.syncNow()).rejects.toThrow();

  expect(device.listEntries('pending')).toHaveLength(3);
});

test('a 401 ends the session and keeps the queue for the next sign-in', async () => {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  await device.recorder.recordEvents([buildDispatch(barcode)]);
  server.endAllSessions();
  await expect(device.engine.syncNow()).rejects.toMatchObject({ status: 401 });
  expect(device.manager.store.getState()).toMatchObject({ session: null, hasExpired: true });

  await device.signIn('admin');
  await device.engine.syncNow();

  expect(listAppliedBarcodes(server)).toEqual([barcode]);
});
