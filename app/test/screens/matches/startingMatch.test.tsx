import * as matchHistory from '../../../src/domain/matches/matchHistory';
import * as badges from '../../../src/domain/progress/badges';
import * as playerHistory from '../../../src/domain/statistics/playerHistory';
import { buildLiveMatch, buildMatchSeries, buildPlannedMatch } from '../../builders/matches';
import { buildLog } from '../../builders/scoring';
import { readPointScore, scorePoints } from '../../liveMatch';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

test('offers the live match instead of starting a second one', async () => {
  const services = await renderApp({
    records: {
      match: [buildLiveMatch(), buildPlannedMatch({ id: 'next', opponentIds: ['pablo', 'ana'] })],
      matchLog: [{ ...buildLog('uu'), id: 'match-1' }],
    },
  });
  await openTab('Matches');
  await pressButton(/Pablo & Ana/);

  await pressButton('Start Scoring');

  expect(services.dialogs.confirm.mock.lastCall[0].title).toBe('Another Match Is Live');
  expect(readPointScore()).toBe('30–0');
});

test('resumes a second live match on Try Again after its log fails to load', async () => {
  const earlierMatch = buildLiveMatch({
    id: 'earlier',
    startAt: '2027-01-02T18:00:00.000Z',
    opponentIds: ['pablo', 'ana'],
  });
  const { dialogs, storage } = await renderApp({
    records: {
      match: [buildLiveMatch(), earlierMatch],
      matchLog: [{ ...buildLog('ut'), id: 'earlier' }],
    },
  });
  await pressButton(/^Resume live match/);
  await pressButton('Finish');
  await pressButton('Play It Later');
  await openTab('Matches');
  await pressButton(/Pablo & Ana/);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));

  await pressButton('Resume Scoring');

  expect(dialogs.confirm.mock.lastCall[0].title).toBe('The Score Could Not Be Opened');
  expect(readPointScore()).toBe('15–15');
});

test('computes nothing from past matches until Live Score is left', async () => {
  const historySpy = jest.spyOn(playerHistory, 'createPlayerHistory');
  const groupSpy = jest.spyOn(matchHistory, 'groupMatches');
  const badgeSpy = jest.spyOn(badges, 'findQualifiedBadges');
  const listComputations = () => ({
    statistics: historySpy.mock.calls.some(([matches]) => matches.length > 0),
    matchList: groupSpy.mock.calls.length > 0,
    badges: badgeSpy.mock.calls.length > 0,
  });
  await renderApp({
    records: {
      match: [...buildMatchSeries('WLW'), buildLiveMatch({ id: 'live', partnerId: null })],
      matchLog: [{ ...buildLog('u'.repeat(46)), id: 'live' }],
    },
  });
  for (const tab of ['Stats', 'Profile', 'Matches']) await openTab(tab);
  await pressButton('Live');
  await pressButton('Resume Scoring');
  jest.clearAllMocks();

  await scorePoints('uu');
  await pressButton('Smash');
  await pressButton('Undo');
  await scorePoints('u');
  expect(listComputations()).toEqual({ statistics: false, matchList: false, badges: false });

  await pressButton('Close Live Score');
  await pressButton('Back');
  expect(listComputations()).toEqual({ statistics: true, matchList: true, badges: true });
});
