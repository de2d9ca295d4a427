import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildMatchSeries, buildShotSummary } from '../../builders/matches';
import { pressButton, pressByRole } from '../../userActions';
import { openStats } from './openStats';

/** A win and two losses in the week of 28 December, then two wins in the current week. */
const TWO_WEEKS = buildMatchSeries('WLLWW');

test('starts on the latest week with a match', async () => {
  await openStats(buildMatchSeries('W', { playedDate: '2026-12-22' }));

  expect(screen.getByText('Week of 21 Dec 2026')).toBeOnTheScreen();
});

test('starts on the latest week with a value for the selected metric', async () => {
  const summary = buildShotSummary({ lob: [2, 3] });
  await openStats([
    buildCompletedMatch({ id: 'tagged', playedDate: '2026-12-22', summary }),
    ...TWO_WEEKS,
  ]);

  await pressByRole('radio', 'Accuracy');

  expect(screen.getByLabelText('Week of 21 Dec 2026: 40%, 2 of 5 shots')).toBeChecked();
});

test('moves the headline to the tapped bar', async () => {
  await openStats(TWO_WEEKS);

  await pressByRole('radio', /^Week of 28 Dec/);

  expect(
    screen.getByLabelText('Week of 28 Dec 2026: 33%, 1 of 3 matches. Show matches'),
  ).toBeOnTheScreen();
});

test('opens the matches of the tapped bar', async () => {
  await openStats(TWO_WEEKS);
  await pressByRole('radio', /^Week of 28 Dec/);

  await pressButton(/Show matches$/);

  expect(screen.getAllByText('Ana & Pablo')).toHaveLength(3);
});

test.each([
  ['Matches', 'This week so far: 2, 2 won · 0 lost'],
  ['Games', 'This week so far: 63%, 24 of 38 games'],
  ['Accuracy', 'This week so far: —, Needs 5 winners or errors'],
  ['Month', 'This month so far: 60%, 3 of 5 matches'],
])('switches to %s', async (option, expectedLabel) => {
  await openStats(TWO_WEEKS);

  await pressByRole('radio', option);

  expect(screen.getByLabelText(expectedLabel)).toBeChecked();
});

test('shows a week without play as a gap', async () => {
  await openStats(buildMatchSeries('W', { playedDate: '2026-12-22' }));

  expect(screen.getByLabelText('Week of 28 Dec 2026: —, No matches')).toBeOnTheScreen();
});

test('steps to the previous week', async () => {
  await openStats(TWO_WEEKS);

  await pressButton('Previous week');

  expect(screen.getByText('Week of 28 Dec 2026')).toBeOnTheScreen();
});

test('cannot step beyond the current week', async () => {
  await openStats(TWO_WEEKS);

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

describe('of 15 months, after a step back from the first visible one', () => {
  beforeEach(async () => {
    await openStats([buildCompletedMatch({ id: 'first', playedDate: '2025-11-05' }), ...TWO_WEEKS]);
    await pressByRole('radio', /^January 2026/);
    await pressButton('Previous month');
  });

  test('shows the earlier page', () => {
    expect(screen.getByLabelText(/^December 2025/)).toBeChecked();
  });

  test('stays on that page when a month of both pages is tapped', async () => {
    await pressByRole('radio', /^June 2026/);

    expect(screen.getByLabelText(/^November 2025/)).toBeOnTheScreen();
  });
});

test('starts on the page of the latest match after a long break', async () => {
  await openStats(buildMatchSeries('W', { playedDate: '2024-03-10' }));

  expect(screen.getByText('March 2024')).toBeOnTheScreen();
});
