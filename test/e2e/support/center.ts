import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { buildBarcode } from '@/domain/barcodes';
import { createApiClient } from '@/lib/api/client';

import { PYTHON_PATH } from '../../../dev/serverCommands';

export const PASSWORD = 'correct horse battery';

export const SUTURE_ITEMS = [
  { name: 'Needle holder', specification: '15 cm', qty: 1 },
  { name: 'Tissue forceps', qty: 2 },
  { name: 'Suture scissors', qty: 1 },
];

const STEAM_PARAMS = { tempC: 134.5, holdMin: 4, pressureKPa: 210 };

function buildEmail() {
  return `${randomUUID()}@example.com`;
}

/** A new center on the real server, with the steps that a test starts from, done over HTTP. */
export class TestCenter {
  api;
  admin;
  department;
  material;
  template;
  #deviceNumber;
  #recordCount = 0;
  #cycleCount = 0;

  static async create(...extraArguments) {
    const center = new TestCenter();
    const email = buildEmail();
    await promisify(execFile)(
      PYTHON_PATH,
      [
        '-m',
        'traymark',
        'create-center',
        '--name',
        'General Hospital',
        '--admin-name',
        'Li Wei',
        '--admin-email',
        email,
        ...extraArguments,
      ],
      { env: { ...process.env, ADMIN_PASSWORD: PASSWORD } },
    );
    const serverUrl = process.env.SERVER_URL;
    const body = { email, password: PASSWORD };
    center.admin = await createApiClient({ serverUrl }).post('/auth/login', { body });
    center.api = createApiClient({ serverUrl, getToken: () => center.admin.token });
    return center;
  }

  /** Adds the department Emergency, the material Cotton (14 days) and the template Suture set. */
  async addCatalog() {
    this.department = await this.addDepartment({ name: 'Emergency' });
    this.material = await this.api.post('/materials', {
      body: { name: 'Cotton', shelfLifeDays: 14 },
    });
    this.template = await this.addTemplate();
  }

  addDepartment(values) {
    return this.api.post('/departments', { body: { code: `D${++this.#recordCount}`, ...values } });
  }

  addTemplate(values = {}) {
    const defaults = {
      name: 'Suture set',
      code: `S${++this.#recordCount}`,
      packingMaterialId: this.material.id,
      rateCents: 5000,
      items: SUTURE_ITEMS,
    };
    return this.api.post('/templates', { body: { ...defaults, ...values } });
  }

