import type { PickedFile } from '../../src/services/types';
import { serializeBackup, type BackupRecords } from '../../src/storage/backup/backupFormat';

const EXPORT_TIME = new Date('2027-01-05T20:00:00Z');

export function buildPickedFile(text: string): PickedFile {
  return { name: 'backup.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** Builds the text of a backup that was exported on 5 January 2027. */
export function buildBackupText(records: Partial<BackupRecords> = {}): string {
  return serializeBackup(records, EXPORT_TIME).json;
}

export function buildBackupFile(records: Partial<BackupRecords>): PickedFile {
  return buildPickedFile(buildBackupText(records));
}
