import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/device/types';
import type { PackIndex } from '@/domain/packs';
import type { ApiClient } from '@/lib/api/client';
import { toAppError } from '@/lib/api/errors';

import { BarcodeSequence } from './barcodeSequence';
import { Drafts } from './drafts';
import type { QueueEntry } from './entries';
import { sendEvents } from './eventSender';
import { buildPackIndex } from './pendingView';
import { Queue } from './queue';
import { listSettledEntries, requeueRestoredEntries } from './receipts';
import { RetryLoop, type RunResult } from './retryLoop';
import { ScopedStorage } from './scopedStorage';
import { ServerClock } from './serverClock';
import { sendIssues, sendMedia } from './uploads';
import { WorkingSet } from './workingSet';

export interface SyncStatus {
  /** Whether a sync has succeeded since launch. Until then the app is read-only. */
  hasSynced: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: string | null;
  /** Why the last successful sync left an event or a report pending. */
  sendErrorCode: string | null;
  /** Why the last round of uploads left a file pending. */
  uploadErrorCode: string | null;
}

export type EngineDevice = Pick<DeviceServices, 'storage' | 'transientStorage' | 'files'>;

/** One center's data on this device, and the loop that keeps it equal to the server's. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    hasSynced: false,
    errorCode: null,
    sendErrorCode: null,
    uploadErrorCode: null,
  }));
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
  private readonly uploadLoop = new RetryLoop(() => this.runUploads());
  private isExpiryDue = true;

  constructor(
    readonly api: ApiClient,
    private readonly device: EngineDevice,
    readonly scope: string,
  ) {
    const openStorage = (name: string) => new ScopedStorage(device.storage, `${scope}|${name}|`);
    this.queue = new Queue(openStorage('queue'));
    this.workingSet = new WorkingSet(openStorage('workingSet'));
    this.clock = new ServerClock(openStorage('clock'));
    this.drafts = new Drafts(openStorage('drafts'));
    this.barcodes = new BarcodeSequence(device.transientStorage, `${scope}|barcodes`);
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

  /** Also has the server mark overdue packs, as the first sync after a launch does. */
  syncWithExpiry(): Promise<void> {
    this.isExpiryDue = true;
    return this.syncNow();
  }

  uploadNow(): Promise<void> {
    return this.uploadLoop.runTask();
  }

  /** For a refusal of which the server kept no record. */
  async retryEntry(entry: QueueEntry): Promise<void> {
    await this.queue.saveEntries([{ ...entry, outcome: { state: 'pending' } }]);
    this.requestSync();
  }

  /** For a refusal of which the server kept no record. */
  async discardEntry(entry: QueueEntry): Promise<void> {
    await this.queue.removeEntries([entry]);
    if (entry.kind === 'media') await this.device.files.deleteStoredFile(entry.media.fileName);
  }

  private async runSync(): Promise<RunResult> {
    try {
      const eventErrorCode = await sendEvents(this.api, this.queue);
      const issueErrorCode = await sendIssues(this.api, this.queue);
      // The queue goes first, so that a use reported in date is not refused as expired.
      if (this.isExpiryDue) await this.api.post('/packs/expire');
      this.isExpiryDue = false;
      await this.pullChanges();
      await this.queue.removeEntries(listSettledEntries(this.queue.entries, this.workingSet));
      const { epoch } = this.workingSet.position;
      const requeuedEntries = requeueRestoredEntries(this.queue.entries, epoch);
      await this.queue.saveEntries(requeuedEntries);
      const sendErrorCode = eventErrorCode ?? issueErrorCode;
      this.status.setState({ hasSynced: true, errorCode: null, sendErrorCode });
      return sendErrorCode || requeuedEntries.length > 0 ? 'incomplete' : 'complete';
    } catch (error) {
      this.status.setState({ errorCode: toAppError(error).code });
      throw error;
    }
  }

  private async runUploads(): Promise<RunResult> {
    try {
      const uploadErrorCode = await sendMedia(this.api, this.queue, this.device.files);
      this.status.setState({ uploadErrorCode });
      return uploadErrorCode ? 'incomplete' : 'complete';
    } catch (error) {
      this.status.setState({ uploadErrorCode: toAppError(error).code });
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

  private refreshPacks(): void {
    this.packs.setState(buildPackIndex(this.workingSet, this.queue.entries));
  }
}
