import fc from 'fast-check';

import { buildLiveMatch } from '../../test/builders/matches';
import { buildLog } from '../../test/builders/scoring';
import { createMemoryStorage, createSeededStorage } from '../../test/fakes/memoryStorage';
import { addShot, createEmptyLog, undoPoint } from '../domain/scoring/matchLog';
import { getMatchSets } from '../domain/scoring/matchSets';
import { replayLog } from '../domain/scoring/replayLog';
import { summarizeMatch } from '../domain/statistics/summarizeMatch';
import { loadStores } from './loadStores';
import { deleteMatch, readMatchLog } from './matchActions';

const MATCH_ID = 'match-1';
const clock = { getNow: () => new Date('2027-01-07T20:00:00Z') };

const ACTIONS = {
  scoreForUs: ({ liveMatch }) => liveMatch.scorePoint('us'),
  scoreForThem: ({ liveMatch }) => liveMatch.scorePoint('them'),
  tagShot: ({ liveMatch }) => liveMatch.editLog((log) => addShot(log, 'smash')),
  undoPoint: ({ liveMatch }) => liveMatch.editLog(undoPoint),
  finishMatch: ({ liveMatch }) => liveMatch.finish('none'),
  discardMatch: ({ liveMatch }) => liveMatch.discard(),
  cancelStart: ({ liveMatch }) => liveMatch.cancelStart(),
  deleteMatch: (stores) => deleteMatch(stores, MATCH_ID),
};

/** No point yet, or match point at 6–0 5–0 40–0. */
const pointWinnersArbitrary = fc.constantFrom('', 'u'.repeat(47));

/** The writes of a step that is not flushed are still queued when the next step adds its own. */
const stepsArbitrary = fc.array(
  fc.record({ actionName: fc.constantFrom(...Object.keys(ACTIONS)), isFlushed: fc.boolean() }),
);

/** Runs `steps`, and returns the contents of storage before each write and after the last. */
async function recordSnapshots(pointWinners: string, steps) {
  const storage = createSeededStorage({
    match: [buildLiveMatch({ id: MATCH_ID })],
    matchLog: [{ ...buildLog(pointWinners), id: MATCH_ID }],
  });
  const stores = await loadStores({ storage, clock });
  const snapshots = [];
  storage.beforeWrite = async () => void snapshots.push(new Map(storage.values));

  for (const { actionName, isFlushed } of steps) {
    ACTIONS[actionName](stores);
    if (isFlushed) await stores.recordStorage.flushWrites();
  }
  await stores.recordStorage.flushWrites();
  return [...snapshots, storage.values];
}

function expectMatchToAgreeWithLog(match, log) {
  const score = replayLog(match.format, log);

  switch (match.status) {
    case 'planned':
      return expect(log).toEqual(createEmptyLog());
    case 'live':
      return expect(score.matchWinner).toBeNull();
    case 'abandoned':
      return expect(match).toMatchObject(getMatchSets(score));
    case 'completed':
      return expect(match).toMatchObject({
        ...getMatchSets(score),
        summary: summarizeMatch(match.format, log),
      });
  }
}

test('a match agrees with its log after an exit between any two writes', async () => {
  await fc.assert(
    fc.asyncProperty(pointWinnersArbitrary, stepsArbitrary, async (pointWinners, steps) => {
      for (const snapshot of await recordSnapshots(pointWinners, steps)) {
        const stores = await loadStores({ storage: createMemoryStorage(snapshot), clock });
        const log = (await readMatchLog(stores, MATCH_ID)) ?? createEmptyLog();

        stores.match.getAll().forEach((match) => expectMatchToAgreeWithLog(match, log));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
