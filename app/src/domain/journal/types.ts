import type { Instant, LocalDate } from '../calendar/localDate';

export type JournalEntry = {
  id: string;
  matchId: string | null;
  title: string;
  notes: string;
  tactics: string;
  keyMoments: string;
  tags: string[];
  createdDate: LocalDate;
  updatedAt: Instant;
};
