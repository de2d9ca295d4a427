import { deburr } from 'es-toolkit';

/** Returns the form in which names and tags are compared: lower case, composed accents, single spaces. */
export function normalizeText(text: string): string {
  return text.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Also ignores accents, and the typographic apostrophe that iOS keyboards insert. */
export function normalizeSearchText(text: string): string {
  return deburr(normalizeText(text)).replaceAll('’', "'");
}
