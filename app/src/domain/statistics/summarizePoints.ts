import { getPointSituation } from '../scoring/pointSituation';
import { isLastPointOfGame, type PlayedPoint } from '../scoring/replayLog';
import { DEUCE_POINT_COUNT, type Score } from '../scoring/score';
import type { PointSummary } from './matchSummary';
import { createWinCount, recordCase } from './winCount';

/** The count that a case goes to, by the team that serves or that has the chance. */
const SERVE_POINT_KEYS = { us: 'servePoints', them: 'returnPoints' } as const;
const SERVE_GAME_KEYS = { us: 'serviceGames', them: 'returnGames' } as const;
const BREAK_POINT_KEYS = { us: 'breakPointsEarned', them: 'breakPointsFaced' } as const;
const SET_POINT_KEYS = { us: 'setPointsEarned', them: 'setPointsFaced' } as const;
const MATCH_POINT_KEYS = { us: 'matchPointsEarned', them: 'matchPointsFaced' } as const;

export function summarizePoints(playedPoints: PlayedPoint[]): PointSummary {
  const summary = createPointSummary();
  for (const point of playedPoints) {
    const { scoreBefore } = point;
    const isWon = point.winner === 'us';
    recordPoint(summary, scoreBefore, isWon);
    if (!scoreBefore.isTieBreak && isLastPointOfGame(point))
      recordGame(summary, scoreBefore, isWon);
  }
  return summary;
}

function recordPoint(summary: PointSummary, score: Score, isWon: boolean): void {
  const { decidingPoint, breakPointTeam, setPointTeam, matchPointTeam } = getPointSituation(score);
  recordCase(summary.points, isWon);
  recordCase((summary.pointsBySet[score.sets.length] ??= createWinCount()), isWon);
  if (score.servingTeam) recordCase(summary[SERVE_POINT_KEYS[score.servingTeam]], isWon);
  if (decidingPoint === 'goldenPoint') recordCase(summary.goldenPoints, isWon);
  if (decidingPoint === 'starPoint') recordCase(summary.starPoints, isWon);
  if (breakPointTeam) recordCase(summary[BREAK_POINT_KEYS[breakPointTeam]], isWon);
  if (setPointTeam) recordCase(summary[SET_POINT_KEYS[setPointTeam]], isWon);
  if (matchPointTeam) recordCase(summary[MATCH_POINT_KEYS[matchPointTeam]], isWon);
}

function recordGame(summary: PointSummary, { servingTeam, points }: Score, isWon: boolean): void {
  if (servingTeam) recordCase(summary[SERVE_GAME_KEYS[servingTeam]], isWon);
  if (Math.min(points.us, points.them) >= DEUCE_POINT_COUNT) recordCase(summary.deuceGames, isWon);
}

function createPointSummary(): PointSummary {
  return {
    points: createWinCount(),
    servePoints: createWinCount(),
    returnPoints: createWinCount(),
    serviceGames: createWinCount(),
    returnGames: createWinCount(),
    deuceGames: createWinCount(),
    goldenPoints: createWinCount(),
    starPoints: createWinCount(),
    breakPointsEarned: createWinCount(),
    breakPointsFaced: createWinCount(),
    setPointsEarned: createWinCount(),
    setPointsFaced: createWinCount(),
    matchPointsEarned: createWinCount(),
    matchPointsFaced: createWinCount(),
    pointsBySet: [],
  };
}
