import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

export function writeTemporaryFile(content: string | Buffer, fileName = 'codes.txt') {
  const directory = mkdtempSync(join(tmpdir(), 'tanteo-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

export function buildGeoNamesLine({
  country = 'ES',
  code = '28990',
  placeName = 'Peñalba',
  lat = '40.25',
  lon = '-3.5',
} = {}) {
  return `${country}\t${code}\t${placeName}\t\t\t\t\t\t\t${lat}\t${lon}\t4\n`;
}
