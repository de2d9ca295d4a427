import type { Instant, LocalDate } from '../calendar/localDate';
import type { MatchFormat, SetScore } from '../scoring/types';
import type { MatchSummary } from '../statistics/matchSummary';

export const MATCH_TYPES = ['friendly', 'competitive'] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

export const MATCH_RESULTS = ['win', 'loss', 'none'] as const;
export type MatchResult = (typeof MATCH_RESULTS)[number];

/** The fields that a match has in every status. */
export type MatchDetails = {
  id: string;
  bookingId: string | null;
  startAt: Instant;
  format: MatchFormat;
  type: MatchType;
  partnerId: string | null;
  opponentIds: [string, string];
  createdAt: Instant;
};

export type MatchSets = {
  /** Finished sets only. */
  sets: SetScore[];
  /** The set in progress when play stopped. Its games count in statistics; the set does not. */
  unfinishedSet: SetScore | null;
};

export type PlannedMatch = MatchDetails & { status: 'planned' };

export type LiveMatch = MatchDetails & {
  status: 'live';
  /** The `startAt` before scoring began. A match that was reopened has none. */
  plannedStartAt?: Instant;
};

export type AbandonedMatch = MatchDetails & MatchSets & { status: 'abandoned' };

export type CompletedMatch = MatchDetails &
  MatchSets & {
    status: 'completed';
    result: MatchResult;
    /** The day of `startAt` where the match was played, so that travel does not move it. */
    playedDate: LocalDate;
    /** The levels of `opponentIds` at completion. */
    opponentLevels: [number | null, number | null];
    /** `null` for a match entered by result, which has no point log. */
    summary: MatchSummary | null;
  };

export type Match = PlannedMatch | LiveMatch | CompletedMatch | AbandonedMatch;
