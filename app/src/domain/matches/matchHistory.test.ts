import {
  buildLiveMatch,
  buildMatchSeries,
  buildPlannedMatch,
} from '../../../test/builders/matches';
import { groupMatches } from './matchHistory';

const listIds = (matches) => matches.map(({ id }) => id);

function groupWithFilter(matches, filter = {}) {
  return groupMatches(matches, { result: 'all', period: 'allTime', ...filter }, '2027-01-07');
}

test('lists the live match first, then the planned ones by their start', () => {
  const { upcomingMatches } = groupWithFilter([
    buildPlannedMatch({ id: 'later', startAt: '2027-01-09T18:00:00.000Z' }),
    buildLiveMatch({ id: 'live' }),
    buildPlannedMatch({ id: 'today', startAt: '2027-01-07T18:00:00.000Z' }),
  ]);

  expect(listIds(upcomingMatches)).toEqual(['live', 'today', 'later']);
});

test('lists a planned match as overdue once its local day has passed', () => {
  const { overdueMatches } = groupWithFilter([
    buildPlannedMatch({ id: 'yesterday', startAt: '2027-01-07T07:59:00.000Z' }),
    buildPlannedMatch({ id: 'today', startAt: '2027-01-07T08:00:00.000Z' }),
  ]);

  expect(listIds(overdueMatches)).toEqual(['yesterday']);
});

test('groups past matches by month, newest first', () => {
  const { months } = groupWithFilter(buildMatchSeries('WLW', { playedDate: '2027-01-02' }));

  expect(months.map(({ monthStart, matches }) => [monthStart, listIds(matches)])).toEqual([
    ['2027-01-01', ['match-3', 'match-2']],
    ['2026-12-01', ['match-1']],
  ]);
});

test('includes the first day of the period and not the day before', () => {
  const matches = buildMatchSeries('WW', { playedDate: '2026-12-09' });

  const { months } = groupWithFilter(matches, { period: 'last30Days' });

  expect(listIds(months[0].matches)).toEqual(['match-2']);
});

test('hides upcoming matches under a result filter', () => {
  expect(groupWithFilter([buildLiveMatch()], { result: 'win' }).upcomingMatches).toEqual([]);
});
