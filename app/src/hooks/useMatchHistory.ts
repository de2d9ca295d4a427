import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Match } from '../domain/matches/types';
import { useRecords, useStores } from '../stores/StoresContext';

/**
 * Every match, as of the last time that the calling screen was focused. Screens derive statistics
 * from this in `useMemo`, so those mounted behind Live Score recompute nothing during a match.
 */
export function useMatchHistory(): readonly Match[] {
  const matches = useRecords('match');
  const isFocused = useIsFocused();
  const { liveMatch } = useStores();
  // A caller that mounts behind Live Score, as Match Detail's analysis does, starts with no matches.
  const [lastFocusedMatches, setLastFocusedMatches] = useState(() =>
    isFocused || liveMatch.getState().matchId === null ? matches : [],
  );

  if (isFocused && lastFocusedMatches !== matches) setLastFocusedMatches(matches);
  return isFocused ? matches : lastFocusedMatches;
}
