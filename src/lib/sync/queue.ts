import { createStore } from 'zustand/vanilla';

import { type EntryOfKind, isQueueEntry, type NewEntry, type QueueEntry } from './entries';
import type { ScopedStorage } from './scopedStorage';

interface QueueState {
  entries: readonly QueueEntry[];
  /** Stored entries that are damaged or of another format version. They are never deleted. */
  unreadableCount: number;
}

function sortEntries(entries: QueueEntry[]): QueueEntry[] {
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** What this device has to send, in order. A change is stored before it becomes visible. */
export class Queue {
  readonly store = createStore<QueueState>(() => ({ entries: [], unreadableCount: 0 }));
  private nextSequence = 1;

  constructor(private readonly storage: ScopedStorage) {}

  get entries(): readonly QueueEntry[] {
    return this.store.getState().entries;
  }

  listPending<Kind extends QueueEntry['kind']>(kind: Kind): EntryOfKind<Kind>[] {
    return this.entries.filter(
      (entry): entry is EntryOfKind<Kind> =>
        entry.kind === kind && entry.outcome.state === 'pending',
    );
  }

  async loadEntries(): Promise<void> {
    const values = [...(await this.storage.readAll()).values()];
    const entries = sortEntries(values.filter(isQueueEntry));
    this.nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
    this.store.setState({ entries, unreadableCount: values.length - entries.length });
  }

  /** Stores all of `newEntries` or none. */
  async addEntries(newEntries: readonly NewEntry[]): Promise<void> {
    const entries = newEntries.map((entry): QueueEntry => ({
      ...entry,
      sequence: this.nextSequence++,
      outcome: { state: 'pending' },
    }));
    try {
      await this.saveEntries(entries);
    } catch (error) {
      // iOS writes key by key. What it wrote would be sent after a restart, beside the user's retry.
      await this.removeEntries(entries).catch(() => undefined);
      throw error;
    }
  }

  async saveEntries(changedEntries: readonly QueueEntry[]): Promise<void> {
    await this.storage.writeValues(changedEntries.map((entry) => [entry.id, entry]));
    this.replaceEntries(changedEntries, changedEntries);
  }

  async removeEntries(removedEntries: readonly QueueEntry[]): Promise<void> {
    await this.storage.removeValues(removedEntries.map((entry) => entry.id));
    this.replaceEntries(removedEntries, []);
  }

  private replaceEntries(removed: readonly QueueEntry[], added: readonly QueueEntry[]): void {
    if (removed.length === 0) return;
    const removedIds = new Set(removed.map((entry) => entry.id));
    const keptEntries = this.entries.filter((entry) => !removedIds.has(entry.id));
    this.store.setState({ entries: sortEntries([...keptEntries, ...added]) });
  }
}
