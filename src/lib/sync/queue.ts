import { createStore } from 'zustand/vanilla';

import type { EntryOfKind, NewEntry, QueueEntry } from './entries';
import type { ScopedStorage } from './scopedStorage';

function sortEntries(entries: QueueEntry[]): QueueEntry[] {
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** What this device has to send, in order. A change is stored before it becomes visible. */
export class Queue {
  readonly store = createStore<{ entries: readonly QueueEntry[] }>(() => ({ entries: [] }));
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
    const entries = sortEntries(values.filter(Boolean) as QueueEntry[]);
    this.nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
    this.store.setState({ entries });
  }

  async addEntries(newEntries: readonly NewEntry[]): Promise<void> {
    await this.saveEntries(
      newEntries.map((entry) => ({
        ...entry,
        sequence: this.nextSequence++,
        outcome: { state: 'pending' },
      })),
    );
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
