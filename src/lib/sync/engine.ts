import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/device/types';
import type { PackIndex } from '@/domain/packs';
import type { ApiClient } from '@/lib/api/client';
import { toAppError } from '@/lib/api/errors';

import { BarcodeSequence } from './barcodeSequence';
import { Drafts } from './drafts';
import type { QueueEntry } from './entries';
import { buildPackIndex } from './pendingView';
import { Queue } from './queue';
import { RetryLoop } from './retryLoop';
import { ScopedStorage } from './scopedStorage';
import { sendEvents, sendIssues, sendMedia } from './sender';
import { ServerClock } from './serverClock';
import { WorkingSet } from './workingSet';

export interface SyncStatus {
  /** Whether a sync has succeeded since launch. Until then the app is read-only. */
  hasSynced: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: string | null;
}

export type EngineDevice = Pick<DeviceServices, 'storage' | 'transientStorage' | 'files'>;

/** One center's data on this device, and the loop that keeps it equal to the server's. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ hasSynced: false, errorCode: null }));
  readonly packs = createStore<PackIndex>(() => ({
    byBarcode: new Map(),
    byPreviousBarcode: new Map(),
  }));
  readonly queue: Queue;
  readonly workingSet: WorkingSet;
  readonly clock: ServerClock;
  readonly drafts: Drafts;
  readonly barcodes: BarcodeSequence;
  private readonly syncLoop = new RetryLoop(() => this.runSync());
  // Uploads have a loop of their own, so that a large file never holds up events.
  private readonly uploadLoop: RetryLoop;

  constructor(
    readonly api: ApiClient,
    device: EngineDevice,
    readonly scope: string,
  ) {
    const openStorage = (name: string) => new ScopedStorage(device.storage, `${scope}|${name}|`);
    this.queue = new Queue(openStorage('queue'));
    this.workingSet = new WorkingSet(openStorage('workingSet'));
    this.clock = new ServerClock(openStorage('clock'));
    this.drafts = new Drafts(openStorage('drafts'));
    this.barcodes = new BarcodeSequence(device.transientStorage, `${scope}|barcodes`);
    this.uploadLoop = new RetryLoop(() => sendMedia(api, this.queue, device.files));
    this.queue.store.subscribe(() => this.refreshPacks());
    this.workingSet.store.subscribe(() => this.refreshPacks());
  }

  async loadStoredData(): Promise<void> {
    await Promise.all([
      this.queue.loadEntries(),
      this.workingSet.loadRecords(),
      this.clock.loadReading(),
      this.drafts.loadDrafts(),
      this.barcodes.loadState(),
    ]);
  }

  /** While enabled, the engine syncs on request and retries failures without limit. */
  setEnabled(isEnabled: boolean): void {
    this.syncLoop.setEnabled(isEnabled);
    this.uploadLoop.setEnabled(isEnabled);
    this.requestSync();
  }

  requestSync(): void {
    this.syncLoop.requestRun();
    this.uploadLoop.requestRun();
  }

  /** Sends the queued events and fetches all changes. Rejects if either fails. */
  syncNow(): Promise<void> {
    return this.syncLoop.runTask();
  }

  uploadNow(): Promise<void> {
    return this.uploadLoop.runTask();
  }

  private async runSync(): Promise<void> {
    try {
      await sendEvents(this.api, this.queue);
      await sendIssues(this.api, this.queue);
      if (!this.status.getState().hasSynced) await this.api.post('/packs/expire');
      await this.pullChanges();
      await this.queue.removeEntries(this.listSettledEntries());
      this.status.setState({ hasSynced: true, errorCode: null });
    } catch (error) {
      this.status.setState({ errorCode: toAppError(error).code });
      throw error;
    }
  }

  private async pullChanges(): Promise<void> {
    for (;;) {
      const page = await this.api.get('/sync', {
        query: { since: this.workingSet.position.cursor },
      });
      await this.clock.recordServerTime(page.serverTime);
      await this.barcodes.ensureDeviceNumber(this.api, page.epoch);
      await this.workingSet.applyPage(page);
      if (!page.hasMore) return;
    }
  }

  /** Entries whose effect has arrived, and refusals that have been resolved. */
  private listSettledEntries(): QueueEntry[] {
    const refusals = [...this.workingSet.getCollection('refusedEvents').values()];
    const openRefusalIds = new Set(refusals.map((refusal) => refusal.clientId));
    return this.queue.entries.filter(
      ({ id, outcome }) =>
        outcome.state !== 'pending' &&
        outcome.changeNumber !== null &&
        outcome.changeNumber <= this.workingSet.position.changeNumber &&
        !openRefusalIds.has(id),
    );
  }

  private refreshPacks(): void {
    this.packs.setState(buildPackIndex(this.workingSet, this.queue.entries));
  }
}
