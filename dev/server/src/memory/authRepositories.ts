import { randomUUID } from 'node:crypto';

import type {
  SessionRepository,
  SignInCode,
  SignInCodeRepository,
  User,
  UserRepository,
} from '@tanteo/server/auth/types';

import type { Tables } from './tables';

export function createUserRepository({ users, sessions, bookings }: Tables): UserRepository {
  function findByEmail(email: string): User | undefined {
    return [...users.values()].find((user) => user.email === email);
  }

  return {
    async findOrCreate(email) {
      const user = findByEmail(email) ?? { id: randomUUID(), email };
      users.set(user.id, user);
      return user;
    },
    lockById: async (userId) => users.get(userId),
    lockByEmail: async (email) => findByEmail(email),
    async delete(userId) {
      users.delete(userId);
      for (const session of sessions.values()) {
        if (session.userId === userId) {
          sessions.delete(session.tokenHash);
        }
      }
      for (const booking of bookings.filter((candidate) => candidate.userId === userId)) {
        booking.userId = null;
      }
    },
  };
}

export function createSignInCodeRepository(): SignInCodeRepository {
  let codes: SignInCode[] = [];
  let nextCodeId = 1;

  return {
    lockByEmailHash: async (emailHash) => codes.filter((code) => code.emailHash === emailHash),
    async insert(code) {
      const storedCode = { ...code, id: nextCodeId++ };
      codes.unshift(storedCode);
      return storedCode;
    },
    async update(codeId, changes) {
      codes = codes.map((code) => (code.id === codeId ? { ...code, ...changes } : code));
    },
    async delete(codeId) {
      codes = codes.filter(({ id }) => id !== codeId);
    },
    async deleteCreatedBefore(cutoff) {
      codes = codes.filter(({ createdAt }) => createdAt >= cutoff);
    },
  };
}

export function createSessionRepository({ users, sessions }: Tables): SessionRepository {
  return {
    async insert(session) {
      sessions.set(session.tokenHash, session);
    },
    async findUser(tokenHash, now) {
      const session = sessions.get(tokenHash);
      return session && session.expiresAt > now ? users.get(session.userId) : undefined;
    },
    async delete(tokenHash) {
      sessions.delete(tokenHash);
    },
    async deleteExpired(now) {
      for (const { tokenHash, expiresAt } of sessions.values()) {
        if (expiresAt <= now) {
          sessions.delete(tokenHash);
        }
      }
    },
  };
}
