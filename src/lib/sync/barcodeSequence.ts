import { z } from 'zod';

import type { KeyValueStorage } from '@/device/types';
import { buildBarcode, MAX_SEQUENCE_NUMBER } from '@/domain/barcodes';
import type { ApiClient } from '@/lib/api/client';
import { AppError } from '@/lib/api/errors';

import { deserializeValue, serializeValue } from './scopedStorage';

/** A new device number is fetched while this many codes remain, enough for a long outage. */
const RESERVE_SIZE = 50_000;

const stateSchema = z.object({
  epoch: z.string(),
  deviceNumber: z.int().positive(),
  nextSequenceNumber: z.int().positive(),
});

type SequenceState = z.infer<typeof stateSchema>;

/** Issues barcodes without a network, and never the same one twice. */
export class BarcodeSequence {
  private state: SequenceState | undefined;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
  ) {}

  async loadState(): Promise<void> {
    const text = await this.storage.getItem(this.storageKey);
    this.state = stateSchema.safeParse(deserializeValue(text)).data;
  }

  /** A restored server has forgotten the numbers that it issued, so a new epoch needs a new one. */
  async ensureDeviceNumber(api: ApiClient, epoch: string): Promise<void> {
    const isUsable =
      this.state?.epoch === epoch &&
      this.state.nextSequenceNumber < MAX_SEQUENCE_NUMBER - RESERVE_SIZE;
    if (isUsable) return;
    const { deviceNumber } = await api.post('/device-numbers');
    await this.saveState({ epoch, deviceNumber, nextSequenceNumber: 1 });
  }

  /** Resolves only after the advanced sequence is stored. */
  async allocateBarcodes(count: number): Promise<string[]> {
    const state = this.state;
    if (!state || state.nextSequenceNumber + count > MAX_SEQUENCE_NUMBER) {
      throw new AppError('read_only', `No device number has ${count} barcodes left`);
    }
    await this.saveState({ ...state, nextSequenceNumber: state.nextSequenceNumber + count });
    return Array.from({ length: count }, (_, index) =>
      buildBarcode(state.deviceNumber, state.nextSequenceNumber + index),
    );
  }

  /** Writes one after another, so that an older state can never overwrite a newer one. */
  private async saveState(state: SequenceState): Promise<void> {
    this.state = state;
    const write = this.lastWrite.then(() =>
      this.storage.setItem(this.storageKey, serializeValue(state)),
    );
    this.lastWrite = write.catch(() => undefined);
    await write.catch((error: unknown) => {
      throw new AppError('storage_failed', `Writing the barcode sequence failed: ${String(error)}`);
    });
  }
}
