/** Drives three devices through random work, network faults and crashes. */
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  buildCollection,
  buildDispatch,
  buildUse,
  FakeDevice,
} from '../../../test/fakeServer/FakeDevice';
import { buildErrorResponse, FakeServer } from '../../../test/fakeServer/FakeServer';
import { getUser, MATERIAL } from '../../../test/fakeServer/fixtures';

const SEED = 310;
const SCHEDULE_COUNT = 200;
const DEVICE_COUNT = 3;
const STATUS_AFTER_LOAD = { counted: 'washed', packed: 'sterile', sterile: 'recalled' };

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const faultList = fc.array(
  fc.constantFrom(
    null,
    'lostRequest',
    'lostResponse',
    buildErrorResponse(503, 'server_busy'),
    buildErrorResponse(500, 'server_error'),
  ),
  { maxLength: 4 },
);

function defineStep(weight, action, fields) {
  return { weight, arbitrary: fc.record({ action: fc.constant(action), ...fields }) };
}

const step = fc.oneof(
  defineStep(6, 'saveWork', { deviceIndex, packIndex: fc.nat(20) }),
  defineStep(3, 'syncDevice', { deviceIndex, faults: faultList, isAwaited: fc.boolean() }),
  defineStep(1, 'crashDevice', { deviceIndex, writeCount: fc.nat(6), faults: faultList }),
  defineStep(1, 'runLoad', { packIndex: fc.nat(20) }),
);

function sortByBarcode(packs) {
  return [...packs].sort((first, second) => first.barcode.localeCompare(second.barcode));
}

/** The next step of `pack`, as the operator of a device that shows this status would save it. */
async function buildNextEvent(device, { barcode, status }) {
  const { id: userId } = getUser('admin');
  switch (status) {
    case 'collected':
      return { type: 'counted', barcode };
    case 'washed':
      return {
        type: 'packed',
        barcode,
        materialId: MATERIAL.id,
        packerId: userId,
        checkerId: userId,
      };
    case 'packed':
      return { type: 'rewash', barcode, reason: 'torn' };
    case 'sterile':
      return buildDispatch(barcode);
    case 'dispatched':
      return buildUse(barcode);
    default: {
      const [newBarcode] = await device.engine.barcodes.allocateBarcodes(1);
      return buildCollection(newBarcode, status === 'counted' ? undefined : barcode);
    }
  }
}

class Simulation {
  server = Object.assign(new FakeServer(), { syncPageSize: 4 });
  devices = [];
  /** For each device, the notes of its saved events. A note marks an event whatever its id. */
  savedNotes = [];
  /** For each device, the storage writes that its process may still make. */
  processes = [];

  async start() {
    for (const status of ['collected', 'washed', 'sterile', 'sterile', 'dispatched', 'used']) {
      this.server.addPacks(status, 1);
    }
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
      this.devices.push(await new FakeDevice(this.server).start());
      this.savedNotes.push([]);
      await this.launchProcess(index);
      await this.devices[index].engine.syncNow();
    }
  }

  /** Once its write budget is spent, the process is dead: it neither stores nor sends. */
  async launchProcess(index) {
    const device = this.devices[index];
    const process = { writeBudget: Infinity, faults: [] };
    const limitWrites =
      (write) =>
      async (...values) => {
        if (--process.writeBudget < 0) throw new Error('The process has been killed');
        await write(...values);
      };
    const { storage } = device.services;
    const multiSet = limitWrites(storage.multiSet);
    const multiRemove = limitWrites(storage.multiRemove);
    await device.launchApp({ ...device.services, storage: { ...storage, multiSet, multiRemove } });
    device.connection.getFault = () =>
      process.writeBudget < 0 ? 'lostRequest' : (process.faults.shift() ?? null);
    this.processes[index] = process;
  }

  async saveWork({ deviceIndex: index, packIndex }) {
    const device = this.devices[index];
    if (!device.engine.status.getState().hasSynced) return;
    const packs = sortByBarcode(device.engine.packs.getState().byBarcode.values());
    if (packs.length === 0) return;
    const note = randomUUID();
    const event = await buildNextEvent(device, packs[packIndex % packs.length]);
    await device.recorder.recordEvents([{ ...event, note }]);
    this.savedNotes[index].push(note);
  }

  async syncDevice({ deviceIndex: index, faults, isAwaited }) {
    this.processes[index].faults = [...faults];
    const sync = this.devices[index].engine.syncNow().catch(() => undefined);
    if (isAwaited) await sync;
  }

  /** Kills the process after `writeCount` more writes of a sync, and starts the app again. */
  async crashDevice({ deviceIndex: index, writeCount, faults }) {
    this.processes[index].writeBudget = writeCount;
    await this.syncDevice({ deviceIndex: index, faults: [], isAwaited: true });
    await this.launchProcess(index);
    await this.syncDevice({ deviceIndex: index, faults, isAwaited: true });
  }

  async runLoad({ packIndex }) {
    const packs = sortByBarcode(this.server.tables.listWorkingSet('packs'));
    const { barcode, status } = packs[packIndex % packs.length];
    this.server.updatePack(barcode, { status: STATUS_AFTER_LOAD[status] ?? status });
  }

  /** The first round sends every queue, and the second delivers the other devices' work. */
  async finish() {
    this.processes.forEach((process) => (process.faults = []));
    for (const device of [...this.devices, ...this.devices]) await device.engine.syncNow();
  }
}

/** At no moment may a device show a record for review that the server did not refuse. */
function checkRefusals({ server, devices }) {
  const refusedIds = server.tables.listRecords('refusedEvents').map(({ clientId }) => clientId);
  const shownEntries = devices.flatMap((device) => device.listEntries('refused'));
  expect(shownEntries.filter(({ id }) => !refusedIds.includes(id))).toEqual([]);
}

function checkDevice(simulation, index) {
  const { server } = simulation;
  const device = simulation.devices[index];
  const savedNotes = simulation.savedNotes[index];
  const appliedNotes = server.appliedEvents
    .map(({ note }) => note)
    .filter((note) => savedNotes.includes(note));
  const refusedEntries = device.listEntries('refused');

  expect([...appliedNotes, ...refusedEntries.map(({ event }) => event.note)].sort()).toEqual(
    [...savedNotes].sort(),
  );
  expect(device.engine.queue.entries).toEqual(refusedEntries);
  expect(sortByBarcode(device.engine.packs.getState().byBarcode.values())).toEqual(
    sortByBarcode(server.tables.listWorkingSet('packs')),
  );
}

test('each saved event is applied once or needs review, and every device ends equal to the server', async () => {
  const totals = { appliedCount: 0, refusedCount: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 60, size: 'max' }),
      async (schedule) => {
        const simulation = new Simulation();
        await simulation.start();
        for (const { action, ...values } of schedule) {
          await simulation[action](values);
          checkRefusals(simulation);
        }
        await simulation.finish();

        checkRefusals(simulation);
        simulation.devices.forEach((_, index) => checkDevice(simulation, index));
        totals.appliedCount += simulation.server.appliedEvents.length;
        totals.refusedCount += simulation.server.tables.listRecords('refusedEvents').length;
      },
    ),
    { seed: SEED, numRuns: SCHEDULE_COUNT },
  );

  // Guards against schedules that pass only because they do nothing.
  expect(Math.min(totals.appliedCount, totals.refusedCount)).toBeGreaterThan(SCHEDULE_COUNT);
});
