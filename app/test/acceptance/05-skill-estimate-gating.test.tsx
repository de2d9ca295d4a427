import { screen } from '@testing-library/react-native';

import { buildMatchSeries, buildPlannedMatch } from '../builders/matches';
import { renderSkillEstimate } from '../screens/stats/skillEstimateSetup';
import { enterText, openTab, pressButton } from '../userActions';

const FOUR_MATCHES = buildMatchSeries('WLWL', { playedDate: '2027-01-04' });

async function enterWinOfPlannedMatch() {
  await openTab('Matches');
  await pressButton(/^Tue 5 Jan/);
  await pressButton('Enter Result');
  for (const setLabel of ['Set 1', 'Set 2']) {
    await enterText(`${setLabel}, Us`, '6');
    await enterText(`${setLabel}, Them`, '3');
  }
  await pressButton('Save Result');
  await pressButton('Done');
}

test('asks for one more match after four', async () => {
  await renderSkillEstimate(FOUR_MATCHES);

  expect(screen.getByRole('heading', { name: 'Play 1 more matches' })).toBeOnTheScreen();
});

test('shows a level after the fifth match', async () => {
  await renderSkillEstimate([...FOUR_MATCHES, buildPlannedMatch({ id: 'match-5' })]);

  await enterWinOfPlannedMatch();
  await openTab('Stats');

  // 3.0 + 1.5 × (3/5 − 0.5) is 3.15.
  expect(screen.getByRole('img', { name: 'Level 3.2' })).toBeOnTheScreen();
});
