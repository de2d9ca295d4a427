import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { summarizeMatch } from '../../../src/domain/statistics/summarizeMatch';
import {
  buildCompletedMatch,
  buildMatchSeries,
  buildMate,
  buildShotSummary,
} from '../../builders/matches';
import { buildDefaultMates } from '../../builders/players';
import { buildFormat, buildLog, buildShot } from '../../builders/scoring';
import { pressButton, pressByRole } from '../../userActions';
import { choosePeriod, openStats } from './openStats';

const RESULT_ONLY_MATCH = buildCompletedMatch({ id: 'result-only' });

function buildScoredMatch(...logArguments: Parameters<typeof buildLog>) {
  return buildCompletedMatch({ summary: summarizeMatch(buildFormat(), buildLog(...logArguments)) });
}

describe('Shots', () => {
  const taggedMatch = buildCompletedMatch({
    summary: buildShotSummary({ smash: [8, 2], backhand: [3, 7, 3], lob: [1, 1] }),
  });

  test('shows the accuracy of each type that has enough shots', async () => {
    await openStats([taggedMatch], 'Shots');

    expect(screen.getByLabelText('Smash: 80%, 8 winners, 2 errors')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lob: —, 1 winner, 1 error')).toBeOnTheScreen();
  });

  test('names the strengths and the weaknesses', async () => {
    await openStats([taggedMatch], 'Shots');

    expect(screen.getByLabelText('Strength, Smash: 80%, 8 of 10 shots')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weakness, Backhand: 30%, 3 of 10 shots')).toBeOnTheScreen();
  });

  test('counts shots in play in the share', async () => {
    await openStats([taggedMatch], 'Shots');

    expect(screen.getByLabelText('Backhand share: 52%, 13 of 25 shots')).toBeOnTheScreen();
  });

  test('compares accuracy with the previous period', async () => {
    await openStats(
      [taggedMatch, { ...taggedMatch, id: 'earlier', playedDate: '2026-11-20' }],
      'Shots',
    );

    await choosePeriod('Last 30 days');

    expect(screen.getByText('Level with 55% (12 of 22) the 30 days before')).toBeOnTheScreen();
    expect(screen.getByText('The 30 days before')).toBeOnTheScreen();
  });

  test('splits accuracy by result', async () => {
    await openStats([taggedMatch], 'Shots');

    expect(screen.getByLabelText('In wins: 55%, 12 of 22 shots')).toBeOnTheScreen();
    expect(screen.getByLabelText('In losses: Needs 5 winners or errors')).toBeOnTheScreen();
  });

  test('lists a shot in play with the shot that ended the point', async () => {
    const shots = [buildShot('lob', 'inPlay'), buildShot('smash', 'winner')];

    await openStats([buildScoredMatch('u', { shots })], 'Shots');

    expect(screen.getByText('Lob, then smash')).toBeOnTheScreen();
  });

  test('opens a shot with only the matches in which it was tagged', async () => {
    await openStats([taggedMatch, RESULT_ONLY_MATCH], 'Shots');

    await pressButton(/^Backhand:/);

    expect(screen.getByText('Tagged in 1 match')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 winners, 7 errors, 5 Jan · Ana & Pablo')).toBeOnTheScreen();
  });

  test('asks for tags when there are none', async () => {
    await openStats([buildScoredMatch('uuuu')], 'Shots');

    expect(screen.getByText('No tagged shots')).toBeOnTheScreen();
  });
});

describe('Points', () => {
  /** We hold on a golden point, then break to 15 on the second break point. */
  const pointWinners = 'uuutttu uuutu';

  test('splits the points by serve and return', async () => {
    await openStats([buildScoredMatch(pointWinners)], 'Points');

    expect(screen.getByLabelText('Points Won: 67%, 8 of 12 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points on serve: 57%, 4 of 7 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points on return: 80%, 4 of 5 points')).toBeOnTheScreen();
  });

  test.each([
    ['All points', 'This week so far: 67%, 8 of 12 points'],
    ['Serve', 'This week so far: 57%, 4 of 7 points on serve'],
    ['Return', 'This week so far: 80%, 4 of 5 points on return'],
  ])('charts the trend of %s', async (metric, expectedLabel) => {
    await openStats([buildScoredMatch(pointWinners)], 'Points');

    await pressByRole('radio', metric);

    expect(screen.getByLabelText(expectedLabel)).toBeChecked();
  });

  test('counts break points converted and saved', async () => {
    await openStats([buildScoredMatch(pointWinners)], 'Points');

    expect(
      screen.getByLabelText('Converted: 1 of 2 break points · needs 3 more'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Saved: 1 of 1 break point · needs 4 more')).toBeOnTheScreen();
  });

  test('says how many matches the point and serve figures cover', async () => {
    const match = buildScoredMatch(pointWinners, { firstServingTeam: null });

    await openStats([match, RESULT_ONLY_MATCH], 'Points');

    expect(screen.getByText('Covers 1 of 2 matches')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Covers 0 of 2 matches/)).toHaveLength(2);
  });

  test('says on Overview how many matches the points tile covers', async () => {
    await openStats([buildScoredMatch(pointWinners), RESULT_ONLY_MATCH]);

    expect(screen.getByText('Points cover the 1 match scored live.')).toBeOnTheScreen();
  });

  test('asks for live scoring when every match was entered by result', async () => {
    await openStats([RESULT_ONLY_MATCH], 'Points');

    expect(screen.getByText('No matches scored live')).toBeOnTheScreen();
  });
});

describe('Mates', () => {
  test.each([
    ['Partners', 'Leo: 80%, 4 of 5 matches, games +15'],
    ['Opponents', 'Pablo: 80%, 4 of 5 matches, games +15'],
  ])('shows the win rate and game difference of %s', async (group, expectedLabel) => {
    await openStats(buildMatchSeries('WWLWW'), 'Mates');

    await pressByRole('radio', group);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('groups matches by the level of the opponents', async () => {
    await openStats(buildMatchSeries('WLLLW', { opponentLevels: [5, 5] }), 'Mates');

    expect(screen.getByLabelText('Stronger than you: 40%, 2 of 5 matches')).toBeOnTheScreen();
  });

  test('opens the matches against stronger pairs', async () => {
    const strongerPairMatch = buildCompletedMatch({ id: 'stronger', opponentLevels: [5, 5] });
    await openStats([strongerPairMatch, RESULT_ONLY_MATCH], 'Mates');

    await pressButton(/^Stronger than you/);

    expect(screen.getAllByText('Ana & Pablo')).toHaveLength(1);
  });

  test('separates the matches with a mate from those against', async () => {
    const matchWithAna = buildCompletedMatch({
      id: 'with-ana',
      partnerId: 'ana',
      opponentIds: ['leo', 'pablo'],
    });
    await openStats([matchWithAna, ...buildMatchSeries('LL')], 'Mates');

    await pressButton(/^Ana:/);

    expect(screen.getByLabelText('Together: 1 of 1 match · needs 4 more')).toBeOnTheScreen();
    expect(screen.getByLabelText('Against: 0 of 2 matches · needs 3 more')).toBeOnTheScreen();
  });

  test('lists the partners beyond the first six under Show All', async () => {
    const partners = range(8).map((index) =>
      buildMate({ id: `partner-${index}`, name: `Partner ${index}` }),
    );
    const matches = partners.map(({ id }) => buildCompletedMatch({ id, partnerId: id }));
    await openStats(matches, 'Mates', [...buildDefaultMates(), ...partners]);
    expect(screen.getAllByText(/^Partner \d/)).toHaveLength(6);

    await pressButton('Show All 8');

    expect(screen.getAllByText(/^Partner \d/)).toHaveLength(8);
  });
});
