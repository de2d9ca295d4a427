import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Calls `refetch` every `intervalMs` while the screen is focused. */
export function usePolling(refetch: () => unknown, intervalMs: number): void {
  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(() => refetch(), intervalMs);
      return () => clearInterval(interval);
    }, [refetch, intervalMs]),
  );
}
