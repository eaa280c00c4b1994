import { createStore } from 'zustand/vanilla';

import type { ScopedStorage } from './scopedStorage';

/** Unsaved work at the stations, which survives Back, rotation and a restart. */
export class Drafts {
  readonly store = createStore<Record<string, unknown>>(() => ({}));

  constructor(private readonly storage: ScopedStorage) {}

  async loadDrafts(): Promise<void> {
    this.store.setState(Object.fromEntries(await this.storage.readAll()));
  }

  /** A failed write is ignored: the draft stays in memory, and saving it reports a full disk. */
  setDraft(key: string, draft: unknown): void {
    this.store.setState({ [key]: draft });
    const write =
      draft === undefined
        ? this.storage.removeValues([key])
        : this.storage.writeValues([[key, draft]]);
    write.catch(() => undefined);
  }
}
