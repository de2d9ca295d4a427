import { buildCompletedMatch } from '../../test/builders/matches';
import { buildMatchPointRecords } from '../../test/builders/progress';
import { createSeededStorage } from '../../test/fakes/memoryStorage';
import { createLoggedSession } from '../domain/progress/sessions';
import { startAwardingBadges } from './badges';
import { loadStores } from './loadStores';

async function loadAwardingStores(records = {}) {
  const clock = { getNow: () => new Date('2027-01-07T20:00:00Z') };
  const stores = await loadStores({ storage: createSeededStorage(records), clock });
  startAwardingBadges(stores);
  return stores;
}

test('stores a badge that the loaded records qualify for as announced', async () => {
  const stores = await loadAwardingStores({ match: [buildCompletedMatch()] });

  expect(stores.badge.getById('first_win').isAnnounced).toBe(true);
});

test('awards a past result on the day that it was played', async () => {
  const stores = await loadAwardingStores();

  stores.match.save(buildCompletedMatch({ playedDate: '2026-12-20' }));

  expect(stores.badge.getById('first_win')).toEqual({
    id: 'first_win',
    earnedDate: '2026-12-20',
    isAnnounced: false,
  });
});

test('keeps a badge after its match is deleted', async () => {
  const stores = await loadAwardingStores({ match: [buildCompletedMatch({ id: 'match-1' })] });

  stores.match.remove('match-1');

  expect(stores.badge.getById('first_win').earnedDate).toBe('2027-01-05');
});

test('does not award a badge a second time', async () => {
  const badge = { id: 'first_win', earnedDate: '2026-09-02', isAnnounced: true };
  const stores = await loadAwardingStores({ badge: [badge] });

  stores.match.save(buildCompletedMatch());

  expect(stores.badge.getById('first_win')).toEqual(badge);
});

test('leaves out a won match that is still open when another record changes', async () => {
  const stores = await loadAwardingStores(buildMatchPointRecords());
  stores.liveMatch.scorePoint('us');

  stores.session.save(createLoggedSession('training', '2026-12-01'));

  expect(stores.badge.getAll()).toEqual([]);
});

test('awards a won match when it is closed', async () => {
  const stores = await loadAwardingStores(buildMatchPointRecords());
  stores.liveMatch.scorePoint('us');

  stores.liveMatch.close();

  expect(stores.badge.getAll().map((badge) => badge.id)).toEqual(['first_win', 'highest_score']);
});

test('awards nothing for an abandoned match', async () => {
  const stores = await loadAwardingStores(buildMatchPointRecords());

  stores.liveMatch.discard();

  expect(stores.badge.getAll()).toEqual([]);
});

test.each(['them', 'us'])('does not read the history on a match point won by %s', async (team) => {
  const stores = await loadAwardingStores(buildMatchPointRecords());
  const getAllMatches = jest.spyOn(stores.match, 'getAll');

  stores.liveMatch.scorePoint(team);

  expect(getAllMatches).not.toHaveBeenCalled();
});
