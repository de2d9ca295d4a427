import type { RecordKind } from '../../domain/statistics/records';
import type { IconName } from '../Icon';

export const RECORD_ICONS: Record<RecordKind, IconName> = {
  longestWinStreak: 'flame',
  mostGamesWon: 'trophy',
  largestComeback: 'trending-up',
  longestPointRun: 'flash',
  mostWinners: 'star',
  longestMatch: 'time',
};
