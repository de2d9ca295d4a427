import type { ChecklistItem, GearItem } from '../../src/domain/gear/types';

export function buildGearItem(overrides: Partial<GearItem> = {}): GearItem {
  return {
    id: 'gear-1',
    category: 'racket',
    name: 'Veltora 12K',
    purchasedDate: null,
    notes: '',
    ...overrides,
  };
}

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return { id: 'cap', label: 'Cap', order: 6, isDeleted: false, ...overrides };
}
