import { differenceBy, intersectionBy } from 'es-toolkit';

import type { Match } from '../../domain/matches/types';
import type { Mate } from '../../domain/players/types';
import type { EarnedBadge } from '../../domain/progress/types';
import { createBackupRecords, type Backup, type BackupRecords } from './backupFormat';
import { mergeMates, replaceMateIds } from './mergeMates';

/** The part of a backup that an import adds to the phone. */
export type ImportPlan = Backup & {
  /** The phone's mates that the backup has under another id. */
  mergedMates: Mate[];
  /** The backup's badges that the phone has with a later date. */
  earlierBadges: EarnedBadge[];
  /** A live match of the backup is left for a later import, since another one is live. */
  hasSkippedLiveMatch: boolean;
};

function getId(record: { id: string }): string {
  return record.id;
}

function isLive(match: Match): boolean {
  return match.status === 'live';
}

function isEarlierBadge(badge: EarnedBadge, storedBadges: readonly EarnedBadge[]): boolean {
  return storedBadges.some(
    ({ id, earnedDate }) => id === badge.id && badge.earnedDate < earnedDate,
  );
}

/** `storedRecords` needs no logs: a log is imported exactly when its match is. */
export function planImport(backup: Backup, storedRecords: Partial<BackupRecords>): ImportPlan {
  const newRecords = createBackupRecords((name) =>
    differenceBy(backup.records[name], storedRecords[name] ?? [], getId),
  );
  const liveMatch = storedRecords.match?.find(isLive) ?? newRecords.match.find(isLive);
  const matches = newRecords.match.filter((match) => !isLive(match) || match === liveMatch);
  const mergedMates = mergeMates(backup.records.mate, storedRecords.mate ?? []);

  return {
    exportedAt: backup.exportedAt,
    records: {
      ...newRecords,
      mate: newRecords.mate.filter(({ id }) => !mergedMates.has(id)),
      match: matches.map((match) => replaceMateIds(match, mergedMates)),
      matchLog: intersectionBy(backup.records.matchLog, matches, getId),
    },
    mergedMates: [...mergedMates.values()],
    earlierBadges: backup.records.badge.filter((badge) =>
      isEarlierBadge(badge, storedRecords.badge ?? []),
    ),
    hasSkippedLiveMatch: matches.length < newRecords.match.length,
  };
}
