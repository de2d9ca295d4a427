import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** The phone's network state, as `QueryProvider` reports it to the query client. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
