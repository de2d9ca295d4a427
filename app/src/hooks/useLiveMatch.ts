import { useStore } from 'zustand';

import type { Match } from '../domain/matches/types';
import { replayLog } from '../domain/scoring/replayLog';
import type { Score } from '../domain/scoring/score';
import type { MatchLog } from '../domain/scoring/types';
import { useRecord, useStores } from '../stores/StoresContext';

export type OpenMatch = { match: Match; log: MatchLog; score: Score };

/** The match that is open in Live Score, or `null`. */
export function useLiveMatch(): OpenMatch | null {
  const { matchId, log } = useStore(useStores().liveMatch);
  const match = useRecord('match', matchId);

  return match ? { match, log, score: replayLog(match.format, log) } : null;
}
