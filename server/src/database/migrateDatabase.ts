import { fileURLToPath } from 'node:url';

import { eq, sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { listBundledRegions } from '../postalCodes/bundledRegions';
import { type Database, runWithConnection } from './connection';
import { selectPostalCodeRows } from './repositories/postalCodes';
import { postalCodes } from './schema';

// The build writes to dist/bin/, which is at the same depth as this directory.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function replaceBundledRegions(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(postalCodes).where(eq(postalCodes.source, 'bundled'));
    await transaction.execute(sql`
      INSERT INTO postal_codes (source, country, prefix, place_name, lat, lon)
      SELECT 'bundled', * FROM (${selectPostalCodeRows(listBundledRegions())}) AS regions
      ON CONFLICT DO NOTHING`);
  });
}

/** Applies pending migrations and loads this release's bundled postal regions. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (database) => {
    // Instances that start together take turns. Closing the connection releases the lock.
    await database.execute(sql`SELECT pg_advisory_lock(hashtext('tanteo migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await replaceBundledRegions(database);
  });
}
