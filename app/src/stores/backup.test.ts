import { asyncNoop, range } from 'es-toolkit';

import { createSeason } from '../../../dev/sampleData/createSeason';
import { buildBackupFile, buildPickedFile } from '../../test/builders/backup';
import {
  buildCompletedMatch,
  buildLiveMatch,
  buildMate,
  buildPlannedMatch,
} from '../../test/builders/matches';
import { buildProfile } from '../../test/builders/players';
import { buildLog } from '../../test/builders/scoring';
import { createFakeNotifier } from '../../test/fakes/fakeNotifier';
import { createSeededStorage } from '../../test/fakes/memoryStorage';
import { computeMateStats } from '../domain/statistics/mateStats';
import { computeOverviewStats } from '../domain/statistics/overviewStats';
import { createPlayerHistory } from '../domain/statistics/playerHistory';
import { computePointStats } from '../domain/statistics/pointStats';
import { computeShotStats } from '../domain/statistics/shotStats';
import { createStatsScope, DEFAULT_STATS_FILTER } from '../domain/statistics/statsScope';
import { applyImport, createBackupFile, prepareImport } from './backup';
import { eraseData } from './eraseData';
import { loadStores } from './loadStores';

const NOW = new Date('2027-01-07T20:00:00Z');
const MATCH_RECORDS = {
  profile: [buildProfile()],
  mate: [buildMate({ id: 'leo' })],
  match: [buildCompletedMatch({ id: 'match-1' })],
  matchLog: [{ ...buildLog(), id: 'match-1' }],
};

function openStores(storage) {
  return loadStores({ storage, clock: { getNow: () => NOW } });
}

async function importFile(stores, file) {
  return applyImport(stores, await prepareImport(stores, file));
}

async function importRecords(storage, records) {
  return importFile(await openStores(storage), buildBackupFile(records));
}

async function exportEraseAndImport(storage) {
  const stores = await openStores(storage);
  const { json } = await createBackupFile(stores, NOW);
  await eraseData(stores, {
    storage,
    files: { deleteCopies: jest.fn() },
    notifier: createFakeNotifier(),
    tokenStore: { getToken: async () => null, clearToken: asyncNoop },
  });
  expect(storage.values.size).toBe(0);
  await importFile(await openStores(storage), buildPickedFile(json));
}

async function computeStatistics(storage) {
  const { match, mate, profile } = await openStores(storage);
  const history = createPlayerHistory(match.getAll(), mate.getAll(), profile.getAll()[0].selfLevel);
  const scope = createStatsScope(history, DEFAULT_STATS_FILTER, '2027-01-07');
  return [computeOverviewStats, computeShotStats, computePointStats, computeMateStats].map(
    (computeStats) => computeStats(scope),
  );
}

function limitWrites(storage, maxWriteCount: number) {
  storage.beforeWrite = async () => {
    if (storage.writtenKeys.length >= maxWriteCount) throw new Error('Disk is full');
  };
}

describe.each([150, 1500])('export, erase and import of %i matches', (matchCount) => {
  const season = createSeason(NOW, matchCount);

  test('gives back equal records', async () => {
    const storage = createSeededStorage(season);
    const readValues = () =>
      Object.fromEntries([...storage.values].map(([key, value]) => [key, JSON.parse(value)]));
    const expectedValues = readValues();

    await exportEraseAndImport(storage);

    expect(readValues()).toEqual(expectedValues);
  });

  test('gives back equal statistics', async () => {
    const storage = createSeededStorage(season);
    const expectedStatistics = await computeStatistics(storage);

    await exportEraseAndImport(storage);

    expect(await computeStatistics(storage)).toEqual(expectedStatistics);
  });
});

test('export includes changes that could not be written', async () => {
  const storage = createSeededStorage({});
  const stores = await openStores(storage);
  limitWrites(storage, 0);
  stores.liveMatch.start(buildPlannedMatch());
  stores.liveMatch.scorePoint('us');

  const { json } = await createBackupFile(stores, NOW);

  expect(JSON.parse(json).records).toMatchObject({
    match: [{ status: 'live' }],
    matchLog: [{ points: [{ winner: 'us' }] }],
  });
});

describe('import', () => {
  test('writes mates and logs before their matches, and the profile last', async () => {
    const storage = createSeededStorage({});

    await importRecords(storage, MATCH_RECORDS);

    expect(storage.writtenKeys).toEqual([
      'mate/leo',
      'matchLog/match-1',
      'match/match-1',
      'profile/current',
    ]);
  });

  test('does not replace a record that the phone has', async () => {
    const storage = createSeededStorage({ mate: [buildMate({ id: 'leo', name: 'Leonardo' })] });

    await importRecords(storage, { mate: [buildMate({ id: 'leo' }), buildMate({ id: 'ana' })] });

    expect(storage.writtenKeys).toEqual(['mate/ana']);
  });

  test.each([
    ['2026-03-01', '2027-01-06'],
    ['2027-01-06', '2026-03-01'],
  ])(
    'keeps the earlier date of a badge stored on %s and exported on %s',
    async (storedDate, backupDate) => {
      const badge = { id: 'first_win', isAnnounced: true };
      const storage = createSeededStorage({ badge: [{ ...badge, earnedDate: storedDate }] });

      await importRecords(storage, {
        ...MATCH_RECORDS,
        badge: [{ ...badge, earnedDate: backupDate }],
      });

      expect((await openStores(storage)).badge.getById('first_win').earnedDate).toBe('2026-03-01');
    },
  );

  test('adds no log to a match that the phone has', async () => {
    const storage = createSeededStorage({ match: [buildPlannedMatch({ id: 'match-1' })] });

    await importRecords(storage, MATCH_RECORDS);

    expect(storage.writtenKeys).toEqual(['mate/leo', 'profile/current']);
  });

  test.each(range(4))('completes when run again after %i writes', async (writeCount) => {
    const storage = createSeededStorage({});
    limitWrites(storage, writeCount);
    expect(await importRecords(storage, MATCH_RECORDS)).toBe(false);
    limitWrites(storage, Infinity);

    await importRecords(storage, MATCH_RECORDS);

    const { json } = await createBackupFile(await openStores(storage), NOW);
    expect(JSON.parse(json).records).toMatchObject(MATCH_RECORDS);
  });
});

describe('import of a live match', () => {
  const importedMatch = buildLiveMatch({ id: 'imported' });

  async function listMatchIds(storage) {
    return (await openStores(storage)).match.getAll().map((match) => match.id);
  }

  test("keeps the phone's live match as the only one", async () => {
    const storage = createSeededStorage({ match: [buildLiveMatch({ id: 'local' })] });

    await importRecords(storage, { match: [importedMatch] });

    expect(await listMatchIds(storage)).toEqual(['local']);
  });

  test('takes only the first of two in a file', async () => {
    const storage = createSeededStorage({});

    await importRecords(storage, { match: [importedMatch, buildLiveMatch({ id: 'second' })] });

    expect(await listMatchIds(storage)).toEqual(['imported']);
  });

  test('is reverted after a failed write, so that the player can start another', async () => {
    const storage = createSeededStorage({});
    const stores = await openStores(storage);
    limitWrites(storage, 0);
    await importFile(stores, buildBackupFile({ match: [importedMatch] }));
    await stores.recordStorage.flushWrites();
    limitWrites(storage, Infinity);

    stores.liveMatch.start(buildPlannedMatch({ id: 'local' }));
    await stores.recordStorage.flushWrites();

    expect(await listMatchIds(storage)).toEqual(['local']);
  });
});
