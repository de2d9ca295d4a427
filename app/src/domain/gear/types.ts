import type { LocalDate } from '../calendar/localDate';

export const GEAR_CATEGORIES = ['racket', 'shoes', 'balls', 'bag', 'accessory'] as const;
export type GearCategory = (typeof GEAR_CATEGORIES)[number];

export type GearItem = {
  id: string;
  category: GearCategory;
  name: string;
  purchasedDate: LocalDate | null;
  notes: string;
};

/** A removed item keeps its record, so that a default item does not reappear. */
export type ChecklistItem = { id: string; label: string; order: number; isDeleted: boolean };

/** The ticks of one match. `id` is the match's id. */
export type MatchChecklist = { id: string; checkedItemIds: string[] };
