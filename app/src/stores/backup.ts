import type { PickedFile } from '../services/types';
import {
  BACKUP_COLLECTION_NAMES,
  serializeBackup,
  type BackupFile,
  type BackupRecords,
} from '../storage/backup/backupFormat';
import { planImport, type ImportPlan } from '../storage/backup/planImport';
import { readBackup } from '../storage/backup/readBackup';
import type { RecordLists } from '../storage/collections';
import type { RecordStorage } from '../storage/recordStorage';
import type { Stores } from './loadStores';

export type { ImportPlan };

/** Reads from memory, which also holds the changes that are not yet written. */
function getLoadedRecords(stores: Stores): Partial<BackupRecords> {
  const loadedNames = BACKUP_COLLECTION_NAMES.filter((name) => name !== 'matchLog');
  return Object.fromEntries(loadedNames.map((name) => [name, stores[name].getAll()]));
}

export async function createBackupFile(stores: Stores, now: Date): Promise<BackupFile> {
  const loadedRecords = getLoadedRecords(stores);
  const logs: RecordLists['matchLog'] = [];
  for (const match of stores.match.getAll()) {
    const log = await stores.recordStorage.readRecord('matchLog', match.id);
    if (log) logs.push(log);
  }
  return serializeBackup({ ...loadedRecords, matchLog: logs }, now);
}

/** Validates `file` and selects the records that the phone lacks. Writes nothing. */
export async function prepareImport(stores: Stores, file: PickedFile): Promise<ImportPlan> {
  return planImport(await readBackup(file), getLoadedRecords(stores));
}

/**
 * Writes the new records to storage only: reload the stores afterwards. Resolves to `false` when a
 * write fails, and the stores must then be kept, since they hold the pending writes.
 */
export async function applyImport(
  stores: Stores,
  { records, mergedMates, earlierBadges }: ImportPlan,
): Promise<boolean> {
  for (const mate of mergedMates) stores.mate.save(mate);
  for (const badge of earlierBadges) stores.badge.save({ ...badge, isAnnounced: true });
  if (await writeRecords(stores.recordStorage, records)) return true;

  // The stores that stay in use do not know this match, and would let a second one start.
  const liveMatch = records.match.find((match) => match.status === 'live');
  if (liveMatch) stores.recordStorage.removeRecord('match', liveMatch.id);
  return false;
}

/** Stops at the first failure, so that the rest of a backup never queues ahead of new changes. */
async function writeRecords(
  recordStorage: RecordStorage,
  records: BackupRecords,
): Promise<boolean> {
  for (const name of BACKUP_COLLECTION_NAMES) {
    for (const record of records[name]) {
      recordStorage.writeRecord(name, record);
      if (!(await recordStorage.flushWrites())) return false;
    }
  }
  return true;
}
