import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatQuantity } from '../format/numbers';
import { useStores } from '../stores/StoresContext';
import { spacing } from '../theme/tokens';
import { Banner } from './Banner';

export function StorageBanners(): ReactNode {
  const { storageStatus } = useStores();
  const status = useStore(
    storageStatus,
    useShallow((state) => state),
  );

  if (status.hasWriteFailed) {
    return (
      <Banner
        tone="danger"
        message="Your latest changes are not saved yet. Free up space on this phone, then retry."
        action={{ label: 'Retry', onPress: status.retryWrites }}
        style={styles.banner}
      />
    );
  }
  if (status.unreadableCount > status.dismissedUnreadableCount) {
    return (
      <Banner
        tone="danger"
        message={`${formatQuantity(status.unreadableCount, 'saved record')} could not be read. Nothing was deleted, and the rest is here.`}
        action={{ label: 'Dismiss', onPress: status.dismissUnreadableNotice }}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
});
