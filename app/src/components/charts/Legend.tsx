import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Layout';

const SWATCH_HEIGHT = 10;

const SWATCHES = {
  bar: { width: SWATCH_HEIGHT, strokeWidth: SWATCH_HEIGHT },
  line: { width: 18, strokeWidth: 2 },
  dashedLine: { width: 18, strokeWidth: 1.5, strokeDasharray: '4 3' },
};

export type LegendEntry = { label: string; color: ColorName; swatch: keyof typeof SWATCHES };

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  const { colors } = useTheme();

  return (
    <Row wrap justify="center" style={{ columnGap: spacing.md }}>
      {entries.map(({ label, color, swatch }) => {
        const { width, ...strokeProps } = SWATCHES[swatch];
        const y = SWATCH_HEIGHT / 2;
        return (
          <Row key={label} gap={6}>
            <Svg width={width} height={SWATCH_HEIGHT}>
              <Line x1={0} x2={width} y1={y} y2={y} stroke={colors[color]} {...strokeProps} />
            </Svg>
            <AppText variant="footnote" color="secondaryText">
              {label}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}
