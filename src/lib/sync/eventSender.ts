import type { EventBatchResult, EventResult } from '@/generated/api';
import type { ApiClient } from '@/lib/api/client';
import { AppError, toAppError } from '@/lib/api/errors';

import {
  buildLocalRefusal,
  type DeviceEvent,
  type EntryOfKind,
  type EntryOutcome,
  type QueueEntry,
  type Receipt,
} from './entries';
import type { Queue } from './queue';
import { type DeferralCode, requireContentError } from './sendFailures';

export const BATCH_SIZE = 250;

type EventEntry = EntryOfKind<'event'>;

function toOutcome(result: EventResult, receipt: Receipt): EntryOutcome {
  if (result.outcome === 'applied' || result.outcome === 'duplicate') {
    return { state: 'applied', receipt };
  }
  const packStatus = result.packStatus ?? null;
  return { state: 'refused', code: result.code ?? 'unknown', packStatus, receipt };
}

/** Once the server holds a use report, the device no longer keeps its patient reference. */
function applyResults(batch: EventEntry[], response: EventBatchResult): QueueEntry[] {
  const receipt = { epoch: response.epoch, changeNumber: response.changeNumber };
  return batch.map((entry, index) => {
    const result = response.results[index];
    if (!result) throw new AppError('server_error', `No result for event ${entry.id}`);
    const event = entry.event.type === 'used' ? { ...entry.event, patientRef: '' } : entry.event;
    return { ...entry, event, outcome: toOutcome(result, receipt) };
  });
}

function listBarcodes(event: DeviceEvent): string[] {
  const previousBarcode = event.type === 'collected' && event.previousBarcode;
  return previousBarcode ? [event.barcode, previousBarcode] : [event.barcode];
}

/** One pass over the pending events. */
class EventSender {
  deferralCode: DeferralCode = null;
  /** The packs of deferred events. Their later events wait too, to keep each pack's order. */
  private readonly deferredBarcodes = new Set<string>();

  constructor(
    private readonly api: ApiClient,
    private readonly queue: Queue,
  ) {}

  async sendBatch(entries: EventEntry[]): Promise<void> {
    const batch = this.skipDeferredPacks(entries);
    if (batch.length === 0) return;
    let response: EventBatchResult;
    try {
      response = await this.postEvents(batch);
    } catch (error) {
      return this.isolateFailure(batch, await requireContentError(this.api, error));
    }
    await this.queue.saveEntries(applyResults(batch, response));
  }

  private async postEvents(batch: EventEntry[]): Promise<EventBatchResult> {
    try {
      return await this.api.post('/events', { body: { events: batch.map(({ event }) => event) } });
    } catch (error) {
      const { status, body } = toAppError(error);
      if (status === 409) return body as EventBatchResult;
      throw error;
    }
  }

  /** Halves a batch that failed as a whole, until the entry at fault stands alone. */
  private async isolateFailure(batch: EventEntry[], error: AppError): Promise<void> {
    if (batch.length > 1) {
      const middleIndex = Math.ceil(batch.length / 2);
      await this.sendBatch(batch.slice(0, middleIndex));
      await this.sendBatch(batch.slice(middleIndex));
    } else if (error.isTemporary) {
      this.deferralCode = error.code;
      batch.forEach(({ event }) => this.deferPacks(event));
    } else {
      const outcome = buildLocalRefusal(error.code);
      await this.queue.saveEntries(batch.map((entry) => ({ ...entry, outcome })));
    }
  }

  private skipDeferredPacks(entries: EventEntry[]): EventEntry[] {
    const batch: EventEntry[] = [];
    for (const entry of entries) {
      const barcodes = listBarcodes(entry.event);
      if (barcodes.some((barcode) => this.deferredBarcodes.has(barcode))) {
        this.deferPacks(entry.event);
      } else {
        batch.push(entry);
      }
    }
    return batch;
  }

  private deferPacks(event: DeviceEvent): void {
    listBarcodes(event).forEach((barcode) => this.deferredBarcodes.add(barcode));
  }
}

/** Sends the pending events in order and in batches. An outage rejects, and leaves them pending. */
export async function sendEvents(api: ApiClient, queue: Queue): Promise<DeferralCode> {
  const sender = new EventSender(api, queue);
  const entries = queue.listPending('event');
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    await sender.sendBatch(entries.slice(index, index + BATCH_SIZE));
  }
  return sender.deferralCode;
}
