import type { ReactNode } from 'react';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { useTheme } from '../../theme/ThemeContext';
import { getPlotProps } from './chartAxis';
import { ChartFrame, type ChartColumn, type ChartProps } from './ChartFrame';

const DOT_RADIUS = 3;
const SELECTED_DOT_RADIUS = 6;
const MIN_DOT_SPACING = 10;

/** A `null` value is a gap in the line. Any other value must lie within the axis. */
export type LinePoint = ChartColumn & { value: number | null };

/** Each point costs a native view, so pass a window of a long series. */
type LineChartProps = ChartProps & { points: readonly LinePoint[] };

export function LineChart({ points, axis, summary, selection }: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const data = points.map(({ value }, index) => ({
    value: value === null ? undefined : value - axis.min,
    dataPointRadius: index === selection?.index ? SELECTED_DOT_RADIUS : DOT_RADIUS,
  }));
  // gifted-charts draws a series without any value as a line along zero.
  const lineColor = points.some(({ value }) => value !== null) ? colors.accent : 'transparent';

  return (
    <ChartFrame
      columns={points}
      summary={summary}
      selection={selection}
      renderPlot={(plotWidth, columnWidth) => (
        <GiftedLineChart
          // gifted-charts keeps the path in state, so it is remounted when the geometry changes.
          key={[plotWidth, axis.max, ...data.map(({ value }) => value)].join()}
          {...getPlotProps(axis, plotWidth, colors)}
          data={data}
          interpolateMissingValues={false}
          initialSpacing={columnWidth / 2}
          spacing={columnWidth}
          color={lineColor}
          thickness={2}
          dataPointsColor={colors.accent}
          hideDataPoints={columnWidth < MIN_DOT_SPACING}
        />
      )}
    />
  );
}
