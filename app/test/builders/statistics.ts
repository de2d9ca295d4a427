import type { Match } from '../../src/domain/matches/types';
import { createPlayerHistory, type PlayerHistory } from '../../src/domain/statistics/playerHistory';
import {
  createStatsScope,
  DEFAULT_STATS_FILTER,
  type StatsFilter,
  type StatsScope,
} from '../../src/domain/statistics/statsScope';
import { buildMate } from './matches';

const TODAY = '2027-01-07';
const MATES = ['Leo', 'Irene', 'Ana', 'Pablo', 'Nils'].map((name) =>
  buildMate({ id: name.toLowerCase(), name }),
);

/** Builds the history of a player without a self-rated level, whose mates have no level. */
export function buildHistory(matches: Match[]): PlayerHistory {
  return createPlayerHistory(matches, MATES, null);
}

/** Builds the scope of `filter` on Thursday 7 January 2027. */
export function buildScope(matches: Match[], filter: Partial<StatsFilter> = {}): StatsScope {
  return createStatsScope(buildHistory(matches), { ...DEFAULT_STATS_FILTER, ...filter }, TODAY);
}
