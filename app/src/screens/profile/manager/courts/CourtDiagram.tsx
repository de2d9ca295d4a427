import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../../theme/ThemeContext';

const SERVICE_LINES_PATH = 'M10 3v28M48 3v28M10 17h38';
const NET_PATH = 'M29 1v32';

/** A padel court from above. */
export function CourtDiagram({ color }: { color: 'accent' | 'opponent' }): ReactNode {
  const { colors } = useTheme();
  const stroke = colors[color];

  return (
    <Svg width={58} height={34} aria-hidden>
      <Rect
        x={1}
        y={3}
        width={56}
        height={28}
        rx={2}
        fill={colors[`${color}Tint`]}
        stroke={stroke}
        strokeWidth={1.5}
      />
      <Path d={SERVICE_LINES_PATH} stroke={stroke} />
      <Path d={NET_PATH} stroke={stroke} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
