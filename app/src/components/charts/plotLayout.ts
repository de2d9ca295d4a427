import { range } from 'es-toolkit';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import type { Colors } from '../../theme/colors';
import { textVariants } from '../../theme/tokens';
import type { ChartAxis } from './chartAxis';

export const AXIS_LABEL_WIDTH = 30;
const PLOT_HEIGHT = 112;
const X_AXIS_THICKNESS = 1;
/** Room for a dot or a label at the top of the axis. */
export const PLOT_MARGIN = 8;
export const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;

/** Returns the distance from the top of the chart at which gifted-charts draws `value`. */
export function getValueY(value: number, { min, max }: ChartAxis): number {
  return PLOT_MARGIN + (PLOT_HEIGHT * (max - value)) / (max - min) - X_AXIS_THICKNESS;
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
    xAxisThickness: X_AXIS_THICKNESS,
    xAxisLabelsHeight: 0,
    rulesColor: colors.border,
    dashWidth: 3,
    dashGap: 4,
  };
}
