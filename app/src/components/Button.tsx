import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePressGuard, type PressHandler } from '../hooks/usePressGuard';
import type { ColorName, Colors } from '../theme/colors';
import { useTheme, useThemedStyles } from '../theme/ThemeContext';
import { GUTTER, MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'text',
  danger: 'danger',
  link: 'accent',
} as const satisfies Record<string, ColorName>;

export type ButtonAction = { label: string; onPress: PressHandler };

type ButtonProps = ButtonAction & {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** While a promise returned by `onPress` is pending, shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { handlePress, isPending } = usePressGuard(onPress);
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.base, styles[variant], style]}
    >
      {isPending && <ActivityIndicator color={colors[labelColor]} />}
      {!isPending && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant={variant === 'primary' ? 'headline' : 'bodyStrong'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: MIN_TARGET_SIZE,
      minWidth: MIN_TARGET_SIZE,
      paddingHorizontal: GUTTER,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
    },
    primary: { minHeight: 52, paddingHorizontal: spacing.md, backgroundColor: colors.accent },
    secondary: { borderWidth: 1, borderColor: colors.fieldBorder },
    neutral: { borderWidth: 1, borderColor: colors.fieldBorder },
    danger: { borderWidth: 1, borderColor: colors.danger },
    link: { paddingHorizontal: 0 },
  });
