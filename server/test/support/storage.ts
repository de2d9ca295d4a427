import { createMemoryStorage } from '@tanteo/dev-server';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, onTestFinished } from 'vitest';

import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createPostgresStorage } from '../../src/database/postgresStorage';
import { createTemporaryDatabase, queryRows, type TemporaryDatabase } from './database';

const isPostgresProject = process.env.TEST_STORAGE === 'postgres';

const DELETE_TEST_DATA = sql`
  DELETE FROM bookings; DELETE FROM slot_templates; DELETE FROM courts; DELETE FROM clubs;
  DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM postal_codes WHERE source = 'imported'`;

/** The database of the current test file, emptied after each test. */
export let testDatabase: TemporaryDatabase;

if (isPostgresProject) {
  beforeAll(async () => {
    testDatabase = await createTemporaryDatabase();
    // A commit that waited for a busy disk could exceed the pool's timeouts.
    await queryRows(
      testDatabase.url,
      sql`ALTER DATABASE ${sql.identifier(testDatabase.name)} SET synchronous_commit = off`,
    );
    await migrateDatabase(testDatabase.url);
  });
  afterEach(() => queryRows(testDatabase.url, DELETE_TEST_DATA));
  afterAll(() => testDatabase.drop());
}

export function openPostgresStorage(databaseUrl: string) {
  const storage = createPostgresStorage(databaseUrl);
  onTestFinished(storage.close);
  return storage;
}

export function openTestStorage() {
  return isPostgresProject ? openPostgresStorage(testDatabase.url) : createMemoryStorage();
}
