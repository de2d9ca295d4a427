import { differenceBy } from 'es-toolkit';

import type { Match } from '../../domain/matches/types';
import { findMateByName, listActiveMates } from '../../domain/players/mates';
import type { Mate } from '../../domain/players/types';

/** The phone's mates, keyed by the id that each has in the backup. */
type MergedMates = ReadonlyMap<string, Mate>;

/**
 * A mate who was entered on two phones has two ids and one name. The phone's record is kept, and
 * takes the backup's level and note only where it has none.
 */
export function mergeMates(
  backupMates: readonly Mate[],
  storedMates: readonly Mate[],
): MergedMates {
  const backupOnlyMates = differenceBy(backupMates, storedMates, ({ id }) => id);
  const phoneOnlyMates = differenceBy(storedMates, backupMates, ({ id }) => id);
  const mergedMates = new Map<string, Mate>();

  for (const mate of listActiveMates(phoneOnlyMates)) {
    const backupMate = findMateByName(backupOnlyMates, mate.name);
    if (!backupMate) continue;
    mergedMates.set(backupMate.id, {
      ...mate,
      level: mate.level ?? backupMate.level,
      note: mate.note || backupMate.note,
    });
  }
  return mergedMates;
}

export function replaceMateIds(match: Match, mergedMates: MergedMates): Match {
  const getStoredId = (mateId: string): string => mergedMates.get(mateId)?.id ?? mateId;
  const { partnerId, opponentIds } = match;

  return {
    ...match,
    partnerId: partnerId === null ? null : getStoredId(partnerId),
    opponentIds: [getStoredId(opponentIds[0]), getStoredId(opponentIds[1])],
  };
}
