import type { BulkStorage, KeyValueStorage } from '@/device/types';
import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

export function createIndexedDbStorage(databaseName: string): BulkStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}

export function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}
