import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

type ColumnProps = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
};

export function Column({
  gap = spacing.sm,
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
      {...viewProps}
    />
  );
}

type RowProps = ColumnProps & { wrap?: boolean };

export function Row({ align = 'center', wrap = false, style, ...props }: RowProps): ReactNode {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
