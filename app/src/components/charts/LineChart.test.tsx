import { screen } from '@testing-library/react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildWeekColumn, FIRST_COLUMN_SELECTION, renderChart } from '../../../test/renderChart';
import { PERCENT_AXIS } from './chartAxis';
import { LineChart } from './LineChart';

const ACCENT_COLOR = '#B8F040';

function renderLine(values: (number | null)[], axis = PERCENT_AXIS) {
  const points = values.map((value, index) => ({ ...buildWeekColumn(index), value }));
  renderChart(
    <LineChart points={points} axis={axis} summary="Trend" selection={FIRST_COLUMN_SELECTION} />,
  );
}

function getVisiblePath() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter((path) => path.props.stroke === ACCENT_COLOR)
    .map((path) => path.props.d)
    .join('');
}

describe.each([
  ['one point', [40], 1],
  ['all zeros', [0, 0, 0], 3],
  ['gaps', [null, 40, null, 60, 70, null], 3],
  ['only gaps', [null, null], 0],
])('a series with %s', (_name, values, expectedDotCount) => {
  beforeEach(() => renderLine(values));

  test('has a dot for each value', () => {
    expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(expectedDotCount);
  });

  test('passes no NaN to a native view', () => {
    expect(JSON.stringify(screen.toJSON())).not.toContain('NaN');
  });
});

test('draws the dots on the vertices of the line, whose canvas starts 3 points higher', () => {
  renderLine([0, 100]);

  const dotCoordinates = screen
    .UNSAFE_getAllByType(Circle)
    .flatMap(({ props }) => [props.cx, props.cy]);
  expect(dotCoordinates).toEqual([70, 119, 210, 7]);
  expect(getVisiblePath().match(/\d+/g)).toEqual(['70', '122', '210', '10']);
});

test.each([
  [[null, 40, null, 60, 70, null], 1],
  [[null, null, null], 0],
])('joins only the adjacent values of %j', (values, expectedSegmentCount) => {
  renderLine(values);

  expect(getVisiblePath().match(/L/g) ?? []).toHaveLength(expectedSegmentCount);
});

test('draws the whole of a selected dot at the axis minimum', () => {
  renderLine([0]);

  const { cy, r } = screen.UNSAFE_getByType(Circle).props;
  expect(cy + r).toBeLessThanOrEqual(screen.UNSAFE_getAllByType(Svg).at(-1).props.height);
});

test('labels an axis that does not start at zero', () => {
  renderLine([3.5], { min: 1, max: 7, step: 2 });

  expect(screen.getAllByText(/^\d$/).map((label) => label.props.children)).toEqual([
    '7',
    '5',
    '3',
    '1',
  ]);
});

test('thins the column labels and keeps the last', () => {
  renderLine(Array(14).fill(50));

  const labels = screen.getAllByText(/^Week/, { includeHiddenElements: true });
  expect(labels.map((label) => label.props.children)).toEqual([
    'Week 2',
    'Week 6',
    'Week 10',
    'Week 14',
  ]);
});
