import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import Svg, { Circle, Path } from 'react-native-svg';

import { BarChart, type Bar } from './BarChart';
import { createCountAxis, createPercentAxis, PERCENT_AXIS } from './chartAxis';
import { LineChart } from './LineChart';
import { createRadarShape } from './radarGeometry';

const SELECTION = { index: 0, onSelect: jest.fn() };

function buildColumn(label: string) {
  return { label, accessibilityLabel: label };
}

function renderChart(chart: ReactElement) {
  render(chart);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 310 } } });
}

function renderLine(values: (number | null)[], axis = PERCENT_AXIS) {
  const points = values.map((value, index) => ({ ...buildColumn(`Week ${index + 1}`), value }));
  renderChart(<LineChart points={points} axis={axis} summary="Trend" selection={SELECTION} />);
}

function countVisibleSegments() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter((path) => path.props.stroke !== 'transparent')
    .flatMap((path) => path.props.d.match(/L/g) ?? []).length;
}

describe('LineChart', () => {
  test.each([
    ['one point', [40], 1],
    ['all zeros', [0, 0, 0], 3],
    ['gaps', [null, 40, null, 60, 70, null], 3],
    ['only gaps', [null, null], 0],
  ])('draws a dot for each value of a series with %s', (_name, values, expectedDotCount) => {
    renderLine(values);

    expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(expectedDotCount);
    expect(JSON.stringify(screen.toJSON())).not.toContain('NaN');
  });

  test.each([
    [[null, 40, null, 60, 70, null], 1],
    [[null, null, null], 0],
  ])('joins only the adjacent values of %j', (values, expectedSegmentCount) => {
    renderLine(values);

    expect(countVisibleSegments()).toBe(expectedSegmentCount);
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
});

test('draws a bar of zero with a minimum height and a gap with none', () => {
  const bars: Bar[] = [
    { ...buildColumn('Zero'), segments: [{ value: 0, color: 'accent' }] },
    { ...buildColumn('Gap'), segments: [] },
  ];

  renderChart(<BarChart bars={bars} axis={PERCENT_AXIS} summary="Trend" selection={SELECTION} />);

  const { stackData } = screen.UNSAFE_getByType(GiftedBarChart).props;
  expect(stackData.slice(-2)).toMatchObject([
    { stacks: [{ value: 2.5 }] },
    { stacks: [{ value: 0 }] },
  ]);
});

test.each([
  [[0, 0], { min: 0, max: 2, step: 1 }],
  [[3, 13], { min: 0, max: 14, step: 7 }],
])('gives the counts %j an axis of whole steps', (counts, expectedAxis) => {
  expect(createCountAxis(counts)).toEqual(expectedAxis);
});

test.each([
  [[], { min: 40, max: 60, step: 10 }],
  [[48, 53], { min: 40, max: 60, step: 10 }],
  [[34, 72], { min: 30, max: 80, step: 25 }],
  [[0, 100], { min: 0, max: 100, step: 50 }],
])('fits an axis to the percentages %j', (percents, expectedAxis) => {
  expect(createPercentAxis(percents)).toEqual(expectedAxis);
});

test('leaves a radar axis without a ratio out of the outline', () => {
  expect(createRadarShape([1, 0.5, null, 0.2], 100).outlinePath).toBe('M0 -100L50 0M-20 0L0 -100');
});
