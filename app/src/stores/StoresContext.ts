import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { RecordTypes } from '../storage/collections';
import type { CollectionStore } from './collectionStore';
import type { CollectionStores, LoadedCollectionName, Stores } from './loadStores';

type StoresContextValue = { stores: Stores; reloadStores: () => Promise<void> };

export const StoresContext = createContext<StoresContextValue | null>(null);

function useStoresContext(): StoresContextValue {
  const context = use(StoresContext);
  invariant(context, 'A store hook was called outside StoresContext');
  return context;
}

export function useStores(): Stores {
  return useStoresContext().stores;
}

/** Returns a function that replaces every store with one loaded from storage. */
export function useReloadStores(): () => Promise<void> {
  return useStoresContext().reloadStores;
}

function useCollectionStore<Name extends LoadedCollectionName>(
  name: Name,
): CollectionStore<RecordTypes[Name]> {
  const collections: CollectionStores = useStores();
  return collections[name];
}

export function useRecords<Name extends LoadedCollectionName>(
  name: Name,
): readonly RecordTypes[Name][] {
  return useStore(useCollectionStore(name), (state) => state.records);
}

export function useRecord<Name extends LoadedCollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useStore(useCollectionStore(name), (state) =>
    id ? state.recordsById.get(id) : undefined,
  );
}
