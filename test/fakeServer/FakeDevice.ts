import { randomUUID } from 'node:crypto';

import type { PackRead, PackStatus, Role } from '@/generated/api';
import type { SyncEngine } from '@/lib/sync/engine';
import type { Attachment, EventDraft, QueueEntry } from '@/lib/sync/entries';
import { Recorder } from '@/lib/sync/recorder';
import { SessionManager } from '@/security/sessionManager';

import { FakeConnection } from './connection';
import { FakeServer } from './FakeServer';
import { DEPARTMENT, TEMPLATE } from './fixtures';
import { createFakeFile } from '../fakes/deviceViews';
import { createFakeServices, type FakeServices } from '../fakes/services';

export const SERVER_URL = 'https://traymark.invalid';

/** The app's real session and sync code, on fake device services and a `FakeServer`. */
export class FakeDevice {
  connection!: FakeConnection;
  manager!: SessionManager;
  engine!: SyncEngine;

  constructor(
    readonly server: FakeServer = new FakeServer(),
    readonly services: FakeServices = createFakeServices(),
  ) {}

  /** Launches, signs in and syncs. */
  async start(role: Role = 'admin'): Promise<this> {
    await this.launchApp();
    await this.signIn(role);
    await this.engine.syncNow();
    return this;
  }

  /** Starts a new process, which has only what `services` has stored. */
  async launchApp(services: FakeServices = this.services): Promise<void> {
    this.connection = new FakeConnection(this.server);
    this.manager = new SessionManager(services);
    await this.manager.restoreSession();
    this.connectEngine();
  }

  async signIn(role: Role): Promise<void> {
    await this.manager.signIn(SERVER_URL, async () => this.server.createSession(role));
    this.connectEngine();
  }

  get recorder(): Recorder {
    return new Recorder(this.engine, this.services, this.manager.session!.user.userId);
  }

  listEntries(state: QueueEntry['outcome']['state']): QueueEntry[] {
    return this.engine.queue.entries.filter((entry) => entry.outcome.state === state);
  }

  getPack(barcode: string): PackRead | undefined {
    return this.engine.packs.getState().byBarcode.get(barcode);
  }

  private connectEngine(): void {
    if (!this.manager.session) return;
    this.engine = this.manager.session.engine;
    this.engine.api.http.defaults.adapter = this.connection.adapter;
  }
}

/** Starts a device on a new server that holds `count` packs in `status`. */
export async function startDeviceWithPacks(status: PackStatus, count = 1, role: Role = 'admin') {
  const server = new FakeServer();
  const barcodes = server.addPacks(status, count);
  const device = await new FakeDevice(server).start(role);
  return { server, device, barcodes, barcode: barcodes[0]! };
}

function buildHandover() {
  return { deptId: DEPARTMENT.id, counterpartName: 'Sun Yi', signatureMediaId: randomUUID() };
}

export function buildDispatch(barcode: string): EventDraft {
  return { type: 'dispatched', barcode, ...buildHandover() };
}

export function buildUse(barcode: string): EventDraft {
  const use = { patientRef: 'P-1001', procedureDate: '2027-01-11', theatre: 'OR 1' };
  return { type: 'used', barcode, ...use };
}

export function buildCollection(barcode: string, previousBarcode?: string): EventDraft {
  const newPack = { id: randomUUID(), templateRevisionId: TEMPLATE.revisionId };
  return { type: 'collected', barcode, previousBarcode, newPack, ...buildHandover() };
}

export function buildAttachment(kind: Attachment['kind']): Attachment {
  return { id: randomUUID(), kind, file: createFakeFile('capture.png', 'image/png') };
}
