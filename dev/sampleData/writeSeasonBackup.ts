import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { serializeBackup } from '../../app/src/storage/backup/backupFormat';
import { createScenario } from './scenarios';

const OUTPUT_DIRECTORY = 'output';

const now = new Date();
const { fileName, json } = serializeBackup(createScenario('season', now), now);
const outputPath = resolve(OUTPUT_DIRECTORY, fileName);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(outputPath, json);
console.log(`Wrote ${outputPath}. Copy it to a phone and choose Import Backup.`);
