import type { MatchResult, MatchType } from '../domain/matches/types';

export const MATCH_TYPE_LABELS: Record<MatchType, string> = {
  friendly: 'Friendly',
  competitive: 'Competitive',
};

export const RESULT_LABELS: Record<MatchResult, string> = {
  win: 'Won',
  loss: 'Lost',
  none: 'No result',
};
