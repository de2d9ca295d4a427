import { delay, range } from 'es-toolkit';

import { buildLiveMatch, buildMatchSeries, buildPlannedMatch } from '../../test/builders/matches';
import { buildLog, parseTeams } from '../../test/builders/scoring';
import { createMemoryStorage, createSeededStorage } from '../../test/fakes/memoryStorage';
import { addShot, undoPoint } from '../domain/scoring/matchLog';
import { loadStores } from './loadStores';
import { readMatchLog } from './matchActions';

const clock = { getNow: () => new Date('2027-01-07T20:00:00Z') };

/** At 6–0 6–0, the 48th point wins the match. */
const MATCH_POINT_WINNERS = 'u'.repeat(47);

async function loadRecords(records) {
  const storage = createSeededStorage(records);
  return { storage, ...(await loadStores({ storage, clock })) };
}

function loadLiveMatch(pointWinners = '', otherMatches = []) {
  return loadRecords({
    match: [...otherMatches, buildLiveMatch({ id: 'live' })],
    matchLog: [{ ...buildLog(pointWinners), id: 'live' }],
  });
}

/** Loads a copy of storage, and returns the state in which the match `live` reopens. */
async function describeRestart(values) {
  const stores = await loadStores({ storage: createMemoryStorage(values), clock });
  const { status, summary } = stores.match.getById('live');
  const { points, shots } = await readMatchLog(stores, 'live');
  return [status, points.length, shots.length, summary?.shotsByType.length ?? null];
}

test('loses none of fifty taps while storage is slow', async () => {
  const stores = await loadLiveMatch();
  stores.storage.beforeWrite = () => delay(10);
  const winners = parseTeams('uutut'.repeat(10));

  for (const winner of winners) {
    stores.liveMatch.scorePoint(winner);
    await delay(1);
  }
  await stores.recordStorage.flushWrites();

  const { liveMatch } = await loadStores({ storage: stores.storage, clock });
  expect(liveMatch.getState().log.points.map(({ winner }) => winner)).toEqual(winners);
});

test('reopens consistent, with every saved point, after an exit before any write', async () => {
  const { storage, liveMatch, recordStorage } = await loadLiveMatch(MATCH_POINT_WINNERS);
  const snapshots = [];
  storage.beforeWrite = async () => void snapshots.push(new Map(storage.values));
  const actions = [
    () => liveMatch.scorePoint('us'),
    () => liveMatch.editLog((log) => addShot(log, 'smash')),
    () => liveMatch.editLog(undoPoint),
    () => liveMatch.scorePoint('them'),
    () => liveMatch.finish('none'),
  ];

  for (const runAction of actions) {
    runAction();
    await recordStorage.flushWrites();
  }

  // Status, points in the log, shots in the log, shot types in the summary.
  expect(await Promise.all([...snapshots, storage.values].map(describeRestart))).toEqual([
    ['live', 47, 0, null],
    ['completed', 48, 0, 0],
    ['completed', 48, 0, 0],
    ['completed', 48, 0, 0],
    ['completed', 48, 1, 1],
    ['completed', 48, 1, 1],
    ['completed', 48, 1, 1],
    ['live', 47, 0, null],
    ['live', 48, 0, null],
    ['completed', 48, 0, 0],
  ]);
});

test.each([0, 1500])('writes one key for a tap with %i past matches', async (matchCount) => {
  const stores = await loadLiveMatch('ut', buildMatchSeries('W'.repeat(matchCount)));

  stores.liveMatch.scorePoint('us');
  await stores.recordStorage.flushWrites();

  expect(stores.storage.writtenKeys).toEqual(['matchLog/live']);
});

test('ignores taps after the winning point', async () => {
  const { liveMatch } = await loadLiveMatch(MATCH_POINT_WINNERS);

  range(3).forEach(() => liveMatch.scorePoint('us'));

  expect(liveMatch.getState().log.points).toHaveLength(48);
});

test('does not close a match that is in progress', async () => {
  const { liveMatch } = await loadLiveMatch('u');

  liveMatch.close();

  expect(liveMatch.getState().matchId).toBe('live');
});

describe('start-up', () => {
  test('closes a match that it completes from a winning log', async () => {
    const { liveMatch } = await loadLiveMatch(`${MATCH_POINT_WINNERS}u`);

    expect(liveMatch.getState().matchId).toBeNull();
  });

  test('opens the later of two live matches', async () => {
    const earlierMatch = buildLiveMatch({ id: 'earlier', startAt: '2026-12-01T18:00:00.000Z' });

    const { liveMatch } = await loadLiveMatch('u', [earlierMatch]);

    expect(liveMatch.getState().matchId).toBe('live');
  });

  test('keeps a copy of an unreadable log when scoring goes on', async () => {
    const stores = await loadRecords({ match: [buildLiveMatch()], matchLog: [{ id: 'match-1' }] });

    stores.liveMatch.scorePoint('us');
    await stores.recordStorage.flushWrites();

    expect(stores.storage.values.get('unreadable/matchLog/match-1')).toBe('{"id":"match-1"}');
  });
});

describe('start', () => {
  test('sets startAt to now', async () => {
    const { liveMatch, match } = await loadRecords({ match: [buildPlannedMatch()] });

    liveMatch.start(buildPlannedMatch());

    expect(match.getById('match-1').startAt).toBe('2027-01-07T20:00:00.000Z');
  });

  test('does nothing while another match is live', async () => {
    const { liveMatch, match } = await loadLiveMatch('u', [buildPlannedMatch()]);

    liveMatch.start(buildPlannedMatch());

    expect(match.getById('match-1').status).toBe('planned');
  });
});

describe('cancelStart', () => {
  test('restores the planned time, also after a restart', async () => {
    const stores = await loadRecords({ match: [buildPlannedMatch()] });
    stores.liveMatch.start(buildPlannedMatch());
    await stores.recordStorage.flushWrites();
    const { liveMatch, match } = await loadStores({ storage: stores.storage, clock });

    liveMatch.cancelStart();

    expect(match.getAll()).toEqual([buildPlannedMatch()]);
  });

  test('leaves no log', async () => {
    const stores = await loadRecords({ match: [buildPlannedMatch()] });
    stores.liveMatch.start(buildPlannedMatch());
    stores.liveMatch.editLog((log) => addShot(log, 'serve'));

    stores.liveMatch.cancelStart();

    expect(await readMatchLog(stores, 'match-1')).toBeNull();
  });

  test('does nothing once there is a point', async () => {
    const { liveMatch, match } = await loadLiveMatch('u');

    liveMatch.cancelStart();

    expect(match.getById('live').status).toBe('live');
  });
});
