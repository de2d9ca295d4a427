import Ionicons from '@expo/vector-icons/Ionicons';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import type { BadgeCode } from '../../domain/progress/types';
import { getMedalColors } from '../../theme/medalColors';
import { useTheme } from '../../theme/ThemeContext';
import type { IconName } from '../Icon';
import { Column } from '../Layout';

const OUTER_HEXAGON = '50,3 90.7,26.5 90.7,73.5 50,97 9.3,73.5 9.3,26.5';
const INNER_HEXAGON = '50,12 82.9,31 82.9,69 50,88 17.1,69 17.1,31';

const SYMBOLS: Record<BadgeCode, IconName> = {
  first_win: 'trophy',
  streak_7: 'flame',
  streak_30: 'bonfire',
  longest_streak: 'trending-up',
  highest_score: 'star',
  matches_10: 'tennisball',
  matches_50: 'ribbon',
  first_journal: 'book',
};

type MedalProps = { code: BadgeCode; size: number; isEarned?: boolean };

/** Decorative: the text beside the medal names the badge and its state. */
export function Medal({ code, size, isEarned = true }: MedalProps): ReactNode {
  const medalColors = getMedalColors(useTheme().colors, isEarned);
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;

  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={medalColors.highlight} />
            <Stop offset="0.9" stopColor={medalColors.shade} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={OUTER_HEXAGON}
          fill={gradient}
          stroke={gradient}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Polygon
          points={INNER_HEXAGON}
          fill="none"
          stroke={medalColors.engraving}
          strokeWidth={1.2}
        />
      </Svg>
      <Ionicons
        name={isEarned ? SYMBOLS[code] : 'lock-closed'}
        size={size * 0.38}
        color={medalColors.symbol}
      />
    </Column>
  );
}
