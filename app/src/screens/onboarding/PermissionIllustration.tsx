import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle as SvgCircle } from 'react-native-svg';

import { Circle } from '../../components/Circle';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { useTheme } from '../../theme/ThemeContext';
import type { PermissionPrompt } from './permissionPrompts';

const MAX_SIZE = 300;
const MIN_SIZE = 140;
/** The height of everything else on a permission step. */
const RESERVED_HEIGHT = 480;

const SECONDARY_ICON_POSITIONS = [
  { left: '7%', top: '11%' },
  { left: '77%', top: '22%' },
  { left: '24%', top: '78%' },
] as const;

type PermissionIllustrationProps = Pick<PermissionPrompt, 'icon' | 'secondaryIcons'>;

/** An icon inside concentric rings, sized to the height that the step leaves free. */
export function PermissionIllustration({
  icon,
  secondaryIcons,
}: PermissionIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const size = clamp(useWindowDimensions().height - RESERVED_HEIGHT, MIN_SIZE, MAX_SIZE);
  const ring = { cx: 50, cy: 50, fill: colors.accent, stroke: colors.accent, strokeWidth: 0.3 };

  return (
    <View aria-hidden style={[styles.centered, styles.container]}>
      <View style={[styles.centered, { width: size, height: size }]}>
        <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <SvgCircle {...ring} r={46} fillOpacity={0.02} strokeOpacity={0.2} />
          <SvgCircle {...ring} r={35} fillOpacity={0.04} strokeOpacity={0.3} />
          <SvgCircle {...ring} r={24} fillOpacity={0.1} strokeOpacity={0.45} />
        </Svg>
        <Circle size={size * 0.3} color="accent">
          <Icon name={icon} size={size * 0.15} color="onAccent" />
        </Circle>
        {secondaryIcons.map((name, index) => (
          <View key={index} style={[styles.secondaryIcon, SECONDARY_ICON_POSITIONS[index]]}>
            <IconCircle name={name} size={size * 0.17} color="opponent" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  secondaryIcon: { position: 'absolute' },
});
