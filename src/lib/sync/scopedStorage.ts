import { STORAGE_FORMAT_VERSION } from '@/config/storage';
import type { BulkStorage } from '@/device/types';
import { AppError } from '@/lib/api/errors';

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

/** Returns undefined for text that is missing, damaged or of another format version. */
export function deserializeValue(text: string | null): unknown {
  try {
    const envelope: { formatVersion?: number; value?: unknown } | null = JSON.parse(text ?? 'null');
    return envelope?.formatVersion === STORAGE_FORMAT_VERSION ? envelope.value : undefined;
  } catch {
    return undefined;
  }
}

/** JSON values under a key prefix, each with its format version. */
export class ScopedStorage {
  constructor(
    private readonly storage: BulkStorage,
    private readonly prefix: string,
  ) {}

  /** An unreadable value is returned as undefined, and stays in storage. */
  async readAll(): Promise<Map<string, unknown>> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const pairs = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return new Map(
      pairs.map(([key, text]) => [key.slice(this.prefix.length), deserializeValue(text)]),
    );
  }

  async writeValues(pairs: (readonly [string, unknown])[]): Promise<void> {
    if (pairs.length === 0) return;
    try {
      await this.storage.multiSet(
        pairs.map(([key, value]) => [this.prefix + key, serializeValue(value)]),
      );
    } catch (error) {
      throw new AppError('storage_failed', `Writing ${this.prefix} failed: ${String(error)}`);
    }
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }
}
