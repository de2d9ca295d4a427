import { useNavigation } from '@react-navigation/native';

import { useLeaveGuard } from './useUnsavedChanges';

/**
 * Asks before an editor with unsaved changes is left, and returns the function that closes it
 * without asking, after a save or a deletion.
 */
export function useCloseEditor(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { allowLeaving } = useLeaveGuard(hasChanges);

  return () => {
    // After a second press, or a save that outlasts the screen, `goBack` would close another one.
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  };
}
