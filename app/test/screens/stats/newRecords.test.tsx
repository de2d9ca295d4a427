import { screen } from '@testing-library/react-native';

import { buildMatchSeries, buildPlannedMatch } from '../../builders/matches';
import { enterText, pressButton } from '../../userActions';
import { renderMatchDetail } from '../matches/matchDetailSetup';

async function enterWinAfter(earlierResults: string) {
  const earlierMatches = buildMatchSeries(earlierResults, {
    playedDate: '2027-01-02',
    partnerId: null,
  });
  await renderMatchDetail({ match: [...earlierMatches, buildPlannedMatch({ id: 'latest' })] });
  await pressButton('Enter Result');
  for (const setName of ['Set 1', 'Set 2']) {
    await enterText(`${setName}, Us`, '6');
    await enterText(`${setName}, Them`, '2');
  }
  await pressButton('Save Result');
}

test('names the record that the match beat', async () => {
  await enterWinAfter('WW');

  expect(screen.getByText('Longest win streak')).toBeOnTheScreen();
  expect(screen.getByText('Previous best: 2 wins')).toBeOnTheScreen();
});

test('names none when the match only equals a record', async () => {
  await enterWinAfter('WL');

  expect(screen.queryByText('Save Result')).not.toBeOnTheScreen();
  expect(screen.queryByText(/^New Record/)).not.toBeOnTheScreen();
});
