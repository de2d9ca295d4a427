import { deburr } from 'es-toolkit';

import type { Mate } from './types';

const NAME_COLLATOR = new Intl.Collator();

/** Returns the form in which names are compared: lower case, composed accents, single spaces. */
function normalizeName(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the mates that are not deleted, sorted by name. */
export function listActiveMates(mates: readonly Mate[]): Mate[] {
  return mates
    .filter((mate) => !mate.isDeleted)
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** Finds the active mate called `name`, ignoring case and extra spaces. */
export function findMateByName(mates: readonly Mate[], name: string): Mate | undefined {
  const normalizedName = normalizeName(name);
  return mates.find((mate) => !mate.isDeleted && normalizeName(mate.name) === normalizedName);
}

/** Keeps the mates whose name contains `query`, ignoring case, accents and extra spaces. */
export function searchMates(mates: readonly Mate[], query: string): Mate[] {
  const searchText = deburr(normalizeName(query));
  return mates.filter((mate) => deburr(normalizeName(mate.name)).includes(searchText));
}
