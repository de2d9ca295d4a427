import {
  buildCompletedMatch,
  buildMatchSeries,
  buildShotSummary,
  buildSummary,
} from '../../../test/builders/matches';
import { buildScope } from '../../../test/builders/statistics';
import { computeOverviewStats } from './overviewStats';

function computeOverview(...scopeArguments: Parameters<typeof buildScope>) {
  return computeOverviewStats(buildScope(...scopeArguments));
}

describe('win rate', () => {
  test('leaves out matches without a result', () => {
    expect(computeOverview(buildMatchSeries('WWNLW')).totals).toMatchObject({
      matchCount: 5,
      winRate: { wonCount: 3, totalCount: 4, ratio: 0.75 },
    });
  });

  test.each([
    ['', null],
    ['N', null],
    ['L', 0],
    ['W', 1],
  ])('of the results "%s" is %s', (results, expectedRatio) => {
    expect(computeOverview(buildMatchSeries(results)).totals.winRate.ratio).toBe(expectedRatio);
  });

  test('is also given for the previous period', () => {
    const matches = buildMatchSeries('WLLL', { playedDate: '2026-12-01' });

    expect(computeOverview(matches, { period: 'last30Days' }).previousTotals.winRate.ratio).toBe(
      0.25,
    );
  });
});

describe('form', () => {
  test('lists the seven latest results, oldest first', () => {
    const { latestResults } = computeOverview(buildMatchSeries('WLLWWWNWL'));

    expect(latestResults.map(({ result }) => result).join()).toBe('loss,loss,win,win,win,win,loss');
  });

  test.each([
    ['WWL', 0],
    ['WLWW', 2],
    ['WNWWN', 3],
  ])('of "%s" has a win streak of %i', (results, expectedStreak) => {
    expect(computeOverview(buildMatchSeries(results)).currentWinStreak).toBe(expectedStreak);
  });
});

describe('tiles', () => {
  test('pool accuracy over all shot types', () => {
    const summary = buildShotSummary({ smash: [5, 1], lob: [1, 3, 9] });

    expect(computeOverview([buildCompletedMatch({ summary })]).totals.accuracy.ratio).toBe(0.6);
  });

  test('give the share of points won', () => {
    const summary = buildSummary({ points: { wonCount: 66, totalCount: 120 } });

    expect(computeOverview([buildCompletedMatch({ summary })]).totals.pointsWon.ratio).toBe(0.55);
  });

  test('count only the games of a match entered by result', () => {
    expect(computeOverview(buildMatchSeries('W')).totals).toMatchObject({
      gamesWon: { wonCount: 12, totalCount: 19 },
      accuracy: { ratio: null },
      pointsWon: { ratio: null },
    });
  });
});

describe('trend', () => {
  test('starts a new week on Monday', () => {
    expect(
      computeOverview(buildMatchSeries('WLW', { playedDate: '2027-01-04' })).trend.week,
    ).toMatchObject([
      { startDate: '2026-12-28', matchIds: ['match-1', 'match-2'], winRate: { ratio: 0.5 } },
      { startDate: '2027-01-04', matchIds: ['match-3'], winRate: { ratio: 1 } },
    ]);
  });

  test('starts a new month on its first day', () => {
    expect(
      computeOverview(buildMatchSeries('WL', { playedDate: '2027-01-01' })).trend.month,
    ).toMatchObject([
      { startDate: '2026-12-01', matchIds: ['match-1'] },
      { startDate: '2027-01-01', matchIds: ['match-2'] },
    ]);
  });

  test('leaves a gap for a week without play', () => {
    const { week } = computeOverview(buildMatchSeries('L', { playedDate: '2026-12-22' })).trend;

    expect(week.map((bucket) => bucket.winRate.ratio)).toEqual([0, null, null]);
  });

  test('marks only the current month as in progress', () => {
    const { month } = computeOverview(buildMatchSeries('W', { playedDate: '2026-11-20' })).trend;

    expect(month.map((bucket) => bucket.isInProgress)).toEqual([false, false, true]);
  });

  test('begins with the week in which the period starts', () => {
    const { week } = computeOverview(buildMatchSeries('W'), { period: 'last30Days' }).trend;

    expect(week[0]?.startDate).toBe('2026-12-07');
  });

  test('extends to a match that is dated after today', () => {
    expect(
      computeOverview(buildMatchSeries('W', { playedDate: '2027-01-11' })).trend.week,
    ).toMatchObject([
      { isInProgress: true, matchCount: 0 },
      { isInProgress: false, matchCount: 1 },
    ]);
  });
});
