import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { SyncChanges, SyncPage } from '@/generated/api';

import type { ScopedStorage } from './scopedStorage';

export type CollectionName = keyof SyncChanges;
export type RecordOf<Name extends CollectionName> = NonNullable<SyncChanges[Name]>[number];
export type Collection<Name extends CollectionName> = ReadonlyMap<string, RecordOf<Name>>;

type AnyRecord = { id: string };
type Collections = Record<string, ReadonlyMap<string, AnyRecord>>;

export interface SyncPosition {
  cursor: string;
  epoch: string | null;
  /** Zero until a first sync has ended. */
  changeNumber: number;
  /** The progress of a first sync. */
  receivedCount: number;
  totalCount: number;
}

export interface WorkingSetState {
  collections: Collections;
  position: SyncPosition;
}

const POSITION_KEY = 'position';
const EMPTY_COLLECTION: ReadonlyMap<string, never> = new Map<string, never>();
const START_POSITION: SyncPosition = {
  cursor: '',
  epoch: null,
  changeNumber: 0,
  receivedCount: 0,
  totalCount: 0,
};

const positionSchema: z.ZodType<SyncPosition> = z.object({
  cursor: z.string(),
  epoch: z.string(),
  changeNumber: z.number(),
  receivedCount: z.number(),
  totalCount: z.number(),
});

/** Not a zod schema, which would copy every record of the working set at each launch. */
function isShard(value: unknown): value is AnyRecord[] {
  return Array.isArray(value) && value.every((record) => typeof record?.id === 'string');
}

export function selectCollection<Name extends CollectionName>(
  state: WorkingSetState,
  name: Name,
): Collection<Name> {
  return (state.collections[name] ?? EMPTY_COLLECTION) as Collection<Name>;
}

/** Android stores at most 2 MB a key, so each collection is split by the start of its ids. */
function getShardKey(name: string, id: string): string {
  return `${name}:${id.slice(0, 2)}`;
}

/** The center's reference data and open records, as /sync last delivered them. */
export class WorkingSet {
  readonly store = createStore<WorkingSetState>(() => ({
    collections: {},
    position: START_POSITION,
  }));

  constructor(private readonly storage: ScopedStorage) {}

  get position(): SyncPosition {
    return this.store.getState().position;
  }

  getCollection<Name extends CollectionName>(name: Name): Collection<Name> {
    return selectCollection(this.store.getState(), name);
  }

  /** If any part is unreadable, the set starts empty and the server sends it again. */
  async loadRecords(): Promise<void> {
    const values = await this.storage.readAll();
    const position = positionSchema.safeParse(values.get(POSITION_KEY)).data;
    if (!position) return;
    const collections: Record<string, Map<string, AnyRecord>> = {};
    for (const [key, shard] of values) {
      if (key === POSITION_KEY) continue;
      if (!isShard(shard)) return;
      const records = (collections[key.slice(0, key.indexOf(':'))] ??= new Map());
      for (const record of shard) records.set(record.id, record);
    }
    this.store.setState({ collections, position });
  }

  /** Stores the position last, so that an interrupted write only makes the page repeat. */
  async applyPage(page: SyncPage): Promise<void> {
    if (!page.isReset && page.cursor === this.position.cursor) return;
    if (page.isReset) await this.clearStorage();
    const collections = page.isReset ? {} : { ...this.store.getState().collections };
    const shards = new Map<string, AnyRecord[]>();
    let receivedCount = page.isReset ? 0 : this.position.receivedCount;

    for (const name of Object.keys({ ...page.changes, ...page.removed })) {
      const changedRecords: AnyRecord[] = page.changes[name as CollectionName] ?? [];
      const removedIds = page.removed[name] ?? [];
      if (changedRecords.length + removedIds.length === 0) continue;
      const records = new Map(collections[name]);
      for (const record of changedRecords) records.set(record.id, record);
      for (const id of removedIds) records.delete(id);
      for (const id of [...changedRecords.map((record) => record.id), ...removedIds]) {
        shards.set(getShardKey(name, id), []);
      }
      for (const record of records.values()) shards.get(getShardKey(name, record.id))?.push(record);
      collections[name] = records;
      receivedCount += changedRecords.length;
    }

    const { cursor, epoch, changeNumber } = page;
    const totalCount = page.totalCount ?? this.position.totalCount;
    const position = { cursor, epoch, changeNumber, receivedCount, totalCount };
    await this.storage.writeValues([...shards]);
    await this.storage.writeValues([[POSITION_KEY, position]]);
    this.store.setState({ collections, position });
  }

  private async clearStorage(): Promise<void> {
    await this.storage.removeValues([POSITION_KEY]);
    await this.storage.removeValues([...(await this.storage.readAll()).keys()]);
  }
}
