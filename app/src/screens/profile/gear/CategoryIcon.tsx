import type { ReactNode } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { Circle } from '../../../components/Circle';
import { IconCircle } from '../../../components/IconCircle';
import type { GearCategory } from '../../../domain/gear/types';
import { useTheme } from '../../../theme/ThemeContext';

const CIRCLE_SIZE = 44;

const ICON_NAMES = {
  shoes: 'footsteps',
  balls: 'tennisball',
  bag: 'bag-handle',
  accessory: 'watch',
} as const;

const RACKET_HOLES = [
  { cx: 10.5, cy: 5.4 },
  { cx: 13.5, cy: 5.4 },
  { cx: 9, cy: 8 },
  { cx: 12, cy: 8 },
  { cx: 15, cy: 8 },
  { cx: 10.5, cy: 10.6 },
  { cx: 13.5, cy: 10.6 },
];

export function CategoryIcon({ category }: { category: GearCategory }): ReactNode {
  if (category === 'racket') return <RacketIcon />;
  return <IconCircle name={ICON_NAMES[category]} size={CIRCLE_SIZE} />;
}

/** The icon font has no racket. */
function RacketIcon(): ReactNode {
  const { colors } = useTheme();

  return (
    <Circle size={CIRCLE_SIZE} color="accentTint" aria-hidden>
      <Svg width={28} height={28} viewBox="0 0 24 24">
        <G transform="rotate(40 12 12)">
          <Ellipse cx={12} cy={8} rx={6.6} ry={7} fill={colors.accent} />
          <Path d="M7.6 13 10.7 17.5V23.5H13.3V17.5L16.4 13Z" fill={colors.accent} />
          {RACKET_HOLES.map((center, index) => (
            <Ellipse key={index} {...center} rx={0.85} ry={0.85} fill={colors.surface} />
          ))}
        </G>
      </Svg>
    </Circle>
  );
}
