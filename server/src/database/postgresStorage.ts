import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import type { Repositories, Storage } from '../dependencies';
import { createPool, type Database, isOutageError, runPooledTransaction } from './connection';
import { createBookingRepository } from './repositories/bookings';
import { createClubRepository } from './repositories/clubs';
import { createCourtRepository } from './repositories/courts';
import { createPostalCodeRepository } from './repositories/postalCodes';
import { createSessionRepository } from './repositories/sessions';
import { createSignInCodeRepository } from './repositories/signInCodes';
import { createSlotTemplateRepository } from './repositories/slotTemplates';
import { createUserRepository } from './repositories/users';

function createRepositories(database: Database): Repositories {
  return {
    users: createUserRepository(database),
    signInCodes: createSignInCodeRepository(database),
    sessions: createSessionRepository(database),
    clubs: createClubRepository(database),
    courts: createCourtRepository(database),
    slotTemplates: createSlotTemplateRepository(database),
    bookings: createBookingRepository(database),
    postalCodes: createPostalCodeRepository(database),
  };
}

export function createPostgresStorage(databaseUrl: string): Storage {
  const pool = createPool(databaseUrl);
  const database = drizzle(pool);

  return {
    ...createRepositories(database),
    runTransaction: (work) =>
      runPooledTransaction(pool, (transaction) => work(createRepositories(transaction))),
    async checkConnection() {
      await database.execute(sql`SELECT 1`);
    },
    isOutageError,
    close: () => pool.end(),
  };
}
