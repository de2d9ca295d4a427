import type { Team } from '../domain/scoring/types';
import type { ColorName } from './colors';

export const TEAM_COLORS = { us: 'accent', them: 'opponent' } as const satisfies Record<
  Team,
  ColorName
>;
