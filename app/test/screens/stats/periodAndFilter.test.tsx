import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildMatchSeries } from '../../builders/matches';
import { restartApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';
import { chooseFilter, choosePeriod, openStats } from './openStats';

const NOVEMBER_LOSSES = buildMatchSeries('L', { id: 'november', playedDate: '2026-11-20' });
const MATCHES = [
  ...NOVEMBER_LOSSES,
  ...buildMatchSeries('WLW'),
  buildCompletedMatch({ id: 'league', type: 'competitive', partnerId: 'irene' }),
];

describe('period', () => {
  test('covers all time at first', async () => {
    await openStats(MATCHES);

    expect(screen.getByText('3 won · 2 lost')).toBeOnTheScreen();
  });

  test('counts the chosen period and compares it with the one before', async () => {
    await openStats(MATCHES);

    await choosePeriod('Last 30 days');

    expect(screen.getByText('3 won · 1 lost')).toBeOnTheScreen();
    expect(screen.getByText('Up from 0% (0 of 1) the 30 days before')).toBeOnTheScreen();
  });

  test('is kept after a restart', async () => {
    const services = await openStats(MATCHES);
    await choosePeriod('Last 30 days');

    await restartApp(services);
    await openTab('Stats');

    expect(screen.getByLabelText('Period: Last 30 days')).toBeOnTheScreen();
  });

  test('offers all time when it holds no match', async () => {
    await openStats(NOVEMBER_LOSSES);
    await choosePeriod('Last 30 days');

    await pressButton('Show All Time');

    expect(screen.getByText('0 won · 1 lost')).toBeOnTheScreen();
  });

  test('carries over to a detail screen', async () => {
    await openStats(MATCHES, 'Mates');
    await choosePeriod('Last 30 days');

    await pressButton(/^Leo:/);

    expect(screen.getByText('2 won · 1 lost')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  test.each([
    ['Competitive', '1 won · 0 lost'],
    ['Leo', '2 won · 2 lost'],
  ])('counts only the matches of %s', async (label, expectedText) => {
    await openStats(MATCHES);

    await chooseFilter(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is cleared from its chip', async () => {
    await openStats(MATCHES);
    await chooseFilter('Irene');

    await pressButton('Clear filter: With Irene');

    expect(screen.getByText('3 won · 2 lost')).toBeOnTheScreen();
  });

  test('offers to be cleared when it selects no match', async () => {
    await openStats(NOVEMBER_LOSSES);
    await chooseFilter('Competitive');

    await pressButton('Clear Filter');

    expect(screen.getByText('0 won · 1 lost')).toBeOnTheScreen();
  });

  test('carries over to Records', async () => {
    await openStats([...buildMatchSeries('WWW'), ...MATCHES.slice(-1)]);
    await chooseFilter('Friendly');

    await pressButton('See All Records');

    expect(screen.getByLabelText('Longest win streak: 3 wins, Tue 5 Jan')).toBeOnTheScreen();
  });
});
