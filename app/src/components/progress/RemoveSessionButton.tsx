import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatLongDay } from '../../format/dates';
import { XP_SOURCE_LABELS } from '../../format/progressLabels';
import { useRecord, useStores } from '../../stores/StoresContext';
import { GUTTER } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { useShowToast } from '../Toast';

export function RemoveSessionButton({ sessionId }: { sessionId: string }): ReactNode {
  const stores = useStores();
  const showToast = useShowToast();
  const session = useRecord('session', sessionId);
  if (!session) return null;

  const removeSession = (): void => {
    stores.session.remove(session.id);
    showToast({
      message: `${XP_SOURCE_LABELS[session.kind]} removed`,
      onUndo: () => stores.session.save(session),
    });
  };

  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${session.kind} on ${formatLongDay(session.date)}`}
      size={20}
      color="secondaryText"
      onPress={removeSession}
      style={styles.button}
    />
  );
}

// Negative margins let the full-size touch target overlap the row's padding.
const styles = StyleSheet.create({
  button: { margin: -GUTTER },
});
