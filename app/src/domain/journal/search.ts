import { deburr } from 'es-toolkit';

export type SearchIndex<Item> = { item: Item; searchText: string }[];

/** Ignores case and accents, and the typographic apostrophe that iOS keyboards insert. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

/** Normalizes each item's text once, so that a keystroke only compares strings. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map((item) => ({ item, searchText: normalizeSearchText(getText(item)) }));
}

/** Keeps the items whose text contains every word of `query`. A word may be typed as a `#tag`. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = normalizeSearchText(query).split(/[\s#&,]+/);
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ item }) => item);
}
