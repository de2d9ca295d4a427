import type { Instant } from '../calendar/localDate';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 7;

export const HANDS = ['right', 'left'] as const;
export type Hand = (typeof HANDS)[number];

export type Profile = {
  id: string;
  displayName: string;
  hand: Hand;
  selfLevel: number | null;
  createdAt: Instant;
};

export type Mate = {
  id: string;
  name: string;
  level: number | null;
  note: string;
  /** A deleted mate leaves the pickers; the record stays so that past matches keep the name. */
  isDeleted: boolean;
};
