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
