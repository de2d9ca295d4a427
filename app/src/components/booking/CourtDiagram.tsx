import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';

const SERVICE_LINES_PATH = 'M10 3v28M48 3v28M10 17h38';
const NET_PATH = 'M29 1.5v31';

type CourtDiagramProps = { isIndoor: boolean; style: StyleProp<ViewStyle> };

/** A padel court from above, scaled to fit the size that `style` gives it. */
export function CourtDiagram({ isIndoor, style }: CourtDiagramProps): ReactNode {
  const { colors } = useTheme();
  const colorName = isIndoor ? 'opponent' : 'accent';
  const lineProps = { stroke: colors[colorName], vectorEffect: 'non-scaling-stroke' } as const;

  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 58 34" style={StyleSheet.absoluteFill}>
        <Rect
          {...lineProps}
          x={1}
          y={3}
          width={56}
          height={28}
          rx={2}
          fill={colors[`${colorName}Tint`]}
          strokeWidth={1.5}
        />
        <Path {...lineProps} d={SERVICE_LINES_PATH} />
        <Path {...lineProps} d={NET_PATH} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
