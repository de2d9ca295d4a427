import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildMatchSeries, buildShotSummary } from '../../builders/matches';
import { pressButton, pressByRole } from '../../userActions';
import { openStats } from './openStats';

/** A win and two losses in the week of 28 December, then two wins in the current week. */
const TWO_WEEKS = buildMatchSeries('WLLWW');

describe('headline figures', () => {
  test('shows the win rate, the latest results and the streak', async () => {
    await openStats(TWO_WEEKS);

    expect(screen.getByLabelText('Win Rate: 60%, 3 of 5 matches')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Latest results, oldest first: Won, Lost, Lost, Won, Won'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Win streak: 2')).toBeOnTheScreen();
  });

  test('shows no percentage for a match without a result', async () => {
    await openStats(buildMatchSeries('N'));

    expect(screen.getByLabelText('Win Rate: Needs 1 match')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });

  test('says how many more cases a breakdown needs', async () => {
    await openStats(TWO_WEEKS);

    expect(
      screen.getByLabelText('After losing set 1: 0 of 2 matches · needs 3 more'),
    ).toBeOnTheScreen();
  });

  test('explains a card behind its info button', async () => {
    await openStats(TWO_WEEKS);

    await pressButton('About Insights');

    expect(screen.getByText(/too large to be luck/)).toBeOnTheScreen();
  });

  test('explains the three tiles', async () => {
    await openStats(TWO_WEEKS);

    await pressButton('About These Figures');

    expect(screen.getByText(/^Accuracy is your winners/)).toBeOnTheScreen();
  });

  test('opens the matches behind a breakdown', async () => {
    await openStats(TWO_WEEKS);

    await pressButton(/^After losing set 1/);

    expect(screen.getAllByText('Ana & Pablo')).toHaveLength(2);
  });

  test('has no button for a breakdown without matches', async () => {
    await openStats(TWO_WEEKS);

    expect(screen.queryByRole('button', { name: /^Competitive/ })).not.toBeOnTheScreen();
  });

  test('opens Skill Estimate while the estimate is locked', async () => {
    await openStats(buildMatchSeries('WW'));

    await pressButton('Skill level: —, Needs 3 more matches');

    expect(screen.getByText('Play 3 more matches')).toBeOnTheScreen();
  });

  test('opens the Shots tab from the accuracy tile', async () => {
    await openStats([buildCompletedMatch({ summary: buildShotSummary({ lob: [2, 3] }) })]);

    await pressButton('Accuracy: 40%, 2 of 5');

    expect(screen.getByRole('tab', { name: 'Shots' })).toBeSelected();
  });

  test('opens the shot that an insight names', async () => {
    await openStats([buildCompletedMatch({ summary: buildShotSummary({ lob: [2, 3] }) })]);

    await pressButton(/^Work on your lob/);

    expect(screen.getByText('Drill: Land it deep')).toBeOnTheScreen();
  });
});

describe('after a change to a match', () => {
  test('drops a deleted match', async () => {
    await openStats(TWO_WEEKS);
    await pressButton('2 wins, Longest win streak');

    await pressButton('Delete Match');

    expect(screen.getByText('2 won · 2 lost')).toBeOnTheScreen();
  });

  test('counts an edited match under its new type', async () => {
    await openStats(TWO_WEEKS);
    await pressButton('2 wins, Longest win streak');
    await pressButton('Edit Match');

    await pressByRole('radio', 'Competitive');
    await pressButton(/^Save/);
    await pressButton('Back');

    expect(screen.getByLabelText('Competitive: 1 of 1 match · needs 4 more')).toBeOnTheScreen();
  });
});
