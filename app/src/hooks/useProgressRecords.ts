import { useMemo } from 'react';

import type { ProgressRecords } from '../domain/progress/types';
import { useRecords } from '../stores/StoresContext';
import { usePlayerHistory } from './usePlayerHistory';

export function useProgressRecords(): ProgressRecords {
  const { matches } = usePlayerHistory();
  const sessions = useRecords('session');
  const journalEntries = useRecords('journalEntry');

  return useMemo(
    () => ({ matches, sessions, journalEntries }),
    [matches, sessions, journalEntries],
  );
}
