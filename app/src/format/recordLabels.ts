import type { RecordKind } from '../domain/statistics/records';
import { formatDuration } from './dates';
import { formatQuantity } from './numbers';

export const RECORDS_EXPLANATION =
  'Your personal bests in the chosen period, each of which opens the match where you set it.';

/** `requirement` says what sets a record that has no value yet. */
export const RECORD_LABELS: Record<RecordKind, { title: string; requirement: string }> = {
  longestWinStreak: { title: 'Longest win streak', requirement: 'Win a match' },
  mostGamesWon: { title: 'Most games in a match', requirement: 'Win a game' },
  largestComeback: {
    title: 'Biggest comeback in a set',
    requirement: 'Win a set from behind, scored live',
  },
  longestPointRun: { title: 'Most points in a row', requirement: 'Score a match live' },
  mostWinners: { title: 'Most winners', requirement: 'Tag a winner while you score' },
  longestMatch: { title: 'Longest match', requirement: 'Score a match live' },
};

export function formatRecordValue(kind: RecordKind, value: number): string {
  switch (kind) {
    case 'longestWinStreak':
      return formatQuantity(value, 'win');
    case 'mostGamesWon':
    case 'largestComeback':
      return formatQuantity(value, 'game');
    case 'longestPointRun':
      return formatQuantity(value, 'point');
    case 'mostWinners':
      return formatQuantity(value, 'winner');
    case 'longestMatch':
      return formatDuration(value);
  }
}
