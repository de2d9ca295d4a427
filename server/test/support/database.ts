import { randomUUID } from 'node:crypto';

import { type SQL, sql } from 'drizzle-orm';

import { readDatabaseUrl } from '../../src/config';
import { runWithConnection } from '../../src/database/connection';

export type TemporaryDatabase = { name: string; url: string; drop: () => Promise<unknown> };

export async function queryRows(
  databaseUrl: string,
  query: SQL,
): Promise<Record<string, unknown>[]> {
  const { rows } = await runWithConnection(databaseUrl, (database) => database.execute(query));
  return rows;
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = readDatabaseUrl();
  const name = `tanteo_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(serverUrl);
  url.pathname = name;
  await queryRows(serverUrl, sql`CREATE DATABASE ${sql.identifier(name)}`);
  return {
    name,
    url: url.href,
    drop: () => queryRows(serverUrl, sql`DROP DATABASE ${sql.identifier(name)}`),
  };
}
