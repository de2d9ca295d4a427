import { readDatabaseUrl } from '../config';
import { migrateDatabase } from '../database/migrateDatabase';
import { createPostgresStorage } from '../database/postgresStorage';
import { createClub } from '../manager/ownership';
import { importPostalCodes } from '../postalCodes/importPostalCodes';
import { runCommand } from '../runCommand';
import { parseClubOptions } from './parseClubOptions';

const USAGE = `Usage: npm run admin -- COMMAND

Commands:
  create-club --name NAME --city CITY --country ES --lat 40.42 --lon -3.70
              --time-zone Europe/Madrid --manager-email EMAIL
  import-postal-codes FILE...    GeoNames postal code files, .txt or .txt.gz`;

/** Migrates the database, so that commands work before the first start, and returns its URL. */
async function prepareDatabase(): Promise<string> {
  const databaseUrl = readDatabaseUrl();
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

async function runCreateClub(args: string[]): Promise<void> {
  const { profile, managerEmail } = parseClubOptions(args);
  const storage = createPostgresStorage(await prepareDatabase());
  const club = await createClub(storage, profile, managerEmail).finally(storage.close);
  console.log(`Created club ${club.id} (${club.name}), managed by ${managerEmail}.`);
}

async function runImportPostalCodes(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    throw new Error('import-postal-codes requires at least one FILE');
  }
  const databaseUrl = await prepareDatabase();
  const codeCount = await importPostalCodes(databaseUrl, filePaths, (filePath, placeCount) =>
    console.log(`${filePath}: ${placeCount} places read`),
  );
  console.log(`Imported ${codeCount} postal codes.`);
}

await runCommand(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (command === undefined || process.argv.includes('--help')) {
    console.log(USAGE);
  } else if (command === 'create-club') {
    await runCreateClub(args);
  } else if (command === 'import-postal-codes') {
    await runImportPostalCodes(args);
  } else {
    throw new Error(`Unknown command "${command}"\n\n${USAGE}`);
  }
});
