import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildFormat, buildLog } from '../../../test/builders/scoring';
import { renderChart } from '../../../test/renderChart';
import { computeMatchFlow } from '../../domain/statistics/matchFlow';
import { MomentumChart } from './MomentumChart';

const OUR_COLOR = '#B8F040';
const THEIR_COLOR = '#62AEFF';

/** Draws the momentum 0, 1, 0, −1 with 10 pixels a point and the axis at y = 12. */
beforeEach(() => {
  renderChart(
    <MomentumChart flow={computeMatchFlow(buildFormat(), buildLog('utt'))} height={24} />,
    30,
  );
});

function getLinePath(color: string) {
  return screen.UNSAFE_getAllByType(Path).find((path) => path.props.stroke === color).props.d;
}

test('draws our line only above the axis', () => {
  expect(getLinePath(OUR_COLOR)).toBe('M0,12L10,2L20,12M30,12');
});

test('draws their line only below the axis', () => {
  expect(getLinePath(THEIR_COLOR)).toBe('M0,12M10,12M20,12L30,22');
});
