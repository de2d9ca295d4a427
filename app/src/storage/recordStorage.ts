import { chunk } from 'es-toolkit';

import type { KeyValueStorage } from '../services/types';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordTypes,
} from './collections';
import { checkFormatVersion } from './formatVersion';
import { createWriteQueue, type Write } from './writeQueue';

/** AsyncStorage's `multiGet` takes time quadratic in the number of keys. */
const READ_BATCH_SIZE = 250;

export type RecordStorage = {
  listKeys(): Promise<readonly string[]>;
  /** Reads the stored records of a collection among `keys`, leaving out unreadable ones. */
  readCollection<Name extends CollectionName>(
    name: Name,
    keys: readonly string[],
  ): Promise<RecordTypes[Name][]>;
  /** Sees pending writes. Resolves to `null` for a missing or unreadable record. */
  readRecord<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<RecordTypes[Name] | null>;
  writeRecord<Name extends CollectionName>(name: Name, record: RecordTypes[Name]): void;
  removeRecord(name: CollectionName, id: string): void;
  /** Resolves to `false` if a pending write fails. */
  flushWrites(): Promise<boolean>;
};

export type StorageListener = {
  onFlushEnd(hasFailed: boolean): void;
  onUnreadableCountChange(unreadableCount: number): void;
};

export async function openRecordStorage(
  storage: KeyValueStorage,
  listener: StorageListener,
): Promise<RecordStorage> {
  const unreadableValues = new Map<string, string>();
  const queue = createWriteQueue(applyWrite, listener.onFlushEnd);

  if (!(await checkFormatVersion(storage))) {
    queue.enqueue({ key: FORMAT_VERSION_KEY, value: String(FORMAT_VERSION) });
  }

  async function applyWrite({ key, value }: Write): Promise<void> {
    // Fixed keys, such as the profile's, are written again. Their unreadable value is kept.
    const unreadableValue = unreadableValues.get(key);
    if (unreadableValue !== undefined) {
      await storage.setItem(getRecordKey('unreadable', key), unreadableValue);
      unreadableValues.delete(key);
      listener.onUnreadableCountChange(unreadableValues.size);
    }
    await (value === null ? storage.multiRemove([key]) : storage.setItem(key, value));
  }

  function parseRecord<Name extends CollectionName>(
    name: Name,
    key: string,
    value: string | null,
  ): RecordTypes[Name] | null {
    if (value === null) return null;
    try {
      return RECORD_SCHEMAS[name].parse(JSON.parse(value));
    } catch {
      unreadableValues.set(key, value);
      listener.onUnreadableCountChange(unreadableValues.size);
      return null;
    }
  }

  return {
    flushWrites: queue.flushWrites,
    listKeys: () => storage.getAllKeys(),

    async readCollection(name, keys) {
      const keyPrefix = getRecordKey(name, '');
      const collectionKeys = keys.filter((key) => key.startsWith(keyPrefix));
      const records: RecordTypes[typeof name][] = [];
      for (const batchKeys of chunk(collectionKeys, READ_BATCH_SIZE)) {
        for (const [key, value] of await storage.multiGet(batchKeys)) {
          const record = parseRecord(name, key, value);
          if (record) records.push(record);
        }
      }
      return records;
    },

    async readRecord(name, id) {
      const key = getRecordKey(name, id);
      const pendingWrite = queue.findPendingWrite(key);
      return parseRecord(name, key, pendingWrite ? pendingWrite.value : await storage.getItem(key));
    },

    writeRecord: (name, record) =>
      queue.enqueue({ key: getRecordKey(name, record.id), value: JSON.stringify(record) }),

    removeRecord: (name, id) => queue.enqueue({ key: getRecordKey(name, id), value: null }),
  };
}
