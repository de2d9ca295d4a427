import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { textVariants, type TextVariant } from '../theme/tokens';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // flexShrink makes text wrap inside a row instead of pushing its siblings off the screen.
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  ...textVariants,
});
