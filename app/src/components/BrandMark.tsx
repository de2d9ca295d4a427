import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from '../theme/brandMark';
import { useTheme } from '../theme/ThemeContext';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX} aria-hidden>
      <Path d={BRAND_MARK_PATH} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}
