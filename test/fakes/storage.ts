import type { BulkStorage } from '@/device/types';

export interface FakeStorage extends BulkStorage {
  values: Map<string, string>;
  /** Writes of a larger UTF-8 value are rejected. Set it to 0 to simulate a full disk. */
  maxValueBytes: number;
}

export function createFakeStorage(maxValueBytes = Infinity): FakeStorage {
  const values = new Map<string, string>();
  const storage: FakeStorage = {
    values,
    maxValueBytes,
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    // All or nothing, like the SQLite transaction on Android.
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        if (Buffer.byteLength(value) > storage.maxValueBytes) {
          throw new Error(`Value of "${key}" exceeds maxValueBytes (${storage.maxValueBytes})`);
        }
      }
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}
