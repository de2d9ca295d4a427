import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { ChartFrame, type ChartColumn, type ChartProps } from './ChartFrame';
import { AXIS_LABEL_WIDTH, CHART_HEIGHT, getPlotProps, getValueY } from './plotLayout';

const DOT_RADIUS = 3;
const SELECTED_DOT_RADIUS = 5;

/** A `null` value is a gap in the line. Any other value must lie within the axis. */
export type LinePoint = ChartColumn & { value: number | null };

/** Each point costs a native view, so pass a window of a long series. */
type LineChartProps = ChartProps & { points: readonly LinePoint[] };

export function LineChart({ points, axis, summary, selection }: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const data = points.map(({ value }) => ({
    value: value === null ? undefined : value - axis.min,
  }));
  // gifted-charts draws a series without any value as a line along zero.
  const lineColor = points.some(({ value }) => value !== null) ? colors.accent : 'transparent';

  return (
    <ChartFrame
      columns={points}
      summary={summary}
      selection={selection}
      renderPlot={(plotWidth, columnWidth) => (
        <>
          <GiftedLineChart
            // gifted-charts keeps the path in state, so it is remounted when the geometry changes.
            key={[plotWidth, axis.min, axis.max, ...data.map(({ value }) => value)].join()}
            {...getPlotProps(axis, plotWidth, colors)}
            data={data}
            interpolateMissingValues={false}
            initialSpacing={columnWidth / 2}
            spacing={columnWidth}
            color={lineColor}
            thickness={2}
            // Its canvas ends at the x axis and would clip a dot at `axis.min`.
            hideDataPoints
          />
          <Svg width={plotWidth} height={CHART_HEIGHT} style={styles.dots}>
            {points.map(
              ({ value }, index) =>
                value !== null && (
                  <Circle
                    key={index}
                    cx={(index + 0.5) * columnWidth}
                    cy={getValueY(value, axis)}
                    r={index === selection.index ? SELECTED_DOT_RADIUS : DOT_RADIUS}
                    fill={colors.accent}
                  />
                ),
            )}
          </Svg>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  dots: { position: 'absolute', top: 0, left: AXIS_LABEL_WIDTH },
});
