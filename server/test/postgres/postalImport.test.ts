import { gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { migrateDatabase } from '../../src/database/migrateDatabase';
import { importPostalCodes } from '../../src/postalCodes/importPostalCodes';
import { startApi } from '../support/api';
import { buildGeoNamesLine, writeTemporaryFile } from '../support/files';
import { testDatabase } from '../support/storage';

const LINE = buildGeoNamesLine();
const IMPORTED_PLACE = { placeName: 'Peñalba', lat: 40.25, lon: -3.5 };

function importFiles(...filePaths: string[]) {
  return importPostalCodes(testDatabase.url, filePaths, vi.fn());
}

async function findOrigin(query = 'postal=28990&country=ES') {
  return (await startApi().sendRequest(`GET /clubs?${query}`)).body.origin;
}

test.each([
  ['a plain file', LINE, 'ES.txt'],
  ['a gzipped file', gzipSync(LINE), 'ES.txt.gz'],
  ['a byte order mark, CRLF and blank lines', `\uFEFF${LINE.trim()}\r\n\r\n`, 'ES.txt'],
  ['quoted values', LINE.replace(/[^\t\n]+/g, '"$&"'), 'ES.txt'],
  ['decimal commas', buildGeoNamesLine({ lat: '40,25', lon: '-3,5' }), 'ES.txt'],
])('imports %s, whose code takes precedence over its region', async (_name, content, fileName) => {
  await importFiles(writeTemporaryFile(content, fileName));

  expect(await findOrigin()).toEqual(IMPORTED_PLACE);
});

test('adds a country that the bundled table lacks', async () => {
  await importFiles(writeTemporaryFile(buildGeoNamesLine({ country: 'PL', code: '00-950' })));

  expect(await findOrigin('postal=PL-00950&country=PL')).toEqual(IMPORTED_PLACE);
});

test('matches a British postcode by its whole outward code', async () => {
  const lines = ['E1', 'E14'].map((code) =>
    buildGeoNamesLine({ country: 'GB', code, placeName: code }),
  );
  await importFiles(writeTemporaryFile(lines.join('')));

  expect((await findOrigin('postal=e14aa&country=GB')).placeName).toBe('E1');
});

test('represents a code with several places by the most central one', async () => {
  const outerLines = ['40.2', '43'].map((lat) => buildGeoNamesLine({ placeName: 'Outer', lat }));
  await importFiles(writeTemporaryFile(outerLines.join('') + LINE));

  expect(await findOrigin()).toEqual(IMPORTED_PLACE);
});

test('skips a place without coordinates', async () => {
  const content = LINE + buildGeoNamesLine({ code: '28991', lat: '', lon: '' });

  expect(await importFiles(writeTemporaryFile(content))).toBe(1);
});

test('updates a code when run again', async () => {
  await importFiles(writeTemporaryFile(buildGeoNamesLine({ placeName: 'Former name' })));
  await importFiles(writeTemporaryFile(LINE));

  expect(await findOrigin()).toEqual(IMPORTED_PLACE);
});

test('keeps imported codes when the server starts again', async () => {
  await importFiles(writeTemporaryFile(LINE));

  await migrateDatabase(testDatabase.url);

  expect(await findOrigin()).toEqual(IMPORTED_PLACE);
});

test('reports progress after each batch', async () => {
  const lines = range(10_000, 16_000).map((code) => buildGeoNamesLine({ code: String(code) }));
  const onProgress = vi.fn();

  await importPostalCodes(testDatabase.url, [writeTemporaryFile(lines.join(''))], onProgress);

  expect(onProgress.mock.calls.map(([, placeCount]) => placeCount)).toEqual([5000, 6000]);
});

test.each([
  ['line 2: expected 12 tab-separated columns', `${LINE}ES;28001;Madrid\n`, 'ES.txt'],
  ['found 13', buildGeoNamesLine({ placeName: 'Two\tcolumns' }), 'ES.txt'],
  ['line 1: invalid lat "north"', buildGeoNamesLine({ lat: 'north' }), 'ES.txt'],
  ['line 1: "8001" is not a postal code of ES', buildGeoNamesLine({ code: '8001' }), 'ES.txt'],
  ['not valid for encoding utf-8', Buffer.from(LINE, 'latin1'), 'ES.txt'],
  ['no postal code', '', 'ES.txt'],
  ['unexpected end of file', gzipSync(LINE).subarray(0, 20), 'ES.txt.gz'],
  ['extract the archive', 'PK', 'ES.zip'],
])('imports no file if one fails with: %s', async (expectedMessage, content, fileName) => {
  const result = importFiles(writeTemporaryFile(LINE), writeTemporaryFile(content, fileName));

  await expect(result).rejects.toHaveProperty(
    'cause.message',
    expect.stringContaining(expectedMessage),
  );
  expect((await findOrigin()).placeName).toBe('Madrid');
});
