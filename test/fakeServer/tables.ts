import { randomUUID } from 'node:crypto';

import type { SyncChanges, SyncPage } from '@/generated/api';

export type CollectionName = keyof SyncChanges;
export type RecordOf<Name extends CollectionName> = NonNullable<SyncChanges[Name]>[number];

interface Row {
  collectionName: CollectionName;
  record: { id: string };
  changeNumber: number;
  isInWorkingSet: boolean;
}

/** The synced tables. Every write takes the next change number. */
export class Tables {
  epoch: string = randomUUID();
  changeNumber = 0;
  private rows = new Map<string, Row>();

  putRecord<Name extends CollectionName>(
    collectionName: Name,
    record: RecordOf<Name>,
    isInWorkingSet = true,
  ): void {
    this.changeNumber += 1;
    // Deleting first keeps the map in the order of change numbers.
    this.rows.delete(record.id);
    this.rows.set(record.id, {
      collectionName,
      record,
      changeNumber: this.changeNumber,
      isInWorkingSet,
    });
  }

  listRecords<Name extends CollectionName>(name: Name): RecordOf<Name>[] {
    return [...this.rows.values()]
      .filter((row) => row.collectionName === name)
      .map((row) => row.record as RecordOf<Name>);
  }

  listWorkingSet<Name extends CollectionName>(name: Name): RecordOf<Name>[] {
    return this.listRecords(name).filter((record) => this.rows.get(record.id)?.isInWorkingSet);
  }

  copyTables(): Tables {
    return Object.assign(new Tables(), {
      changeNumber: this.changeNumber,
      rows: new Map(this.rows),
    });
  }

  readPage(cursor: string, pageSize: number): SyncPage {
    const [epoch, ...cursorNumbers] = cursor.split('.');
    const isReset = epoch !== this.epoch;
    const [since = 0, lastRoundEnd = 0] = isReset ? [] : cursorNumbers.map(Number);
    const changedRows = [...this.rows.values()].filter((row) => row.changeNumber > since);
    const pageRows = changedRows.slice(0, pageSize);
    const pageEnd = pageRows.at(-1)?.changeNumber ?? since;
    const hasMore = changedRows.length > pageSize;
    // As on the real server, the reported number advances only at the end of a round.
    const changeNumber = hasMore ? lastRoundEnd : pageEnd;
    const changes: Record<string, unknown[]> = {};
    const removed: Record<string, string[]> = {};
    for (const { collectionName, record, isInWorkingSet } of pageRows) {
      if (isInWorkingSet) (changes[collectionName] ??= []).push(record);
      else (removed[collectionName] ??= []).push(record.id);
    }
    return {
      cursor: `${this.epoch}.${pageEnd}.${changeNumber}`,
      hasMore,
      isReset,
      epoch: this.epoch,
      changeNumber,
      totalCount: isReset ? changedRows.filter((row) => row.isInWorkingSet).length : null,
      serverTime: new Date().toISOString(),
      changes,
      removed,
    };
  }
}
