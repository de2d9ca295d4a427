import type { DeuceRule, MatchFormat, SetScore, Team, TeamCounts } from './types';

export const SETS_TO_WIN = 2;
export const SET_INDEXES = [0, 1, 2];
export const THIRD_SET_INDEX = 2;
export const GAMES_TO_WIN = 6;
export const TIE_BREAK_POINTS_TO_WIN = 7;
export const SUPER_TIE_BREAK_POINTS_TO_WIN = 10;
export const MIN_WINNING_LEAD = 2;
/** The number of points that reads "40". */
export const DEUCE_POINT_COUNT = 3;

/** The points that each team has when the next point decides the game. */
export const DECIDING_POINT_COUNTS: Record<DeuceRule, number> = {
  advantage: Infinity,
  goldenPoint: 3,
  starPoint: 5,
};

const ZERO_COUNTS: TeamCounts = { us: 0, them: 0 };

export type Score = {
  format: MatchFormat;
  /** Finished sets only. */
  sets: SetScore[];
  /** Games of the set in progress. */
  games: TeamCounts;
  /** Points won in the game or tie-break in progress: 0, 1, 2, not 0, 15, 30. */
  points: TeamCounts;
  /** Also true in a super tie-break. */
  isTieBreak: boolean;
  /** The team that serves the next point, or `null` if the first server is unknown. */
  servingTeam: Team | null;
  matchWinner: Team | null;
};

export function createInitialScore(format: MatchFormat, firstServingTeam: Team | null): Score {
  return {
    format,
    sets: [],
    games: ZERO_COUNTS,
    points: ZERO_COUNTS,
    isTieBreak: false,
    servingTeam: firstServingTeam,
    matchWinner: null,
  };
}

/** Returns the score after `winner` takes the next point. A decided match does not change. */
export function applyPoint(score: Score, winner: Team): Score {
  if (score.matchWinner) return score;
  if (!hasGamePoint(score, winner)) return continueGame(score, winner);
  return isOneGameFromSet(score, winner) ? finishSet(score, winner) : finishGame(score, winner);
}

/** Tells whether the next point would give `team` the game or tie-break in progress. */
export function hasGamePoint(score: Score, team: Team): boolean {
  const pointCount = score.points[team];
  if (pointCount < DEUCE_POINT_COUNT) return false;
  const isLeading = pointCount > score.points[getOtherTeam(team)];
  if (!score.isTieBreak) {
    return isLeading || pointCount === DECIDING_POINT_COUNTS[score.format.deuceRule];
  }
  const pointsToWin = isSuperTieBreakAt(score.format, score.sets.length)
    ? SUPER_TIE_BREAK_POINTS_TO_WIN
    : TIE_BREAK_POINTS_TO_WIN;
  return isLeading && pointCount + 1 >= pointsToWin;
}

export function isOneGameFromSet({ games, isTieBreak }: Score, team: Team): boolean {
  return isTieBreak || (games[team] + 1 >= GAMES_TO_WIN && games[team] > games[getOtherTeam(team)]);
}

/** Tells whether `format` replaces the set at `setIndex` with a super tie-break. */
export function isSuperTieBreakAt(format: MatchFormat, setIndex: number): boolean {
  return format.finalSetFormat === 'superTieBreak' && setIndex === THIRD_SET_INDEX;
}

export function getOtherTeam(team: Team): Team {
  return team === 'us' ? 'them' : 'us';
}

export function getLeader(counts: TeamCounts): Team | null {
  if (counts.us === counts.them) return null;
  return counts.us > counts.them ? 'us' : 'them';
}

export function isSetWonByUs(finishedSet: SetScore): boolean {
  return finishedSet.us > finishedSet.them;
}

export function countSetsWon(finishedSets: SetScore[]): TeamCounts {
  const wonCount = finishedSets.filter(isSetWonByUs).length;
  return { us: wonCount, them: finishedSets.length - wonCount };
}

export function getMatchWinner(finishedSets: SetScore[]): Team | null {
  const setsWon = countSetsWon(finishedSets);
  return Math.max(setsWon.us, setsWon.them) >= SETS_TO_WIN ? getLeader(setsWon) : null;
}

function continueGame(score: Score, winner: Team): Score {
  const points = incrementCount(score.points, winner);
  const isServeChange = score.isTieBreak && (points.us + points.them) % 2 === 1;
  return {
    ...score,
    points,
    servingTeam: isServeChange ? getReceivingTeam(score) : score.servingTeam,
  };
}

function finishGame(score: Score, winner: Team): Score {
  const games = incrementCount(score.games, winner);
  return {
    ...score,
    games,
    points: ZERO_COUNTS,
    isTieBreak: games.us === GAMES_TO_WIN && games.them === GAMES_TO_WIN,
    servingTeam: getReceivingTeam(score),
  };
}

function finishSet(score: Score, winner: Team): Score {
  const set: SetScore = incrementCount(score.games, winner);
  if (score.isTieBreak) set.tieBreak = incrementCount(score.points, winner);
  const sets = [...score.sets, set];
  const matchWinner = getMatchWinner(sets);
  return {
    format: score.format,
    sets,
    games: ZERO_COUNTS,
    points: ZERO_COUNTS,
    isTieBreak: !matchWinner && isSuperTieBreakAt(score.format, sets.length),
    servingTeam: isOpeningTeamServing(score) ? getReceivingTeam(score) : score.servingTeam,
    matchWinner,
  };
}

/** The team that opens a tie-break serves its points 1, 4, 5, 8, 9 and so on. */
function isOpeningTeamServing({ isTieBreak, points }: Score): boolean {
  const pointNumber = points.us + points.them + 1;
  return !isTieBreak || pointNumber % 4 < 2;
}

function getReceivingTeam({ servingTeam }: Score): Team | null {
  return servingTeam && getOtherTeam(servingTeam);
}

function incrementCount({ us, them }: TeamCounts, team: Team): TeamCounts {
  return team === 'us' ? { us: us + 1, them } : { us, them: them + 1 };
}
