import type { KeyValueStorage } from '../../src/services/types';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  type RecordLists,
} from '../../src/storage/collections';

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** Every key that was set, in order. */
  writtenKeys: string[];
  /** Runs before each write. Replace it to delay or to fail writes. */
  beforeWrite: () => Promise<void>;
};

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);
  const storage: MemoryStorage = {
    values,
    writtenKeys: [],
    beforeWrite: () => Promise.resolve(),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await storage.beforeWrite();
      values.set(key, value);
      storage.writtenKeys.push(key);
    },
    async multiRemove(keys) {
      await storage.beforeWrite();
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}

export function createSeededStorage(recordLists: Partial<RecordLists>): MemoryStorage {
  const storage = createMemoryStorage([[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]);
  for (const [name, records] of Object.entries(recordLists)) {
    for (const record of records) {
      storage.values.set(getRecordKey(name, record.id), JSON.stringify(record));
    }
  }
  return storage;
}
