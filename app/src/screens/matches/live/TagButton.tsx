import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

const APPEARANCES = {
  plain: { text: 'text', fill: 'raisedSurface', border: 'raisedSurface' },
  highlighted: { text: 'accent', fill: 'accentTint', border: 'accent' },
  outlined: { text: 'text', fill: 'surface', border: 'fieldBorder' },
  winner: { text: 'onAccent', fill: 'accent', border: 'accent' },
  error: { text: 'onAccent', fill: 'danger', border: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

type TagButtonProps = ComponentProps<typeof Touchable> & {
  label: string;
  appearance: keyof typeof APPEARANCES;
};

/** A shot type or an outcome. It fills its whole touch target, for a hurried thumb. */
export function TagButton({
  label,
  appearance,
  style,
  ...pressableProps
}: TagButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border } = APPEARANCES[appearance];

  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...pressableProps}
    >
      <AppText
        variant="captionStrong"
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
