import fc from 'fast-check';

import { addPoint, addShot, toggleShotOutcome } from '../../src/domain/scoring/matchLog';
import { applyPoint, createInitialScore } from '../../src/domain/scoring/score';
import {
  DEUCE_RULES,
  FINAL_SET_FORMATS,
  SHOT_OUTCOMES,
  SHOT_TYPES,
  TEAMS,
  type MatchLog,
} from '../../src/domain/scoring/types';

export const teamArbitrary = fc.constantFrom(...TEAMS);

export const formatArbitrary = fc.record({
  deuceRule: fc.constantFrom(...DEUCE_RULES),
  finalSetFormat: fc.constantFrom(...FINAL_SET_FORMATS),
});

const tagArbitrary = fc.record({
  type: fc.constantFrom(...SHOT_TYPES),
  outcome: fc.constantFrom(...SHOT_OUTCOMES),
});

const taggedPointsArbitrary = fc.array(
  fc.record({ winner: teamArbitrary, tags: fc.array(tagArbitrary, { maxLength: 2 }) }),
  { minLength: 1, maxLength: 300, size: 'max' },
);

/** A match of at least one point with shot tags, either decided or stopped at any score. */
export const playedMatchArbitrary = fc
  .tuple(formatArbitrary, teamArbitrary, taggedPointsArbitrary)
  .map(([format, firstServingTeam, points]) => {
    let score = createInitialScore(format, firstServingTeam);
    let log: MatchLog = { firstServingTeam, points: [], shots: [] };
    for (const { winner, tags } of points) {
      if (score.matchWinner) break;
      score = applyPoint(score, winner);
      log = addPoint(log, winner, log.points.length * 30_000);
      for (const { type, outcome } of tags) {
        log = addShot(log, type);
        if (outcome !== 'inPlay') log = toggleShotOutcome(log, outcome);
      }
    }
    return { format, log, score };
  });
