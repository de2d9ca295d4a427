import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildMatchSeries, buildPlannedMatch } from '../../builders/matches';
import { renderApp } from '../../renderApp';
import { openTab, pressButton, pressByRole } from '../../userActions';

async function openHistory(matches) {
  await renderApp({ records: { match: matches } });
  await openTab('Matches');
}

test('offers a first match when there is none', async () => {
  await openHistory([]);

  expect(screen.getByText('No Matches Yet')).toBeOnTheScreen();
});

test('lists upcoming and overdue matches above the past months', async () => {
  await openHistory([
    ...buildMatchSeries('WL', { playedDate: '2027-01-01' }),
    buildPlannedMatch({ id: 'next', startAt: '2027-01-09T18:00:00.000Z' }),
    buildPlannedMatch({ id: 'overdue', startAt: '2027-01-05T18:00:00.000Z' }),
  ]);

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Matches',
    'Upcoming',
    'Awaiting Result',
    'January 2027',
    'December 2026',
  ]);
});

test('marks an abandoned match', async () => {
  await openHistory([{ ...buildCompletedMatch(), status: 'abandoned' }]);

  expect(screen.getByText('Abandoned')).toBeOnTheScreen();
});

test('filters by result', async () => {
  await openHistory(buildMatchSeries('WL'));

  await pressByRole('radio', 'Lost');

  expect(screen.getByText('3–6 4–6')).toBeOnTheScreen();
  expect(screen.queryByText('6–3 6–4')).toBeNull();
});

test('offers to clear a period that has no match', async () => {
  await openHistory([buildCompletedMatch({ playedDate: '2026-10-01' })]);
  await pressButton('Period: All time');
  await pressByRole('radio', 'Last 30 days');

  await pressButton('Show All Matches');

  expect(screen.getByText('October 2026')).toBeOnTheScreen();
});
