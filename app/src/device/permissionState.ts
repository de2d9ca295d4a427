import type { PermissionState } from '../services/types';

type PermissionResponse = { status: string; canAskAgain: boolean };

/** Android reports `denied` before the first notification prompt, so `canAskAgain` decides. */
export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
