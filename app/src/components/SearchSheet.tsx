import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';

import { spacing } from '../theme/tokens';
import { Divider } from './Divider';
import { TextField } from './form/TextField';
import { VirtualList } from './ScrollArea';
import { Sheet } from './Sheet';

type SearchSheetProps<Item> = FlatListProps<Item> &
  Pick<ComponentProps<typeof Sheet>, 'title' | 'onClose' | 'footer'> & {
    searchField: ComponentProps<typeof TextField>;
  };

/** A sheet with a search field above a virtualized list of rows. */
export function SearchSheet<Item>({
  title,
  onClose,
  footer,
  searchField,
  ...listProps
}: SearchSheetProps<Item>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} footer={footer} isScrollable={false}>
      <View style={styles.inset}>
        <TextField autoCorrect={false} returnKeyType="search" {...searchField} />
      </View>
      <VirtualList
        ItemSeparatorComponent={Divider}
        style={styles.list}
        contentContainerStyle={styles.inset}
        {...listProps}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  // A constant basis keeps the search field still while the number of results changes.
  list: { flexBasis: 400 },
});
