import { applyPoint, createInitialScore, type Score } from './score';
import type { MatchFormat, MatchLog, Team } from './types';

export type PlayedPoint = { winner: Team; scoreBefore: Score; scoreAfter: Score };

/** Returns the score after the last point of `log`. */
export function replayLog(format: MatchFormat, log: MatchLog): Score {
  return log.points.reduce(
    (score, point) => applyPoint(score, point.winner),
    createInitialScore(format, log.firstServingTeam),
  );
}

/** Returns each point of `log` with the scores around it, up to the point that won the match. */
export function replayPoints(format: MatchFormat, log: MatchLog): PlayedPoint[] {
  const playedPoints: PlayedPoint[] = [];
  let scoreBefore = createInitialScore(format, log.firstServingTeam);
  for (const { winner } of log.points) {
    if (scoreBefore.matchWinner) break;
    const scoreAfter = applyPoint(scoreBefore, winner);
    playedPoints.push({ winner, scoreBefore, scoreAfter });
    scoreBefore = scoreAfter;
  }
  return playedPoints;
}

/** Tells whether the point ended a game or a tie-break. */
export function isLastPointOfGame({ scoreAfter }: PlayedPoint): boolean {
  return scoreAfter.points.us + scoreAfter.points.them === 0;
}
