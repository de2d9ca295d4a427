import { buildLiveMatch } from '../../test/builders/matches';
import { buildDefaultMates } from '../../test/builders/players';
import { buildJournalEntry } from '../../test/builders/progress';
import { buildReminder } from '../../test/builders/reminders';
import { buildFormat, buildLog } from '../../test/builders/scoring';
import { createSeededStorage } from '../../test/fakes/memoryStorage';
import { toMatchFormValues } from '../domain/matches/matchForm';
import { loadStores } from './loadStores';
import { deleteMatch, saveMatch } from './matchActions';

const NOW = new Date('2027-01-07T20:00:00Z');

const LINKED_RECORDS = {
  matchChecklist: [{ id: 'match-1', checkedItemIds: ['racket'] }],
  reminder: [buildReminder({ id: 'linked', matchId: 'match-1' }), buildReminder({ id: 'other' })],
  journalEntry: [buildJournalEntry({ id: 'entry', matchId: 'match-1' })],
};

async function loadLiveMatch(pointWinners: string, records = {}) {
  const storage = createSeededStorage({
    match: [buildLiveMatch()],
    matchLog: [{ ...buildLog(pointWinners), id: 'match-1' }],
    ...records,
  });
  return { storage, ...(await loadStores({ storage, clock: { getNow: () => NOW } })) };
}

describe('deleteMatch', () => {
  test('removes the references, then the match, then its log', async () => {
    const stores = await loadLiveMatch('ut', LINKED_RECORDS);
    const multiRemove = jest.spyOn(stores.storage, 'multiRemove');

    deleteMatch(stores, 'match-1');
    await stores.recordStorage.flushWrites();

    expect(multiRemove.mock.calls.flat(2)).toEqual([
      'reminder/linked',
      'matchChecklist/match-1',
      'match/match-1',
      'matchLog/match-1',
    ]);
  });

  test('keeps a journal entry without its link', async () => {
    const stores = await loadLiveMatch('ut', LINKED_RECORDS);

    deleteMatch(stores, 'match-1');

    expect(stores.journalEntry.getById('entry').matchId).toBeNull();
  });

  test('closes the match if it is live', async () => {
    const stores = await loadLiveMatch('ut');

    deleteMatch(stores, 'match-1');

    expect(stores.liveMatch.getState().matchId).toBeNull();
  });

  test('leaves another live match open', async () => {
    const stores = await loadLiveMatch('ut');

    deleteMatch(stores, 'match-2');

    expect(stores.liveMatch.getState().matchId).toBe('match-1');
  });
});

describe('saveMatch', () => {
  test.each([
    ['changes the format of a live match before its first point', '', 'advantage'],
    ['keeps the format of a live match that has a point', 'u', 'goldenPoint'],
  ])('%s', async (_name, pointWinners, expectedDeuceRule) => {
    const stores = await loadLiveMatch(pointWinners);
    const form = toMatchFormValues(buildLiveMatch(), buildDefaultMates());

    saveMatch(stores, 'match-1', { ...form, format: buildFormat({ deuceRule: 'advantage' }) }, NOW);

    expect(stores.match.getById('match-1').format.deuceRule).toBe(expectedDeuceRule);
  });
});
