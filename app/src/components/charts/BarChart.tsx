import type { ReactNode } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { mixColors, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { ChartFrame, type ChartColumn, type ChartProps } from './ChartFrame';
import { getPlotProps } from './plotLayout';

const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.7;
const BAR_RADIUS = 4;
const UNSELECTED_OPACITIES = { dark: 0.5, light: 0.7 };
/** A segment of zero keeps this share of the axis, so that it differs from a gap. */
const MIN_SEGMENT_RATIO = 0.025;
const EMPTY_SEGMENT = { value: 0, color: 'transparent' };

/** Segments stack from the bottom. A bar without any is a gap. */
export type Bar = ChartColumn & { segments: { value: number; color: ColorName }[] };

type BarChartProps = ChartProps & { bars: readonly Bar[] };

/** Plain or stacked bars, on an axis that starts at 0. */
export function BarChart({ bars, axis, summary, selection }: BarChartProps): ReactNode {
  const { colors, scheme } = useTheme();
  const stackData = bars.map(({ segments }, barIndex) => {
    if (segments.length === 0) return { stacks: [EMPTY_SEGMENT] };
    const opacity = selection.index === barIndex ? 1 : UNSELECTED_OPACITIES[scheme];
    const stacks = segments.map(({ value, color }, index) => {
      const topRadius = index === segments.length - 1 ? BAR_RADIUS : 0;
      return {
        value: Math.max(value, axis.max * MIN_SEGMENT_RATIO),
        color: mixColors(colors[color], colors.surface, opacity),
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
      };
    });
    return { stacks };
  });

  return (
    <ChartFrame
      columns={bars}
      summary={summary}
      selection={selection}
      renderPlot={(plotWidth, columnWidth) => {
        const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
        const gap = columnWidth - barWidth;
        // gifted-charts sets `initialSpacing` as the padding of two nested views, so an empty bar of
        // half a gap centres the bars in their columns instead.
        const spacer = { stacks: [{ ...EMPTY_SEGMENT, barWidth: gap / 2 }], spacing: 0 };
        return (
          <GiftedBarChart
            {...getPlotProps(axis, plotWidth, colors)}
            stackData={[spacer, ...stackData]}
            barWidth={barWidth}
            initialSpacing={0}
            spacing={gap}
            disablePress
          />
        );
      }}
    />
  );
}
