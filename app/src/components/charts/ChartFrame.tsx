import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { Colors } from '../../theme/colors';
import { useThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Touchable } from '../Touchable';
import type { ChartAxis } from './chartAxis';
import { ColumnLabels } from './ColumnLabels';
import { AXIS_LABEL_WIDTH, CHART_HEIGHT, PLOT_MARGIN } from './plotLayout';

const CURSOR_BASE_HEIGHT = 3;

export type ChartColumn = {
  /** Up to about eight characters. Only a few labels are drawn. */
  label: string;
  /** The name of the column's tap target. */
  accessibilityLabel: string;
};

export type ColumnSelection = { index: number; onSelect: (index: number) => void };

export type ChartProps = {
  axis: ChartAxis;
  /** What the chart shows, for screen readers. */
  summary: string;
  selection: ColumnSelection;
};

type ChartFrameProps = Omit<ChartProps, 'axis'> & {
  columns: readonly ChartColumn[];
  renderPlot: (plotWidth: number, columnWidth: number) => ReactNode;
};

/** Measures a chart of equal columns, and adds its labels, tap targets and text summary. */
export function ChartFrame({
  columns,
  summary,
  selection,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { width, onLayout } = useMeasuredWidth();
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const canDraw = plotWidth > 0 && columns.length > 0;

  return (
    <View onLayout={onLayout}>
      <View role="radiogroup" style={styles.targets}>
        {columns.map(({ accessibilityLabel }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={index === selection.index}
            onPress={() => selection.onSelect(index)}
            style={styles.target}
          >
            {index === selection.index && (
              <>
                <View style={styles.cursorLine} />
                <View style={styles.cursorBase} />
              </>
            )}
          </Touchable>
        ))}
      </View>
      <View accessible role="img" aria-label={summary} style={styles.plot}>
        {canDraw && renderPlot(plotWidth, plotWidth / columns.length)}
      </View>
      <ColumnLabels labels={canDraw ? columns.map(({ label }) => label) : []} width={plotWidth} />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    plot: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
    targets: {
      position: 'absolute',
      left: AXIS_LABEL_WIDTH,
      right: 0,
      height: CHART_HEIGHT,
      flexDirection: 'row',
    },
    target: { flex: 1, alignItems: 'center' },
    cursorLine: {
      flex: 1,
      width: 1,
      marginTop: PLOT_MARGIN,
      marginBottom: PLOT_MARGIN - CURSOR_BASE_HEIGHT,
      backgroundColor: colors.fieldBorder,
    },
    cursorBase: {
      width: 12,
      height: CURSOR_BASE_HEIGHT,
      borderRadius: radius.full,
      backgroundColor: colors.text,
    },
  });
