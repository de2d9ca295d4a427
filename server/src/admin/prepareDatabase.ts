import { readDatabaseUrl } from '../config';
import { migrateDatabase } from '../database/migrateDatabase';

/** Migrates the database, so that commands work before the first start, and returns its URL. */
export async function prepareDatabase(): Promise<string> {
  const databaseUrl = readDatabaseUrl();
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
