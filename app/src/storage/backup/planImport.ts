import { differenceBy, intersectionBy } from 'es-toolkit';

import type { Match } from '../../domain/matches/types';
import { createBackupRecords, type Backup, type BackupRecords } from './backupFormat';

/** The part of a backup that an import adds to the phone. */
export type ImportPlan = Backup & {
  /** A live match of the backup is left for a later import, since another one is live. */
  hasSkippedLiveMatch: boolean;
};

function getId(record: { id: string }): string {
  return record.id;
}

function isLive(match: Match): boolean {
  return match.status === 'live';
}

/** `storedRecords` needs no logs: a log is imported exactly when its match is. */
export function planImport(backup: Backup, storedRecords: Partial<BackupRecords>): ImportPlan {
  const newRecords = createBackupRecords((name) =>
    differenceBy(backup.records[name], storedRecords[name] ?? [], getId),
  );
  const liveMatch = storedRecords.match?.find(isLive) ?? newRecords.match.find(isLive);
  const matches = newRecords.match.filter((match) => !isLive(match) || match === liveMatch);
  const logs = intersectionBy(backup.records.matchLog, matches, getId);

  return {
    exportedAt: backup.exportedAt,
    records: { ...newRecords, match: matches, matchLog: logs },
    hasSkippedLiveMatch: matches.length < newRecords.match.length,
  };
}
