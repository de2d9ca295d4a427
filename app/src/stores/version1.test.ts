import { buildPickedFile } from '../../test/builders/backup';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import backupFixture from '../../test/fixtures/version1/backup.json';
import storageFixture from '../../test/fixtures/version1/storage.json';
import { applyImport, prepareImport } from './backup';
import { loadStores } from './loadStores';
import { readMatchLog } from './matchActions';

function openStores(storage) {
  return loadStores({ storage, clock: { getNow: () => new Date('2027-01-07T20:00:00Z') } });
}

function createVersion1Storage() {
  return createMemoryStorage(
    Object.entries(storageFixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Reads a record as the screens do: a log from storage, and any other record from its store. */
async function readRecord(stores, collectionName: string, id: string) {
  return collectionName === 'matchLog'
    ? readMatchLog(stores, id)
    : stores[collectionName].getById(id);
}

test("opens every field of a version 1 phone's records", async () => {
  const recordEntries = Object.entries(storageFixture).filter(([key]) => key !== 'formatVersion');

  const stores = await openStores(createVersion1Storage());

  expect.assertions(31);
  for (const [key, record] of recordEntries) {
    const [collectionName, id] = key.split('/');
    expect(await readRecord(stores, collectionName, id)).toMatchObject(record);
  }
});

test("resumes a version 1 phone's live match", async () => {
  const stores = await openStores(createVersion1Storage());

  expect(stores.liveMatch.getState()).toMatchObject({
    matchId: 'live',
    log: { points: [{ winner: 'us' }, { winner: 'them' }, { winner: 'us' }] },
  });
});

test('imports every field of a version 1 backup file', async () => {
  const storage = createMemoryStorage();
  const emptyStores = await openStores(storage);
  const file = buildPickedFile(JSON.stringify(backupFixture));

  await applyImport(emptyStores, await prepareImport(emptyStores, file));

  const stores = await openStores(storage);
  expect.assertions(28);
  for (const [collectionName, records] of Object.entries(backupFixture.records)) {
    for (const record of records) {
      expect(await readRecord(stores, collectionName, record.id)).toMatchObject(record);
    }
  }
});
