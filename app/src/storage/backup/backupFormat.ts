import { toLocalDate, type Instant } from '../../domain/calendar/localDate';
import { FORMAT_VERSION, type RecordTypes } from '../collections';

export const BACKUP_FORMAT_NAME = 'tanteo-backup';
export const MAX_BACKUP_SIZE_MB = 100;

/**
 * Every collection but the server caches, in the order that an import writes them: a record comes
 * after those it needs, and the profile, which ends onboarding, comes last.
 */
export const BACKUP_COLLECTION_NAMES = [
  'settings',
  'badge',
  'mate',
  'matchLog',
  'match',
  'session',
  'journalEntry',
  'gearItem',
  'checklistItem',
  'matchChecklist',
  'reminder',
  'profile',
] as const;

export type BackupCollectionName = (typeof BACKUP_COLLECTION_NAMES)[number];
export type BackupRecords = { [Name in BackupCollectionName]: readonly RecordTypes[Name][] };

export type Backup = { exportedAt: Instant; records: BackupRecords };
export type BackupFile = { fileName: string; json: string };

/** Calls `getRecords` for each collection of a backup. */
export function createBackupRecords(
  getRecords: <Name extends BackupCollectionName>(name: Name) => readonly RecordTypes[Name][],
): BackupRecords {
  const entries = BACKUP_COLLECTION_NAMES.map((name) => [name, getRecords(name)]);
  return Object.fromEntries(entries) as BackupRecords;
}

export function serializeBackup(records: Partial<BackupRecords>, now: Date): BackupFile {
  return {
    fileName: `${BACKUP_FORMAT_NAME}-${toLocalDate(now)}.json`,
    // `format` is first, so that a truncated file is still recognized.
    json: JSON.stringify({
      format: BACKUP_FORMAT_NAME,
      version: FORMAT_VERSION,
      exportedAt: now.toISOString(),
      records: createBackupRecords((name) => records[name] ?? []),
    }),
  };
}
