/** The same requests must get the same answers from the fake server and from the real one. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { buildBarcode } from '@/domain/barcodes';
import { TRANSITIONS } from '@/generated/rules';

import { FakeServer } from '../fakeServer/FakeServer';
import * as fixtures from '../fakeServer/fixtures';
import { PASSWORD, TestCenter } from './support/center';

const STATUSES = ['collected', 'counted', 'washed', 'packed', 'sterile', 'dispatched'];
const EVENT_TYPES = ['counted', 'packed', 'rewash', 'dispatched', 'used', 'recalled'];

async function startFakeServer() {
  const server = new FakeServer();
  return {
    password: fixtures.PASSWORD,
    admin: server.createSession('admin'),
    nurse: server.createSession('nurse'),
    deptId: fixtures.DEPARTMENT.id,
    materialId: fixtures.MATERIAL.id,
    templateRevisionId: fixtures.TEMPLATE.revisionId,
    sendRequest: async (request) => server.handleRequest(request),
    addPack: async (status) => server.addPacks(status, 1)[0],
  };
}

async function startRealServer() {
  const center = await TestCenter.create();
  await center.addCatalog();
  const packBuilders = {
    collected: () => center.addCollectedPacks(),
    counted: () => center.addCountedPacks(),
    washed: () => center.addWashedPacks(),
    packed: () => center.addPackedPacks(),
    sterile: () => center.addSterilePacks(),
    async dispatched() {
      const packs = await center.addSterilePacks();
      await center.dispatchPacks(packs);
      return packs;
    },
  };
  return {
    password: PASSWORD,
    admin: center.admin,
    nurse: await center.addUser('nurse'),
    deptId: center.department.id,
    materialId: center.material.id,
    templateRevisionId: center.template.revisionId,
    async sendRequest({ method, url, token, body }) {
      const response = await fetch(process.env.SERVER_URL + url, {
        method,
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    },
    addPack: async (status) => (await packBuilders[status]())[0].barcode,
  };
}

for (const [name, startServer] of Object.entries({
  fake: startFakeServer,
  real: startRealServer,
})) {
  test.describe(`contract of the ${name} server`, () => {
    test.describe.configure({ mode: 'default' });
    let server;
    let barcodeCount = 0;

    test.beforeAll(async () => {
      server = await startServer();
    });

    function createBarcode() {
      return buildBarcode(88_888, ++barcodeCount);
    }

    function buildEvent(type, barcode, values = {}) {
      const { admin, deptId, materialId, templateRevisionId } = server;
      const handover = { deptId, counterpartName: 'Sun Yi', signatureMediaId: randomUUID() };
      const at = new Date().toISOString();
      const defaults = {
        collected: { ...handover, newPack: { id: randomUUID(), templateRevisionId } },
        packed: { materialId, packerId: admin.userId, checkerId: admin.userId },
        rewash: { reason: 'torn' },
        dispatched: handover,
        used: { patientRef: 'P-1001', procedureDate: at.slice(0, 10), theatre: 'OR 1' },
        recalled: { reason: 'wet', note: 'Wet wrap' },
      }[type];
      return {
        type,
        barcode,
        clientId: randomUUID(),
        userId: admin.userId,
        at,
        ...defaults,
        ...values,
      };
    }

    function signIn(email, password) {
      return server.sendRequest({ method: 'POST', url: '/auth/login', body: { email, password } });
    }

    function postEvents(events, { token } = server.admin) {
      return server.sendRequest({ method: 'POST', url: '/events', token, body: { events } });
    }

    async function listOutcomes(events) {
      return (await postEvents(events)).body.results.map((result) => result.outcome);
    }

    async function findPack(barcode) {
      const { token } = server.admin;
      const { body } = await server.sendRequest({ method: 'GET', url: '/sync', token });
      return body.changes.packs.find((pack) => pack.barcode === barcode);
    }

    test('sign-in returns the role and a token that /me accepts', async () => {
      const { token, role } = (await signIn(server.nurse.email, server.password)).body;

      const { body } = await server.sendRequest({ method: 'GET', url: '/me', token });

      expect([role, body.userId, body.permissions]).toEqual([
        'nurse',
        server.nurse.userId,
        ['report_use'],
      ]);
    });

    test('a wrong password is a 401', async () => {
      expect(await signIn(server.nurse.email, 'wrong password')).toMatchObject({
        status: 401,
        body: { code: 'sign_in_failed', detail: 'Sign-in failed' },
      });
    });

    test('a batch without a valid token is a 401', async () => {
      expect(await postEvents([], { token: 'not-a-token' })).toMatchObject({
        status: 401,
        body: { code: 'session_invalid' },
      });
    });

    test('an event outside the role of its author is invalid', async () => {
      const { nurse } = server;
      const event = buildEvent('counted', await server.addPack('collected'), {
        userId: nurse.userId,
      });

      expect(await postEvents([event], nurse)).toMatchObject({
        status: 200,
        body: { results: [{ outcome: 'invalid', code: 'permission_denied' }] },
      });
    });

    for (const status of STATUSES) {
      test(`a ${status} pack accepts only the events of the transition table`, async () => {
        for (const type of EVENT_TYPES) {
          const barcode = await server.addPack(status);
          const nextStatus = TRANSITIONS[type][status];

          const response = await postEvents([buildEvent(type, barcode)]);

          expect([
            type,
            response.status,
            response.body.detail,
            (await findPack(barcode)).status,
          ]).toEqual(
            nextStatus
              ? [type, 200, null, nextStatus]
              : [type, 409, `Pack is in state ${status}`, status],
          );
        }
      });
    }

    test('a label is collected only once', async () => {
      const previousBarcode = await server.addPack('dispatched');
      const events = [1, 2].map(() =>
        buildEvent('collected', createBarcode(), { previousBarcode }),
      );

      const { results } = (await postEvents(events)).body;

      expect(results).toMatchObject([
        { outcome: 'applied' },
        { outcome: 'conflict', code: 'pack_returned' },
      ]);
      expect(await findPack(previousBarcode)).toBeUndefined();
    });

    test('a conflict does not stop the rest of its batch', async () => {
      const barcodes = [createBarcode(), await server.addPack('collected')];

      expect(await listOutcomes(barcodes.map((barcode) => buildEvent('counted', barcode)))).toEqual(
        ['conflict', 'applied'],
      );
    });

    test('a repeated clientId is a duplicate, in one batch and in a later one', async () => {
      const event = buildEvent('counted', await server.addPack('collected'));

      expect(await listOutcomes([event, event])).toEqual(['applied', 'duplicate']);
      expect(await listOutcomes([event])).toEqual(['duplicate']);
    });

    test('a repeated conflict stays a conflict once the event would be accepted', async () => {
      const barcode = createBarcode();
      const count = buildEvent('counted', barcode);
      await postEvents([count, buildEvent('collected', barcode)]);

      expect(await listOutcomes([count])).toEqual(['conflict']);
    });
  });
}
