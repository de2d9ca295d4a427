import type { KeyValueStorage } from '../services/types';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from './collections';

export class NewerFormatError extends Error {
  constructor(storedVersion: string) {
    super(`Stored format version ${storedVersion} is newer than version ${FORMAT_VERSION}`);
  }
}

/** Resolves to whether a version is stored. Rejects a newer one, so that it is never overwritten. */
export async function checkFormatVersion(storage: KeyValueStorage): Promise<boolean> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) return false;
  if (Number(storedVersion) > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
  return true;
}
