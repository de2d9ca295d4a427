import { screen } from '@testing-library/react-native';

import { buildLiveMatch } from '../builders/matches';
import { buildFormat, buildLog } from '../builders/scoring';
import { readPointScore, renderLiveScore, scorePoints } from '../liveMatch';

test('gives us the game when we win the golden point', async () => {
  const match = buildLiveMatch({ format: buildFormat({ deuceRule: 'goldenPoint' }) });
  await renderLiveScore(buildLog('uuu ttt'), match);
  expect(readPointScore()).toBe('40–40');

  await scorePoints('u');

  expect(screen.getByLabelText('Marta & Leo, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ana & Pablo, 0')).toBeOnTheScreen();
  expect(readPointScore()).toBe('0–0');
});
