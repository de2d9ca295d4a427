import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Match } from '../domain/matches/types';
import type { MatchLog } from '../domain/scoring/types';
import { readMatchLog } from '../stores/matchActions';
import { useRecord, useStores } from '../stores/StoresContext';

type MatchLogState =
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; log: MatchLog };

/** `match` is the record for which the log was read: a newer record can have a newer log. */
type ReadResult = { match: Match; state: MatchLogState };

/** The points and shots of a match. For the match in Live Score, they follow each tap. */
export function useMatchLog(matchId: string): MatchLogState {
  const stores = useStores();
  const match = useRecord('match', matchId);
  const liveLog = useStore(stores.liveMatch, (state) =>
    state.matchId === matchId ? state.log : null,
  );
  const [result, setResult] = useState<ReadResult | null>(null);
  const isReadNeeded = liveLog === null && result?.match !== match;

  useEffect(() => {
    if (!match || !isReadNeeded) return;
    let isCurrent = true;
    const setState = (state: MatchLogState): void => {
      if (isCurrent) setResult({ match, state });
    };
    readMatchLog(stores, match.id).then(
      (log) => setState(log ? { status: 'loaded', log } : { status: 'missing' }),
      () => setState({ status: 'failed', retry: () => setResult(null) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [stores, match, isReadNeeded]);

  if (liveLog) return { status: 'loaded', log: liveLog };
  if (!match) return { status: 'missing' };
  return result?.match === match ? result.state : { status: 'loading' };
}
