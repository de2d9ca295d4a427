import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { mixColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { BALL_POSITION, COURT_PATHS, COURT_VIEW_BOX, PLAYERS, projectPoint } from './courtGeometry';

const FLOOR_TINT_RATIO = 0.28;
const MAX_HEIGHT = 236;
const MIN_HEIGHT = 104;
/** The height of everything else on the welcome step. */
const RESERVED_HEIGHT = 500;

/** A padel court during a lob, with each half in its team's colour. */
export function CourtIllustration(): ReactNode {
  const { colors } = useTheme();
  const { accent, opponent, surface, text } = colors;
  const height = clamp(useWindowDimensions().height - RESERVED_HEIGHT, MIN_HEIGHT, MAX_HEIGHT);
  const ballCenter = projectPoint(BALL_POSITION);

  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={COURT_VIEW_BOX}>
        <Path d={COURT_PATHS.ourHalf} fill={mixColors(accent, surface, FLOOR_TINT_RATIO)} />
        <Path d={COURT_PATHS.theirHalf} fill={mixColors(opponent, surface, FLOOR_TINT_RATIO)} />
        <G fill={text} stroke={text} strokeWidth={0.07} strokeLinejoin="round">
          <Path d={COURT_PATHS.lines} fill="none" strokeOpacity={0.7} />
          <Path d={COURT_PATHS.fence} fill="none" strokeOpacity={0.2} />
          <Path d={COURT_PATHS.glass} fillOpacity={0.07} strokeOpacity={0.4} />
          <Path d={COURT_PATHS.net} fillOpacity={0.25} strokeWidth={0.1} />
        </G>
        {PLAYERS.map(({ color, position }, index) => (
          <G key={index} fill={colors[color]}>
            <Ellipse {...projectPoint(position)} rx={1.1} ry={0.57} fillOpacity={0.25} />
            <Ellipse {...projectPoint(position)} rx={0.6} ry={0.31} />
          </G>
        ))}
        <Path
          d={COURT_PATHS.lob}
          fill="none"
          stroke={accent}
          strokeWidth={0.18}
          strokeLinecap="round"
          strokeDasharray="0.3 0.45"
        />
        <Circle {...ballCenter} r={1} fill={accent} fillOpacity={0.2} />
        <Circle {...ballCenter} r={0.55} fill={accent} />
      </Svg>
    </View>
  );
}
