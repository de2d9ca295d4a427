import { screen } from '@testing-library/react-native';

import {
  buildCompletedMatch,
  buildMatchSeries,
  buildPlannedMatch,
  buildShotSummary,
} from '../../builders/matches';
import { enterText, pressButton, pressByRole } from '../../userActions';
import { renderMatchDetail } from '../matches/matchDetailSetup';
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

describe('trend', () => {
  test('starts on the latest week with a match', async () => {
    await openStats(buildMatchSeries('W', { playedDate: '2026-12-22' }));

    expect(screen.getByText('Week of 21 Dec 2026')).toBeOnTheScreen();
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
      await openStats([
        buildCompletedMatch({ id: 'first', playedDate: '2025-11-05' }),
        ...TWO_WEEKS,
      ]);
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

describe('new records on Match Summary', () => {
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
});
