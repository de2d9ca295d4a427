import { buildMate } from '../../test/builders/matches';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { NewerFormatError } from './formatVersion';
import { openRecordStorage } from './recordStorage';

async function openStorage(entries = {}) {
  const storage = createMemoryStorage(Object.entries(entries));
  const listener = { onFlushEnd: jest.fn(), onUnreadableCountChange: jest.fn() };
  const recordStorage = await openRecordStorage(storage, listener);
  const mates = await recordStorage.readCollection('mate', await recordStorage.listKeys());
  return { storage, listener, recordStorage, mates };
}

test('stores the format version on first use', async () => {
  const { storage, recordStorage } = await openStorage();

  await recordStorage.flushWrites();

  expect(storage.values.get('formatVersion')).toBe('1');
});

test('refuses to open a newer format', async () => {
  await expect(openStorage({ formatVersion: '2' })).rejects.toThrow(NewerFormatError);
});

test('stores each record under a key of its own', async () => {
  const { storage, recordStorage } = await openStorage({ formatVersion: '1' });

  recordStorage.writeRecord('mate', buildMate({ id: 'leo' }));
  recordStorage.writeRecord('mate', buildMate({ id: 'ana' }));
  await recordStorage.flushWrites();

  expect(storage.writtenKeys).toEqual(['mate/leo', 'mate/ana']);
});

test('reads a record whose write is still pending', async () => {
  const { storage, recordStorage } = await openStorage();
  storage.beforeWrite = () => new Promise(() => undefined);

  recordStorage.writeRecord('mate', buildMate({ id: 'leo', name: 'Leo' }));

  expect(await recordStorage.readRecord('mate', 'leo')).toMatchObject({ name: 'Leo' });
});

test.each([
  ['truncated JSON', '{"id":"ana"'],
  ['a missing field', '{"id":"ana"}'],
])('reads the other records beside one with %s', async (_description, value) => {
  const { mates } = await openStorage({
    'mate/ana': value,
    'mate/leo': JSON.stringify(buildMate()),
  });

  expect(mates.map((mate) => mate.name)).toEqual(['Leo']);
});

test('leaves an unreadable record untouched', async () => {
  const { storage, recordStorage } = await openStorage({ 'mate/ana': '{"id"' });

  await recordStorage.flushWrites();

  expect(storage.values.get('mate/ana')).toBe('{"id"');
});

test('keeps a copy of an unreadable record when its key is written again', async () => {
  const { storage, recordStorage } = await openStorage({ 'mate/ana': '{"id"' });

  recordStorage.writeRecord('mate', buildMate({ id: 'ana' }));
  await recordStorage.flushWrites();

  expect(storage.values.get('unreadable/mate/ana')).toBe('{"id"');
});
