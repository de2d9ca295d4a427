import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CollectionName, RecordTypes } from '../storage/collections';
import type { RecordStorage } from '../storage/recordStorage';

type CollectionState<Item> = { records: readonly Item[]; recordsById: ReadonlyMap<string, Item> };

/** The records of one collection, in no defined order. Memory changes at once; storage follows. */
export type CollectionStore<Item> = StoreApi<CollectionState<Item>> & {
  getAll(): readonly Item[];
  getById(id: string): Item | undefined;
  save(record: Item): void;
  remove(id: string): void;
};

function createState<Item>(recordsById: ReadonlyMap<string, Item>): CollectionState<Item> {
  return { recordsById, records: [...recordsById.values()] };
}

export function createCollectionStore<Name extends CollectionName>(
  recordStorage: RecordStorage,
  name: Name,
  initialRecords: RecordTypes[Name][],
): CollectionStore<RecordTypes[Name]> {
  const store = createStore(() =>
    createState<RecordTypes[Name]>(new Map(initialRecords.map((record) => [record.id, record]))),
  );

  return {
    ...store,
    getAll: () => store.getState().records,
    getById: (id) => store.getState().recordsById.get(id),
    save(record) {
      recordStorage.writeRecord(name, record);
      store.setState(createState(new Map(store.getState().recordsById).set(record.id, record)));
    },
    remove(id) {
      const recordsById = new Map(store.getState().recordsById);
      if (!recordsById.delete(id)) return;
      recordStorage.removeRecord(name, id);
      store.setState(createState(recordsById));
    },
  };
}
