import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

type RingProps = {
  /** From 0 to 1; `null` draws the empty track. */
  ratio: number | null;
  /** The figure in the centre, of up to four characters. */
  text: string;
  accessibilityLabel: string;
  size?: number;
  color?: ColorName;
};

export function Ring({
  ratio,
  text,
  accessibilityLabel,
  size = 104,
  color = 'accent',
}: RingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size / 10;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const arcLength = circumference * clamp(ratio ?? 0, 0, 1);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.raisedSurface} />
        {arcLength > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={`${arcLength} ${circumference}`}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant="title" allowFontScaling={false} style={{ fontSize: size * 0.26 }}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
