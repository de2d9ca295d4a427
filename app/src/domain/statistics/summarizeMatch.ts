import { replayPoints, type PlayedPoint } from '../scoring/replayLog';
import { createInitialScore, isSetWonByUs } from '../scoring/score';
import type { MatchFormat, MatchLog, PointEvent } from '../scoring/types';
import type { MatchSummary } from './matchSummary';
import { summarizePoints } from './summarizePoints';
import { summarizeShots } from './summarizeShots';

/** A longer interval between two points is an interruption, such as a match resumed next day. */
const MAX_POINT_INTERVAL_MS = 30 * 60_000;
/** A shorter duration means that the points were not scored during play. */
const MIN_DURATION_MS = 60_000;

export function summarizeMatch(format: MatchFormat, log: MatchLog): MatchSummary {
  const playedPoints = replayPoints(format, log);
  return {
    ...summarizePoints(playedPoints),
    ...summarizeShots(log.shots, playedPoints, createInitialScore(format, log.firstServingTeam)),
    durationMs: measureDurationMs(log.points),
    longestPointRun: findLongestPointRun(playedPoints),
    largestComeback: findLargestComeback(playedPoints),
  };
}

function measureDurationMs(points: PointEvent[]): number | null {
  let durationMs = 0;
  let previousTimestampMs = points[0]?.timestampMs ?? 0;
  for (const { timestampMs } of points) {
    const intervalMs = timestampMs - previousTimestampMs;
    if (intervalMs > 0 && intervalMs <= MAX_POINT_INTERVAL_MS) durationMs += intervalMs;
    previousTimestampMs = timestampMs;
  }
  return durationMs >= MIN_DURATION_MS ? durationMs : null;
}

function findLongestPointRun(playedPoints: PlayedPoint[]): number {
  let longestRun = 0;
  let currentRun = 0;
  for (const { winner } of playedPoints) {
    currentRun = winner === 'us' ? currentRun + 1 : 0;
    if (currentRun > longestRun) longestRun = currentRun;
  }
  return longestRun;
}

function findLargestComeback(playedPoints: PlayedPoint[]): number {
  const finishedSets = playedPoints.at(-1)?.scoreAfter.sets ?? [];
  const isSetWon = finishedSets.map(isSetWonByUs);
  let largestDeficit = 0;
  for (const { scoreBefore } of playedPoints) {
    const deficit = scoreBefore.games.them - scoreBefore.games.us;
    if (deficit > largestDeficit && isSetWon[scoreBefore.sets.length]) largestDeficit = deficit;
  }
  return largestDeficit;
}
