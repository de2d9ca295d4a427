import { isChangeOfEnds } from '../../app/src/domain/scoring/pointSituation';
import { applyPoint, createInitialScore, type Score } from '../../app/src/domain/scoring/score';
import type { MatchFormat, MatchLog } from '../../app/src/domain/scoring/types';
import { pickInteger, type Random } from './random';
import { simulateShots, type ShotProfile } from './simulateShots';

const SERVE_ADVANTAGE = 0.07;
const MIN_POINT_SECONDS = 18;
const MAX_POINT_SECONDS = 42;
const CHANGE_OF_ENDS_MS = 50_000;

type SimulationOptions = {
  format: MatchFormat;
  startMs: number;
  /** Play stops after this time, even in the middle of a game. */
  maxDurationMs: number;
  /** Our probability of winning a point, averaged over serve and return. */
  pointWinProbability: number;
  /** `null` for a match without tags. */
  shotProfile: ShotProfile | null;
};

/** Plays one match point by point through the app's scoring rules. */
export function simulateMatch(
  random: Random,
  { format, startMs, maxDurationMs, pointWinProbability, shotProfile }: SimulationOptions,
): { log: MatchLog; score: Score } {
  const log: MatchLog = { firstServingTeam: random() < 0.5 ? 'us' : 'them', points: [], shots: [] };
  let score = createInitialScore(format, log.firstServingTeam);
  let elapsedMs = 0;
  while (!score.matchWinner && elapsedMs < maxDurationMs) {
    const { servingTeam } = score;
    const serveEffect = servingTeam === 'us' ? SERVE_ADVANTAGE : -SERVE_ADVANTAGE;
    const winner = random() < pointWinProbability + serveEffect ? 'us' : 'them';
    const pointIndex = log.points.length;
    elapsedMs += pickInteger(random, MIN_POINT_SECONDS, MAX_POINT_SECONDS) * 1000;
    log.points.push({ winner, timestampMs: startMs + elapsedMs });
    if (shotProfile) {
      log.shots.push(...simulateShots(random, shotProfile, { pointIndex, winner, servingTeam }));
    }
    score = applyPoint(score, winner);
    if (isChangeOfEnds(score)) elapsedMs += CHANGE_OF_ENDS_MS;
  }
  return { log, score };
}
