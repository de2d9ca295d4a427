import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';
import type { ConfirmOptions } from '../services/types';

const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard Changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep Editing',
  isDestructive: true,
};

/**
 * Asks before a screen with unsaved changes is left. Call the returned `allowLeaving` after a save
 * or a deletion, before navigating.
 */
export function useLeaveGuard(hasChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await dialogs.confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}

/** Returns a sheet's close handler, which asks first when there are unsaved changes. */
export function useGuardedClose(hasChanges: boolean, onClose: () => void): () => Promise<void> {
  const { dialogs } = useServices();

  return async () => {
    if (!hasChanges || (await dialogs.confirm(DISCARD_CONFIRMATION))) onClose();
  };
}
