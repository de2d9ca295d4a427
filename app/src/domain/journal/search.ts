import { compact, memoize } from 'es-toolkit';

import type { LocalDate } from '../calendar/localDate';
import type { CompletedMatch } from '../matches/types';
import { normalizeSearchText } from '../normalizeText';
import { getMonthStart } from '../progress/monthGrid';
import type { PlayerHistory } from '../statistics/playerHistory';
import { sortNewestFirst } from './entries';
import type { JournalEntry } from './types';

/** Each item's text is normalized once, so that a keystroke only compares strings. */
type SearchIndex<Item> = { item: Item; searchText: string }[];

/** Indexes entries, newest first, by their text, their tags and the players of their match. */
export function createEntryIndex(
  entries: readonly JournalEntry[],
  history: PlayerHistory,
): SearchIndex<JournalEntry> {
  const matchesById = new Map(history.matches.map((match) => [match.id, match]));

  return createSearchIndex(sortNewestFirst(entries), (entry) => {
    const match = entry.matchId === null ? undefined : matchesById.get(entry.matchId);
    const mateNames = match ? listMateNames(match, history) : [];
    return [entry.title, entry.notes, entry.tactics, entry.keyMoments, ...entry.tags, ...mateNames];
  });
}

/** Indexes completed matches, newest first, by their players and the name of their month. */
export function createMatchIndex(
  history: PlayerHistory,
  formatMonth: (monthStart: LocalDate) => string,
): SearchIndex<CompletedMatch> {
  const getMonthLabel = memoize(formatMonth);

  return createSearchIndex([...history.matches].reverse(), (match) => [
    ...listMateNames(match, history),
    getMonthLabel(getMonthStart(match.playedDate)),
  ]);
}

/** Keeps the items whose text contains every word of `query`. `#`, `&` and commas separate words. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = normalizeSearchText(query).split(/[\s#&,]+/);
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ item }) => item);
}

function createSearchIndex<Item>(
  items: Item[],
  listTexts: (item: Item) => string[],
): SearchIndex<Item> {
  return items.map((item) => ({
    item,
    searchText: normalizeSearchText(listTexts(item).join(' ')),
  }));
}

function listMateNames(
  { partnerId, opponentIds }: CompletedMatch,
  { matesById }: PlayerHistory,
): string[] {
  const mateIds = compact([partnerId, ...opponentIds]);
  return compact(mateIds.map((mateId) => matesById.get(mateId)?.name));
}
