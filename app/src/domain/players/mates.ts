import type { MatchDetails } from '../matches/types';
import { normalizeSearchText, normalizeText } from '../normalizeText';
import type { Mate } from './types';

const NAME_COLLATOR = new Intl.Collator();

function listMatesByName(mates: readonly Mate[], name: string): Mate[] {
  const normalizedName = normalizeText(name);
  return mates.filter((mate) => !mate.isDeleted && normalizeText(mate.name) === normalizedName);
}

/** Returns the mates that are not deleted, sorted by name. */
export function listActiveMates(mates: readonly Mate[]): Mate[] {
  return mates
    .filter((mate) => !mate.isDeleted)
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** Finds the active mate called `name`, ignoring case and extra spaces. */
export function findMateByName(mates: readonly Mate[], name: string): Mate | undefined {
  return listMatesByName(mates, name)[0];
}

/** Keeps the mates whose name contains `query`, ignoring case, accents and extra spaces. */
export function searchMates(mates: readonly Mate[], query: string): Mate[] {
  const searchText = normalizeSearchText(query);
  return mates.filter((mate) => normalizeSearchText(mate.name).includes(searchText));
}

/**
 * Tells whether the mate `mateId` would take another mate's name. Keeping the current name is
 * always allowed, since an import can add a second mate with that name.
 */
export function isDuplicateName(mates: readonly Mate[], mateId: string, name: string): boolean {
  const sameNameMates = listMatesByName(mates, name);
  return sameNameMates.length > 0 && !sameNameMates.some((mate) => mate.id === mateId);
}

/** Counts each mate's matches, as partner or as opponent. */
export function countMatchesByMateId(matches: readonly MatchDetails[]): Map<string, number> {
  const matchCounts = new Map<string, number>();
  for (const { partnerId, opponentIds } of matches) {
    for (const mateId of [partnerId, ...opponentIds]) {
      if (mateId !== null) matchCounts.set(mateId, (matchCounts.get(mateId) ?? 0) + 1);
    }
  }
  return matchCounts;
}
