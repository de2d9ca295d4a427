import { range } from 'es-toolkit';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import type { Colors } from '../../theme/colors';
import { textVariants } from '../../theme/tokens';

export const AXIS_LABEL_WIDTH = 30;
const PLOT_HEIGHT = 112;
/** Room for a dot or a label at the top of the axis. */
export const PLOT_MARGIN = 8;
export const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;

/** `max - min` must be a whole multiple of `step`. */
export type ChartAxis = {
  min: number;
  max: number;
  step: number;
  formatLabel?: (value: number) => string;
};

export const PERCENT_AXIS: ChartAxis = { min: 0, max: 100, step: 50 };

/** Returns the smallest axis of two whole steps that holds every value in `counts`. */
export function createCountAxis(counts: readonly number[]): ChartAxis {
  const step = Math.ceil(Math.max(1, ...counts) / 2);
  return { min: 0, max: 2 * step, step };
}

/** The gifted-charts props that all charts share. Values are passed relative to `axis.min`. */
export function getPlotProps(
  { min, max, step, formatLabel = String }: ChartAxis,
  plotWidth: number,
  colors: Colors,
): BarChartPropsType & LineChartPropsType {
  const sectionCount = Math.round((max - min) / step);
  return {
    width: plotWidth,
    height: PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    maxValue: max - min,
    noOfSections: sectionCount,
    yAxisLabelTexts: range(sectionCount + 1).map((index) => formatLabel(min + index * step)),
    yAxisLabelWidth: AXIS_LABEL_WIDTH,
    yAxisExtraHeight: PLOT_MARGIN,
    yAxisThickness: 0,
    yAxisTextStyle: { ...textVariants.footnote, color: colors.secondaryText },
    allowFontScaling: false,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    rulesColor: colors.border,
    dashWidth: 3,
    dashGap: 4,
  };
}
