import {
  countSetsWon,
  DECIDING_POINT_COUNTS,
  getOtherTeam,
  hasGamePoint,
  isOneGameFromSet,
  isSuperTieBreakAt,
  SETS_TO_WIN,
  type Score,
} from './score';
import type { Team } from './types';

const TIE_BREAK_POINTS_PER_END = 6;

/** What the next point can decide. Each team field names the team that would win it. */
export type PointSituation = {
  tieBreak: 'tieBreak' | 'superTieBreak' | null;
  decidingPoint: 'goldenPoint' | 'starPoint' | null;
  breakPointTeam: Team | null;
  /** Also set on a match point. */
  setPointTeam: Team | null;
  matchPointTeam: Team | null;
};

export function getPointSituation(score: Score): PointSituation {
  const situation: PointSituation = {
    tieBreak: score.isTieBreak ? getTieBreakKind(score) : null,
    decidingPoint: score.isTieBreak ? null : getDecidingPoint(score),
    breakPointTeam: null,
    setPointTeam: null,
    matchPointTeam: null,
  };
  if (hasGamePoint(score, 'us')) markGamePoint(situation, score, 'us');
  if (hasGamePoint(score, 'them')) markGamePoint(situation, score, 'them');
  return situation;
}

/** Tells whether the next point is a break, deciding, set or match point, or is in a tie-break. */
export function isPressurePoint(score: Score): boolean {
  const { tieBreak, decidingPoint, breakPointTeam, setPointTeam } = getPointSituation(score);
  return (tieBreak ?? decidingPoint ?? breakPointTeam ?? setPointTeam) !== null;
}

/** Tells whether the teams change ends before the next point. */
export function isChangeOfEnds({ sets, games, points, isTieBreak, matchWinner }: Score): boolean {
  if (matchWinner) return false;
  const pointCount = points.us + points.them;
  if (pointCount > 0) return isTieBreak && pointCount % TIE_BREAK_POINTS_PER_END === 0;
  const latestGames = games.us + games.them > 0 ? games : sets.at(-1);
  return latestGames !== undefined && (latestGames.us + latestGames.them) % 2 === 1;
}

function markGamePoint(situation: PointSituation, score: Score, team: Team): void {
  if (!score.isTieBreak && score.servingTeam === getOtherTeam(team)) {
    situation.breakPointTeam = team;
  }
  if (!isOneGameFromSet(score, team)) return;
  situation.setPointTeam = team;
  if (countSetsWon(score.sets)[team] + 1 === SETS_TO_WIN) situation.matchPointTeam = team;
}

function getTieBreakKind({ format, sets }: Score): PointSituation['tieBreak'] {
  return isSuperTieBreakAt(format, sets.length) ? 'superTieBreak' : 'tieBreak';
}

function getDecidingPoint({
  format: { deuceRule },
  points,
}: Score): PointSituation['decidingPoint'] {
  if (deuceRule === 'advantage' || points.us !== points.them) return null;
  return points.us === DECIDING_POINT_COUNTS[deuceRule] ? deuceRule : null;
}
