import { screen } from '@testing-library/react-native';
import { StyleSheet, TouchableOpacity } from 'react-native';

import { buildWeekColumn, FIRST_COLUMN_SELECTION, renderChart } from '../../../test/renderChart';
import { BarChart, type Bar } from './BarChart';
import { PERCENT_AXIS } from './chartAxis';

function renderBars(valuesByBar: number[][]) {
  const bars = valuesByBar.map((values, index): Bar => ({
    ...buildWeekColumn(index),
    segments: values.map((value) => ({ value, color: 'accent' })),
  }));
  renderChart(
    <BarChart bars={bars} axis={PERCENT_AXIS} summary="Trend" selection={FIRST_COLUMN_SELECTION} />,
  );
}

/** gifted-charts draws each segment as a coloured `TouchableOpacity`. */
function listSegmentHeights() {
  return screen
    .UNSAFE_getAllByType(TouchableOpacity)
    .map((segment) => StyleSheet.flatten(segment.props.style))
    .filter(({ backgroundColor = 'transparent' }) => backgroundColor !== 'transparent')
    .map(({ height }) => Math.round(height));
}

test.each([
  ['one bar', [[100]], [112]],
  ['zeros with a minimum height', [[0], [0]], [3, 3]],
  ['nothing for a gap', [[50], [], [25]], [56, 28]],
  ['nothing for only gaps', [[], []], []],
  ['each segment of a stack', [[50, 25]], [56, 28]],
])('draws %s', (_name, valuesByBar, expectedHeights) => {
  renderBars(valuesByBar);

  expect(listSegmentHeights()).toEqual(expectedHeights);
});
