import { difference } from 'es-toolkit';

import { buildBackupText, buildPickedFile } from '../../../test/builders/backup';
import { buildMate } from '../../../test/builders/matches';
import { buildProfile } from '../../../test/builders/players';
import { RECORD_SCHEMAS } from '../collections';
import { BACKUP_COLLECTION_NAMES } from './backupFormat';
import { readBackup } from './readBackup';

const VERSION_1_DOCUMENT = {
  format: 'tanteo-backup',
  version: 1,
  exportedAt: '2027-01-05T20:00:00.000Z',
  records: { mate: [{ id: 'tomas', name: 'Tomás', level: 3.5, note: '', isDeleted: false }] },
};

function buildDocumentText(overrides = {}) {
  return JSON.stringify({ ...VERSION_1_DOCUMENT, ...overrides }, null, 2);
}

function readFault(text: string) {
  return readBackup(buildPickedFile(text)).catch((error) => error.fault);
}

test('a backup holds every collection but the server caches', () => {
  expect(difference(Object.keys(RECORD_SCHEMAS), BACKUP_COLLECTION_NAMES)).toEqual([
    'accountCache',
    'bookingCache',
    'clubCache',
  ]);
});

test.each([
  ['a version 1 file', buildDocumentText()],
  ['a byte order mark', `\uFEFF${buildDocumentText()}`],
  ['CRLF line ends', `${buildDocumentText()}\n`.replaceAll('\n', '\r\n')],
])('reads %s', async (_description, text) => {
  const { records } = await readBackup(buildPickedFile(text));

  expect(records.mate).toEqual(VERSION_1_DOCUMENT.records.mate);
});

test.each([
  ['an empty file', 'empty', ''],
  ['text that is not JSON', 'foreign', 'date,score\n2027-01-05,6-3'],
  ["another app's JSON", 'foreign', '{"version":1,"workouts":[]}'],
  ['JSON that is not an object', 'foreign', 'null'],
  ['a file without its last byte', 'truncated', buildDocumentText().slice(0, -1)],
  ['a higher version', 'newer', buildDocumentText({ version: 2, records: 'another shape' })],
  ['a file without a version', 'invalidStructure', buildDocumentText({ version: undefined })],
  ['a file without records', 'invalidStructure', buildDocumentText({ records: undefined })],
  ['an unknown collection', 'invalidStructure', buildDocumentText({ records: { matches: [] } })],
  ['a server cache', 'invalidStructure', buildDocumentText({ records: { accountCache: [] } })],
])('rejects %s as %s', async (_description, expectedCode, text) => {
  expect(await readFault(text)).toEqual({ code: expectedCode });
});

test.each([
  ['fails its schema', buildMate({ id: 'ana', level: 9 }), 'level'],
  ['repeats an id', buildMate({ id: 'leo' }), 'id'],
])('locates a record that %s', async (_description, mate, fieldName) => {
  const text = buildBackupText({ mate: [buildMate({ id: 'leo' }), mate] });

  expect(await readFault(text)).toEqual({
    code: 'invalidRecord',
    collectionName: 'mate',
    index: 1,
    fieldName,
  });
});

test('rejects a profile under an id that the app does not read', async () => {
  const text = buildBackupText({ profile: [buildProfile({ id: 'other' })] });

  expect(await readFault(text)).toMatchObject({ code: 'invalidRecord', collectionName: 'profile' });
});

test('rejects a file of over 100 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeBytes: 100_000_001, readText: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ fault: { code: 'tooLarge' } });
  expect(file.readText).not.toHaveBeenCalled();
});
