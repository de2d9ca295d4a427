import type { Mate } from '../../app/src/domain/players/types';

/** `weight` is how often the mate plays, relative to the others in the same list. */
type WeightedMate = { mate: Mate; weight: number };

export const SAMPLE_PLAYER = { displayName: 'Marta', selfLevel: 3 };

export const SAMPLE_PARTNERS = [
  createMate('leo', 'Leo', 3.8, 10, 'Plays the left side. Free on Tuesdays and Thursdays.'),
  createMate('irene', 'Irene', 3.3, 5, 'Left-handed, so she takes the right side.'),
  createMate('tomas', 'Tomás', 3, 3),
  createMate('kim', 'Kim', null, 1),
];

export const SAMPLE_OPPONENTS = [
  createMate('ana', 'Ana', 3.5, 4, 'Lobs on almost every return.'),
  createMate('pablo', 'Pablo', 3.2, 4),
  createMate('sofia', 'Sofia', 4.5, 3),
  createMate('nils', 'Nils', 4.8, 2, 'Big smash. Keep the lobs deep.'),
  createMate('carmen', 'Carmen', 2.5, 3),
  createMate('diego', 'Diego', 4.2, 2),
  createMate('elena', 'Elena', 2.3, 3),
  createMate('hugo', 'Hugo', 3, 2),
  createMate('lucia', 'Lucía', 3.6, 2),
  createMate('marco', 'Marco', 2.2, 2),
  createMate('noor', 'Noor', null, 1),
  createMate('javi', 'Javi', null, 1),
];

function createMate(
  key: string,
  name: string,
  level: number | null,
  weight: number,
  note = '',
): WeightedMate {
  return { mate: { id: `sample-mate-${key}`, name, level, note, isDeleted: false }, weight };
}
