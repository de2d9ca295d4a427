import type { Repositories, Storage } from '@tanteo/server/dependencies';
import { asyncNoop, Mutex } from 'es-toolkit';

import {
  createSessionRepository,
  createSignInCodeRepository,
  createUserRepository,
} from './authRepositories';
import { createBookingRepository } from './bookingRepository';
import {
  createClubRepository,
  createCourtRepository,
  createSlotTemplateRepository,
} from './clubRepositories';
import { postalCodeRepository } from './postalCodeRepository';
import { Tables } from './tables';

/**
 * Transactions run one at a time, in place of row locks. They are not rolled back, which is
 * sufficient because every rule refuses a request before it writes.
 */
export function createMemoryStorage(): Storage {
  const tables = new Tables();
  const transactionMutex = new Mutex();
  const repositories: Repositories = {
    users: createUserRepository(tables),
    signInCodes: createSignInCodeRepository(),
    sessions: createSessionRepository(tables),
    clubs: createClubRepository(tables),
    courts: createCourtRepository(tables),
    slotTemplates: createSlotTemplateRepository(tables),
    bookings: createBookingRepository(tables),
    postalCodes: postalCodeRepository,
  };

  return {
    ...repositories,
    async runTransaction(work) {
      await transactionMutex.acquire();
      return work(repositories).finally(() => transactionMutex.release());
    },
    checkConnection: asyncNoop,
    isOutageError: () => false,
    close: asyncNoop,
  };
}
