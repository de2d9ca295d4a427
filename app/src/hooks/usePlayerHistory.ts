import { useMemo } from 'react';

import { createPlayerHistory, type PlayerHistory } from '../domain/statistics/playerHistory';
import { useProfile } from '../stores/profile';
import { useRecords } from '../stores/StoresContext';
import { useMatchHistory } from './useMatchHistory';

export function usePlayerHistory(): PlayerHistory {
  const matches = useMatchHistory();
  const mates = useRecords('mate');
  const { selfLevel } = useProfile();

  return useMemo(() => createPlayerHistory(matches, mates, selfLevel), [matches, mates, selfLevel]);
}
