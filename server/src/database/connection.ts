import { Socket } from 'node:net';

import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import pg from 'pg';

import { ApiError } from '../http/ApiError';

export type Database = NodePgDatabase;

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 4500;

/** Connection, transaction state, authorization, missing database, deadlock, resources, shutdown. */
const OUTAGE_SQLSTATE = /^(08|25|28|3D|40|53|57)/;

class ConnectionError extends Error {
  constructor(cause: unknown) {
    super('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  }
}

function throwConnectionError(cause: unknown): never {
  throw new ConnectionError(cause);
}

export function isOutageError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof ConnectionError;
  }
  // A query that fails without a response from PostgreSQL has timed out or lost its connection.
  return !(error.cause instanceof pg.DatabaseError) || OUTAGE_SQLSTATE.test(error.cause.code ?? '');
}

/** Detects an unresponsive database without the per-query cost of pg's `query_timeout`. */
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: createSocket,
    // Both are shorter than the socket timeout, which therefore never ends a healthy connection.
    statement_timeout: 4000,
    idleTimeoutMillis: 4000,
    // Releases the locks of an instance that becomes unreachable during a transaction.
    idle_in_transaction_session_timeout: 2 * SOCKET_TIMEOUT_MS,
  });
  // An unhandled 'error' event would end the process. The pool discards the broken connection,
  // and a query that was using it rejects.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  return pool;
}

/** Unlike Drizzle's `transaction()`, this neither leaks nor reuses a connection that has failed. */
export async function runPooledTransaction<Result>(
  pool: pg.Pool,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(throwConnectionError);
  const database = drizzle(client);
  let isReusable = false;
  try {
    await database.execute(sql`BEGIN`);
    const result = await work(database);
    await database.execute(sql`COMMIT`);
    isReusable = true;
    return result;
  } catch (error) {
    // After any other error the connection may be unresponsive. Closing it also rolls back.
    if (error instanceof ApiError) {
      await database.execute(sql`ROLLBACK`);
      isReusable = true;
    }
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

/** Runs `work` on a connection of its own, without the pool's timeouts. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', noop);
  await client.connect().catch(throwConnectionError);
  try {
    return await work(drizzle(client));
  } finally {
    await client.end();
  }
}

/** For statements that always return one row. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) {
    throw new Error('The statement returned no row');
  }
  return row;
}
