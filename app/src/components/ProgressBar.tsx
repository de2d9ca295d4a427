import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';

export type ProgressBarProps = {
  /** From 0 to 1; `null` draws the empty track. */
  ratio: number | null;
  color?: ColorName;
};

/** Decorative: the text beside the bar states its value. */
export function ProgressBar({ ratio, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = clamp(ratio ?? 0, 0, 1) * 100;

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.raisedSurface }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: radius.full },
});
