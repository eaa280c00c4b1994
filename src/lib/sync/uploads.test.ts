import { randomUUID } from 'node:crypto';

import {
  buildAttachment,
  buildDispatch,
  FakeDevice,
  startDeviceWithPacks,
} from '../../../test/fakeServer/FakeDevice';
import { buildErrorResponse } from '../../../test/fakeServer/FakeServer';

const OWNER = { ownerType: 'issue', ownerId: randomUUID() };
const ISSUE = { type: 'complaint', description: 'A stain on the wrap' };

async function startDeviceWithMedia(...kinds) {
  const device = await new FakeDevice().start();
  const attachments = kinds.map(buildAttachment);
  await device.recorder.recordMedia(OWNER, attachments);
  return { device, ids: attachments.map(({ id }) => id) };
}

function failUpload(device, id, fault) {
  device.connection.getFault = ({ url, body }) =>
    url === '/media' && body.get('id') === id ? fault : null;
}

test('an upload that never ends does not hold up events', async () => {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  await device.recorder.recordMedia(OWNER, [buildAttachment('video')]);
  device.connection.getFault = ({ url }) => (url === '/media' ? new Promise(() => {}) : null);
  void device.engine.uploadNow();

  await device.recorder.recordEvents([buildDispatch(barcode)]);
  await device.engine.syncNow();

  expect(server.appliedEvents).toHaveLength(1);
});

test('a signature is uploaded before an older video', async () => {
  const { device, ids } = await startDeviceWithMedia('video', 'signature');

  await device.engine.uploadNow();

  expect([...device.server.mediaIds]).toEqual([ids[1], ids[0]]);
});

test('an upload whose response is lost is repeated under the same id', async () => {
  const { device, ids } = await startDeviceWithMedia('photo');
  failUpload(device, ids[0], 'lostResponse');
  await expect(device.engine.uploadNow()).rejects.toThrow();

  device.connection.setOnline(true);
  await device.engine.uploadNow();

  expect([[...device.server.mediaIds], device.engine.queue.entries]).toEqual([ids, []]);
});

test.each([
  [422, 'refused'],
  [500, 'pending'],
])('a file that gets a %i is %s and blocks no other', async (status, state) => {
  const { device, ids } = await startDeviceWithMedia('photo', 'photo');
  failUpload(device, ids[0], buildErrorResponse(status, 'example_code'));

  await device.engine.uploadNow();

  expect([...device.server.mediaIds]).toEqual([ids[1]]);
  expect(device.engine.queue.entries).toMatchObject([{ id: ids[0], outcome: { state } }]);
});

test('a file that is gone from the device is shown for review', async () => {
  const { device } = await startDeviceWithMedia('photo');
  device.services.files.storedFiles.clear();

  await device.engine.uploadNow();

  expect(device.listEntries('refused')).toMatchObject([{ outcome: { code: 'file_missing' } }]);
});

test('discarding a refused upload deletes its file', async () => {
  const { device, ids } = await startDeviceWithMedia('video');
  failUpload(device, ids[0], buildErrorResponse(422, 'media_too_long'));
  await device.engine.uploadNow();

  await device.engine.discardEntry(device.listEntries('refused')[0]);

  expect([device.engine.queue.entries, device.services.files.storedFiles.size]).toEqual([[], 0]);
});

test('an issue report waits in the queue and is sent with the next sync', async () => {
  const device = await new FakeDevice().start();
  const issueId = await device.recorder.recordIssue(ISSUE);
  await device.launchApp();

  await device.engine.syncNow();

  expect([...device.server.issueReports.keys()]).toEqual([issueId]);
});

test('the page of a Wi-Fi portal is not taken for a receipt', async () => {
  const { device } = await startDeviceWithMedia('signature');
  await device.recorder.recordIssue(ISSUE);
  device.connection.getFault = () => ({ status: 200, body: '<html>Log in</html>' });

  await Promise.allSettled([device.engine.syncNow(), device.engine.uploadNow()]);

  expect(device.listEntries('pending')).toHaveLength(2);
});
