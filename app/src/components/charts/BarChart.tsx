import type { ReactNode } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { mixColors, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { getPlotProps } from './chartAxis';
import { ChartFrame, type ChartColumn, type ChartProps } from './ChartFrame';

const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.7;
const BAR_RADIUS = 4;
const UNSELECTED_OPACITY = 0.55;
/** A segment of zero keeps this share of the axis, so that it differs from a gap. */
const MIN_SEGMENT_RATIO = 0.025;

/** Segments stack from the bottom. A bar without any is a gap. */
export type Bar = ChartColumn & { segments: { value: number; color: ColorName }[] };

type BarChartProps = ChartProps & { bars: readonly Bar[] };

/** Plain or stacked bars, on an axis that starts at 0. */
export function BarChart({ bars, axis, summary, selection }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const stackData = bars.map(({ segments }, barIndex) => {
    if (segments.length === 0) return { stacks: [{ value: 0, color: 'transparent' }] };
    const opacity = !selection || selection.index === barIndex ? 1 : UNSELECTED_OPACITY;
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
        return (
          <GiftedBarChart
            {...getPlotProps(axis, plotWidth, colors)}
            stackData={stackData}
            barWidth={barWidth}
            initialSpacing={(columnWidth - barWidth) / 2}
            spacing={columnWidth - barWidth}
            disablePress
          />
        );
      }}
    />
  );
}
