import * as matchHistory from '../../../src/domain/matches/matchHistory';
import * as badges from '../../../src/domain/progress/badges';
import * as playerHistory from '../../../src/domain/statistics/playerHistory';
import { buildLiveMatch, buildMatchSeries } from '../../builders/matches';
import { buildLog } from '../../builders/scoring';
import { scorePoints } from '../../liveMatch';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

/**
 * Opens Live Score two points before the win, with the other tabs mounted behind it. Returns a
 * function that tells what has been computed from past matches since then.
 */
async function openLiveScoreAboveTabs() {
  await renderApp({
    records: {
      match: [...buildMatchSeries('WLW'), buildLiveMatch({ id: 'live', partnerId: null })],
      matchLog: [{ ...buildLog('u'.repeat(46)), id: 'live' }],
    },
  });
  for (const tab of ['Stats', 'Profile', 'Matches']) await openTab(tab);
  await pressButton('Live');
  await pressButton('Resume Scoring');

  const historySpy = jest.spyOn(playerHistory, 'createPlayerHistory').mockClear();
  const groupSpy = jest.spyOn(matchHistory, 'groupMatches').mockClear();
  const badgeSpy = jest.spyOn(badges, 'findQualifiedBadges').mockClear();
  return () => ({
    statistics: historySpy.mock.calls.some(([matches]) => matches.length > 0),
    matchList: groupSpy.mock.calls.length > 0,
    badges: badgeSpy.mock.calls.length > 0,
  });
}

test('a point, the winning point, a tag and Undo compute nothing from past matches', async () => {
  const getComputations = await openLiveScoreAboveTabs();

  await scorePoints('uu');
  await pressButton('Smash');
  await pressButton('Undo');

  expect(getComputations()).toEqual({ statistics: false, matchList: false, badges: false });
});

test('leaving a completed match computes the history again', async () => {
  const getComputations = await openLiveScoreAboveTabs();
  await scorePoints('uu');

  await pressButton('Close Live Score');
  await pressButton('Back');

  expect(getComputations()).toEqual({ statistics: true, matchList: true, badges: true });
});
