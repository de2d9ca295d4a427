import { deburr } from 'es-toolkit';

/**
 * Returns the form in which names and tags are compared: lower case, composed accents, single
 * spaces, and a straight apostrophe for the typographic one that iOS keyboards insert.
 */
export function normalizeText(text: string): string {
  return text.normalize().trim().replace(/\s+/g, ' ').toLowerCase().replaceAll('’', "'");
}

/** As `normalizeText`, and without accents. */
export function normalizeSearchText(text: string): string {
  return deburr(normalizeText(text));
}
