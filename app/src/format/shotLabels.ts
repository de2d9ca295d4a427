import type { ShotType } from '../domain/scoring/types';

export const SHOT_TYPE_LABELS: Record<ShotType, string> = {
  forehand: 'Forehand',
  backhand: 'Backhand',
  volley: 'Volley',
  smash: 'Smash',
  bandeja: 'Bandeja',
  lob: 'Lob',
  serve: 'Serve',
};
