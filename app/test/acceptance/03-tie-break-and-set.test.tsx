import { screen } from '@testing-library/react-native';

import { buildGamePoints, buildLog } from '../builders/scoring';
import { readPointScore, renderLiveScore, scorePoints } from '../liveMatch';

test('ends set 1 as 7–6(5) and starts set 2 after a tie-break of 7 points to 5', async () => {
  await renderLiveScore(buildLog(buildGamePoints('ut'.repeat(6))));

  await scorePoints('ut ut ut ut ut uu');

  expect(screen.getByText('7–6(5) · Set 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ana & Pablo, 6 (tie-break 5), 0')).toBeOnTheScreen();
  expect(readPointScore()).toBe('0–0');
});
