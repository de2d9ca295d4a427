import type { RecordLists } from '../../app/src/storage/collections';

export function createPreparationRecords(
  now: Date,
): Pick<RecordLists, 'gearItem' | 'checklistItem' | 'reminder'> {
  void now;
  return { gearItem: [], checklistItem: [], reminder: [] };
}
