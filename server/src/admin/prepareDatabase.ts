import { parseSettings, settingsSchema } from '../config';
import { migrateDatabase } from '../database/migrateDatabase';

/** Migrates the database, so that commands work before the first start, and returns its URL. */
export async function prepareDatabase(): Promise<string> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  await migrateDatabase(DATABASE_URL);
  return DATABASE_URL;
}
