import type { MatchResult, MatchType } from '../domain/matches/types';
import type { DeuceRule, FinalSetFormat, Team } from '../domain/scoring/types';

export const MATCH_TYPE_LABELS: Record<MatchType, string> = {
  friendly: 'Friendly',
  competitive: 'Competitive',
};

export const RESULT_LABELS: Record<MatchResult, string> = {
  win: 'Won',
  loss: 'Lost',
  none: 'No result',
};

export const TEAM_LABELS: Record<Team, string> = { us: 'Us', them: 'Them' };

export const DEUCE_RULE_LABELS: Record<DeuceRule, string> = {
  advantage: 'Advantage',
  goldenPoint: 'Golden point',
  starPoint: 'Star point',
};

export const FINAL_SET_FORMAT_LABELS: Record<FinalSetFormat, string> = {
  full: 'Full set',
  superTieBreak: 'Super tie-break',
};
