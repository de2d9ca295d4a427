import type { Shot, ShotType, Team } from '../../app/src/domain/scoring/types';
import { pickWeighted, type Random } from './random';

/** The share of points that end with the player's own winner or error. */
const FINISH_PROBABILITY = 0.27;
const SETUP_PROBABILITY = 0.35;
const RALLY_TAG_PROBABILITY = 0.08;

/** How often a type is the player's winner or error, relative to the other types. */
type ShotTendency = { type: ShotType; winner: number; error: number; setupTypes: ShotType[] };

export type ShotProfile = ShotTendency[];

export function createShotProfile(hasImprovedBandeja: boolean): ShotProfile {
  const bandejaWeights = hasImprovedBandeja ? { winner: 19, error: 10 } : { winner: 10, error: 18 };
  return [
    { type: 'forehand', winner: 16, error: 16, setupTypes: ['backhand', 'lob'] },
    { type: 'backhand', winner: 9, error: 21, setupTypes: ['forehand', 'lob'] },
    { type: 'volley', winner: 24, error: 16, setupTypes: ['bandeja', 'lob', 'volley'] },
    { type: 'smash', winner: 23, error: 9, setupTypes: ['lob', 'volley', 'bandeja'] },
    { type: 'bandeja', ...bandejaWeights, setupTypes: ['volley', 'bandeja'] },
    { type: 'lob', winner: 6, error: 8, setupTypes: ['backhand', 'forehand'] },
    { type: 'serve', winner: 8, error: 10, setupTypes: [] },
  ];
}

/** Returns the tags of one point: a winner only if we won it, an error only if we lost it. */
export function simulateShots(
  random: Random,
  profile: ShotProfile,
  {
    pointIndex,
    winner,
    servingTeam,
  }: { pointIndex: number; winner: Team; servingTeam: Team | null },
): Shot[] {
  const outcome = winner === 'us' ? 'winner' : 'error';
  const { type, setupTypes } = pickWeighted(
    random,
    profile
      .filter((tendency) => tendency.type !== 'serve' || servingTeam === 'us')
      .map((tendency) => ({ tendency, weight: tendency[outcome] })),
  ).tendency;
  if (random() >= FINISH_PROBABILITY) {
    return random() < RALLY_TAG_PROBABILITY ? [{ pointIndex, type, outcome: 'inPlay' }] : [];
  }

  const finish: Shot = { pointIndex, type, outcome };
  if (setupTypes.length === 0 || random() >= SETUP_PROBABILITY) return [finish];
  const setup = pickWeighted(
    random,
    setupTypes.map((setupType, index) => ({ type: setupType, weight: 1 / (index + 1) })),
  );
  return [{ pointIndex, type: setup.type, outcome: 'inPlay' }, finish];
}
