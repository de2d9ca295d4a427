import type { ShotType } from '../scoring/types';

/** How many of `totalCount` cases we won. For shots: winners among winners and errors. */
export type WinCount = { wonCount: number; totalCount: number };

export type ShotCounts = { winnerCount: number; errorCount: number; inPlayCount: number };

export type ShotTypeCounts = ShotCounts & { type: ShotType };

/** A shot in play, and the winner or error that was tagged next in the same point. */
export type ShotPair = {
  setupType: ShotType;
  finishType: ShotType;
  winnerCount: number;
  errorCount: number;
};

/** Counts that need the serving team are 0 of 0 in a match whose first server is unknown. */
export type PointCounts = {
  points: WinCount;
  servePoints: WinCount;
  returnPoints: WinCount;
  /** Won means held. Tie-breaks are in none of the game counts. */
  serviceGames: WinCount;
  /** Won means broken. */
  returnGames: WinCount;
  deuceGames: WinCount;
  goldenPoints: WinCount;
  starPoints: WinCount;
  /** In each "earned" count, won means converted. */
  breakPointsEarned: WinCount;
  /** In each "faced" count, won means saved. */
  breakPointsFaced: WinCount;
  setPointsEarned: WinCount;
  setPointsFaced: WinCount;
  matchPointsEarned: WinCount;
  matchPointsFaced: WinCount;
};

export type PointSummary = PointCounts & { pointsBySet: WinCount[] };

export type ShotSummary = {
  /** Only the types that were tagged. */
  shotsByType: ShotTypeCounts[];
  accuracy: WinCount;
  accuracyBySet: WinCount[];
  serveAccuracy: WinCount;
  returnAccuracy: WinCount;
  pressureAccuracy: WinCount;
  shotPairs: ShotPair[];
};

/** Every count that statistics need from one match. It is stored, so that Stats reads no log. */
export type MatchSummary = PointSummary &
  ShotSummary & {
    /** Playing time from the first point to the last, or `null` if under a minute. */
    durationMs: number | null;
    /** The most consecutive points that we won. */
    longestPointRun: number;
    /** The largest deficit in games in a set that we went on to win. */
    largestComeback: number;
  };
