import { screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { renderChart } from '../../../test/renderChart';
import { RadarChart } from './RadarChart';
import { createRadarShape } from './radarGeometry';

/** Gives a radius of 100. */
const CHART_WIDTH = 312;

test.each([
  ['one ratio', [0.5, null, null, null], ['0,-50']],
  ['all zeros', [0, 0, 0], ['0,0', '0,0', '0,0']],
  ['a gap', [1, 0.5, null, 0.25], ['0,-100', '50,0', '-25,0']],
  ['only gaps', [null, null, null], []],
])('draws a dot for each value of a series with %s', (_name, ratios, expectedCenters) => {
  const axes = ratios.map((ratio, index) => ({
    label: `Shot ${index}`,
    ratio,
    previousRatio: null,
  }));

  renderChart(<RadarChart axes={axes} summary="Accuracy" />, CHART_WIDTH);

  const dots = screen.UNSAFE_queryAllByType(Circle);
  expect(dots.map(({ props }) => `${props.cx},${props.cy}`)).toEqual(expectedCenters);
});

test('leaves a radar axis without a ratio out of the outline', () => {
  expect(createRadarShape([1, 0.5, null, 0.2], 100).outlinePath).toBe('M0 -100L50 0M-20 0L0 -100');
});
