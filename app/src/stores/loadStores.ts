import type { AppServices } from '../services/types';
import type { CollectionName, RecordTypes } from '../storage/collections';
import { openRecordStorage, type RecordStorage } from '../storage/recordStorage';
import { createCollectionStore, type CollectionStore } from './collectionStore';
import { loadLiveMatchStore, type LiveMatchStore } from './liveMatchStore';
import { createStorageStatusStore, type StorageStatusStore } from './storageStatusStore';

/** Match logs are not loaded: one is read when its match is opened. */
export type LoadedCollectionName = Exclude<CollectionName, 'matchLog'>;

export type CollectionStores = {
  [Name in LoadedCollectionName]: CollectionStore<RecordTypes[Name]>;
};

export type Stores = CollectionStores & {
  liveMatch: LiveMatchStore;
  storageStatus: StorageStatusStore;
  /** For use inside stores/ only. */
  recordStorage: RecordStorage;
};

export async function loadStores({
  storage,
  clock,
}: Pick<AppServices, 'storage' | 'clock'>): Promise<Stores> {
  const storageStatus = createStorageStatusStore(() => recordStorage.flushWrites());
  const recordStorage = await openRecordStorage(storage, {
    onFlushEnd: (hasWriteFailed) => storageStatus.setState({ hasWriteFailed }),
    onUnreadableCountChange: (unreadableCount) => storageStatus.setState({ unreadableCount }),
  });
  const keys = await recordStorage.listKeys();

  async function loadCollection<Name extends LoadedCollectionName>(
    name: Name,
  ): Promise<CollectionStore<RecordTypes[Name]>> {
    const records = await recordStorage.readCollection(name, keys);
    return createCollectionStore(recordStorage, name, records);
  }

  const collections: CollectionStores = {
    profile: await loadCollection('profile'),
    settings: await loadCollection('settings'),
    mate: await loadCollection('mate'),
    match: await loadCollection('match'),
    session: await loadCollection('session'),
    badge: await loadCollection('badge'),
    journalEntry: await loadCollection('journalEntry'),
    gearItem: await loadCollection('gearItem'),
    checklistItem: await loadCollection('checklistItem'),
    matchChecklist: await loadCollection('matchChecklist'),
    reminder: await loadCollection('reminder'),
    accountCache: await loadCollection('accountCache'),
    bookingCache: await loadCollection('bookingCache'),
    clubCache: await loadCollection('clubCache'),
  };
  const liveMatch = await loadLiveMatchStore(collections, recordStorage, clock);

  return { ...collections, liveMatch, storageStatus, recordStorage };
}
