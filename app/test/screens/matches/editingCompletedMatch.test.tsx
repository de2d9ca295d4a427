import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildSummary } from '../../builders/matches';
import { buildSets } from '../../builders/scoring';
import { readStoredRecords, renderApp } from '../../renderApp';
import { openTab, pickDateTime, pressButton, pressByRole } from '../../userActions';

async function openEditMatch(match) {
  const services = await renderApp({ records: { match: [match] } });
  await openTab('Matches');
  await pressButton(/Ana & Pablo/);
  await pressButton('Edit Match');
  return services;
}

describe('a completed match', () => {
  test('cannot be moved to the future', async () => {
    await openEditMatch(buildCompletedMatch());
    await pickDateTime('Time', new Date('2027-01-07T20:01:00Z'));

    await pressButton('Save Match');

    expect(screen.getByText(/cannot be moved to the future/)).toBeOnTheScreen();
  });

  test('shows its new day in Match Detail', async () => {
    await openEditMatch(buildCompletedMatch());
    await pickDateTime('Date', new Date('2027-01-03T02:00:00Z'));

    await pressButton('Save Match');

    expect(screen.getByText('Sat 2 Jan · Friendly')).toBeOnTheScreen();
  });

  test('takes another result when it was finished early', async () => {
    const match = buildCompletedMatch({ sets: buildSets('6-3'), summary: buildSummary() });
    const services = await openEditMatch(match);
    await pressByRole('radio', 'No Result');

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'match')).toMatchObject([{ result: 'none' }]);
  });

  test('offers no other result when its sets decide it', async () => {
    await openEditMatch(buildCompletedMatch({ summary: buildSummary() }));

    expect(screen.queryByRole('radio', { name: 'No Result' })).toBeNull();
  });

  test('has a locked format when it was scored point by point', async () => {
    await openEditMatch(buildCompletedMatch({ summary: buildSummary() }));

    expect(screen.getByRole('radio', { name: 'Advantage' })).toBeDisabled();
  });

  test('cannot turn a typed third set into a super tie-break', async () => {
    await openEditMatch(buildCompletedMatch({ sets: buildSets('6-3 3-6 6-4') }));

    expect(screen.getByRole('radio', { name: 'Super tie-break' })).toBeDisabled();
  });
});
