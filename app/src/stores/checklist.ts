import { intersection, xor } from 'es-toolkit';

import { listChecklistItems, reorderItems } from '../domain/gear/checklist';
import type { ChecklistItem } from '../domain/gear/types';
import type { Stores } from './loadStores';
import { useRecord, useRecords } from './StoresContext';

type ChecklistState = { items: ChecklistItem[]; checkedItemIds: string[] };

export function useChecklistItems(): ChecklistItem[] {
  return listChecklistItems(useRecords('checklistItem'));
}

/** Leaves out the ticks of removed items, which stay stored so that Undo restores them. */
export function useMatchChecklist(matchId: string): ChecklistState {
  const items = useChecklistItems();
  const itemIds = items.map(({ id }) => id);
  const storedIds = useRecord('matchChecklist', matchId)?.checkedItemIds ?? [];
  return { items, checkedItemIds: intersection(itemIds, storedIds) };
}

export function toggleChecklistItem(stores: Stores, matchId: string, itemId: string): void {
  const checkedItemIds = stores.matchChecklist.getById(matchId)?.checkedItemIds ?? [];
  stores.matchChecklist.save({ id: matchId, checkedItemIds: xor(checkedItemIds, [itemId]) });
}

export function moveChecklistItem(stores: Stores, fromIndex: number, toIndex: number): void {
  const items = listChecklistItems(stores.checklistItem.getAll());
  for (const item of reorderItems(items, fromIndex, toIndex)) stores.checklistItem.save(item);
}
