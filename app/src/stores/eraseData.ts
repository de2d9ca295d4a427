import { without } from 'es-toolkit';

import type { AppServices } from '../services/types';
import { getRecordKey, SINGLETON_ID } from '../storage/collections';
import { signOut } from './account';
import type { Stores } from './loadStores';

const PROFILE_KEY = getRecordKey('profile', SINGLETON_ID);

/**
 * Signs out, cancels the reminders and removes every stored key, those of unreadable records
 * included. Reload the stores once it resolves.
 */
export async function eraseData(
  stores: Stores,
  services: Pick<AppServices, 'apiConnection' | 'files' | 'notifier' | 'storage' | 'tokenStore'>,
): Promise<void> {
  const { files, notifier, storage } = services;
  await signOut(stores, services);
  if (!(await stores.recordStorage.flushWrites())) {
    throw new Error('A pending write failed, and would restore its record after the erase');
  }
  // Notifications go first: after an exit, one without its record could never be cancelled.
  await Promise.allSettled(stores.reminder.getAll().map(({ id }) => notifier.cancel(id)));
  files.deleteCopies();
  // The profile is last, so that an interrupted erase never shows onboarding while records remain.
  await storage.multiRemove(without(await storage.getAllKeys(), PROFILE_KEY));
  await storage.multiRemove([PROFILE_KEY]);
}
