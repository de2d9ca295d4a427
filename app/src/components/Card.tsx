import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { GUTTER, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactNode {
  const styles = useThemedStyles(createStyles);

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      gap: GUTTER,
      padding: spacing.md,
      borderRadius: radius.md,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
