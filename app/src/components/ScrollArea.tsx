import type { ReactNode, Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';

import { GUTTER, spacing } from '../theme/tokens';

/** A scroll view with the screen's padding and the gap between cards. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

type VirtualListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** The virtualized form of `ScrollArea`, for any list that grows with use. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      windowSize={5}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, padding: spacing.md, paddingTop: spacing.sm },
});
