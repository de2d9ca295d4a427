import { createStore, type StoreApi } from 'zustand/vanilla';

type StorageStatus = {
  hasWriteFailed: boolean;
  unreadableCount: number;
  dismissedUnreadableCount: number;
  retryWrites(): Promise<unknown>;
  dismissUnreadableNotice(): void;
};

export type StorageStatusStore = StoreApi<StorageStatus>;

export function createStorageStatusStore(retryWrites: () => Promise<unknown>): StorageStatusStore {
  return createStore<StorageStatus>((set, get) => ({
    hasWriteFailed: false,
    unreadableCount: 0,
    dismissedUnreadableCount: 0,
    retryWrites,
    dismissUnreadableNotice: () => set({ dismissedUnreadableCount: get().unreadableCount }),
  }));
}