  addEquipment(kind, values = {}) {
    const defaults = {
      name: kind === 'washer' ? 'Washer 1' : 'Sterilizer 1',
      maintIntervalDays: 90,
      lastMaintAt: new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10),
    };
    return this.api.post('/equipment', { body: { kind, ...defaults, ...values } });
  }

  /** Resolves to a user who can sign in with `PASSWORD`. */
  async addUser(role, displayName = 'Wang Fang') {
    const email = buildEmail();
    const { invitationCode } = await this.api.post('/users', {
      body: { email, displayName, role },
    });
    const body = { email, code: invitationCode, password: PASSWORD };
    return this.api.post('/auth/set-password', { body });
  }

  /** Resolves to the whole working set, by collection. */
  async readWorkingSet() {
    return (await this.api.get('/sync')).changes;
  }

  async readPackStatuses(packs) {
    const storedPacks = (await this.readWorkingSet()).packs;
    return packs.map(({ id }) => storedPacks.find((pack) => pack.id === id).status);
  }

  async createBarcode() {
    this.#deviceNumber ??= (await this.api.post('/device-numbers')).deviceNumber;
    return buildBarcode(this.#deviceNumber, ++this.#recordCount);
  }

  async sendEvents(events) {
    const stamp = { userId: this.admin.userId, at: new Date().toISOString() };
    const body = {
      events: events.map((event) => ({ clientId: randomUUID(), ...stamp, ...event })),
    };
    const { results } = await this.api.post('/events', { body });
    const refusal = results.find((result) => result.outcome !== 'applied');
    if (refusal) throw new Error(`The server refused an event: ${refusal.detail}`);
  }

  /** Starts `count` cycles with an event of `type`, and resolves to their ids and barcodes. */
  async #startCycles(type, count, template, values) {
    const packs = [];
    while (packs.length < count)
      packs.push({ id: randomUUID(), barcode: await this.createBarcode() });
    await this.sendEvents(
      packs.map(({ id, barcode }) => ({
        type,
        barcode,
        newPack: { id, templateRevisionId: template.revisionId },
        deptId: this.department.id,
        ...values,
      })),
    );
    return packs;
  }

  addCollectedPacks(count = 1, template = this.template) {
    const handover = { counterpartName: 'Ma Li', signatureMediaId: randomUUID() };
    return this.#startCycles('collected', count, template, handover);
  }

  async addCountedPacks(count = 1, template = this.template) {
    const packs = await this.addCollectedPacks(count, template);
    await this.sendEvents(packs.map(({ barcode }) => ({ type: 'counted', barcode })));
    return packs;
  }

  addPackedPacks(count = 1, template = this.template, values = {}) {
    const { userId } = this.admin;
    const packing = { materialId: this.material.id, packerId: userId, checkerId: userId };
    return this.#startCycles('packed', count, template, { ...packing, ...values });
  }

  /** Resolves to the first machine of `kind`, which it adds if the center has none. */
  async findOrAddEquipment(kind) {
    const { equipment } = await this.readWorkingSet();
    return equipment.find((machine) => machine.kind === kind) ?? this.addEquipment(kind);
  }

  async getProgram(name) {
    return (await this.readWorkingSet()).programs.find((program) => program.name === name);
  }

  recordMachineTest(machine, kind, isPass, values = {}) {
    const test = { equipmentId: machine.id, kind, isPass, ...values };
    return this.api.post('/machine-tests', { body: { clientId: randomUUID(), ...test } });
  }

  async #startLoad(packs, machine, programName, params = {}) {
    const body = {
      clientId: randomUUID(),
      programId: (await this.getProgram(programName)).id,
      equipmentId: machine.id,
      cycleNo: ++this.#cycleCount,
      packIds: packs.map((pack) => pack.id),
      params,
    };
    return (await this.api.post('/loads', { body })).load;
  }

  async startWashLoad(packs, machine?) {
    machine ??= await this.findOrAddEquipment('washer');
    return this.#startLoad(packs, machine, 'Wash, instruments');
  }

  async startSterilizerLoad(packs, machine?) {
    machine ??= await this.findOrAddEquipment('sterilizer');
    await this.recordMachineTest(machine, 'vacuum', true);
    return this.#startLoad(packs, machine, '134 °C pre-vacuum', STEAM_PARAMS);
  }

  /** Passes `load`, unless `values` fails it, and resolves to the changed load. */
  async releaseLoad(load, values = {}) {
    const results =
      load.kind === 'wash'
        ? { reachedParams: { a0: 3000 } }
        : { reachedParams: STEAM_PARAMS, ciPass: true, earlyReleaseReason: 'Started late' };
    const body = { clientId: randomUUID(), decision: 'pass', ...results, ...values };
    const path = { load_id: load.id };
    return (await this.api.post('/loads/{load_id}/release', { path, body })).load;
  }

  async washPacks(packs, releaseValues = {}) {
    return this.releaseLoad(await this.startWashLoad(packs), releaseValues);
  }

  async sterilizePacks(packs, releaseValues = {}) {
    return this.releaseLoad(await this.startSterilizerLoad(packs), releaseValues);
  }

  async addWashedPacks(count = 1, template = this.template) {
    const packs = await this.addCountedPacks(count, template);
    await this.washPacks(packs);
    return packs;
  }

  async addSterilePacks(count = 1, template = this.template) {
    const packs = await this.addPackedPacks(count, template);
    await this.sterilizePacks(packs, template.isImplant ? { biPass: true, biLot: 'BI-2701' } : {});
    return packs;
  }

  dispatchPacks(packs, department = this.department) {
    const handover = {
      deptId: department.id,
      counterpartName: 'Sun Yi',
      signatureMediaId: randomUUID(),
    };
    return this.sendEvents(
      packs.map(({ barcode }) => ({ type: 'dispatched', barcode, ...handover })),
    );
  }
}
