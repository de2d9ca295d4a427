import type { Hand } from '../domain/players/types';

export const HAND_LABELS: Record<Hand, string> = { right: 'Right-handed', left: 'Left-handed' };
