import { nameSchema } from '@tanteo/contract';
import { maxBy, sortBy, unionBy } from 'es-toolkit';
import { z } from 'zod';

import type { Match } from '../matches/types';
import { normalizeText } from '../normalizeText';
import type { ChecklistItem } from './types';

/** Stored records and ticks refer to these ids, so they must never change. */
const DEFAULT_LABELS_BY_ID = {
  'default-racket': 'Racket',
  'default-balls': 'Balls',
  'default-shoes': 'Padel shoes',
  'default-water': 'Water',
  'default-towel': 'Towel',
  'default-overgrip': 'Spare overgrip',
};

const DEFAULT_ITEMS: ChecklistItem[] = Object.entries(DEFAULT_LABELS_BY_ID).map(
  ([id, label], order) => ({ id, label, order, isDeleted: false }),
);

type ChecklistItemFormValues = Pick<ChecklistItem, 'label'>;

/** A default item has no record until it is changed. A record replaces the default with its id. */
export function listChecklistItems(storedItems: readonly ChecklistItem[]): ChecklistItem[] {
  const items = unionBy(storedItems, DEFAULT_ITEMS, ({ id }) => id);
  return sortBy(items, ['order', 'id']).filter(({ isDeleted }) => !isDeleted);
}

/** Creates an item without a label that sorts after all of `items`. */
export function createChecklistItem(id: string, items: readonly ChecklistItem[]): ChecklistItem {
  const lastOrder = Math.max(-1, ...items.map(({ order }) => order));
  return { id, label: '', order: lastOrder + 1, isDeleted: false };
}

/** Returns the items whose `order` changes. All are renumbered, since an import can cause ties. */
export function reorderItems(
  items: readonly ChecklistItem[],
  fromIndex: number,
  toIndex: number,
): ChecklistItem[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(toIndex, 0, ...movedItems);
  return reorderedItems.flatMap((item, order) => (item.order === order ? [] : { ...item, order }));
}

export function createChecklistItemFormSchema(
  items: readonly ChecklistItem[],
  itemId: string,
): z.ZodType<ChecklistItemFormValues, ChecklistItemFormValues> {
  const isUnique = (label: string): boolean =>
    items.every((item) => item.id === itemId || normalizeText(item.label) !== normalizeText(label));
  return z.object({ label: nameSchema.refine(isUnique, 'That is already on your checklist') });
}

/** Returns the planned and live matches, soonest first. */
export function listChecklistMatches(matches: readonly Match[]): Match[] {
  const openMatches = matches.filter(({ status }) => status === 'planned' || status === 'live');
  return sortBy(openMatches, ['startAt']);
}

/** Returns the match with `matchId`, or else the one that was created last. */
export function selectChecklistMatch(
  matches: readonly Match[],
  matchId: string | undefined,
): Match | undefined {
  return (
    matches.find(({ id }) => id === matchId) ??
    maxBy(matches, ({ createdAt }) => Date.parse(createdAt))
  );
}
