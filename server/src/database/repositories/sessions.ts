import { and, eq, gt, lte } from 'drizzle-orm';

import type { SessionRepository } from '../../auth/types';
import type { Database } from '../connection';
import { sessions, users } from '../schema';

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async insert(session) {
      await database.insert(sessions).values(session);
    },
    async findUser(tokenHash, now) {
      const [user] = await database
        .select({ id: users.id, email: users.email })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
      return user;
    },
    async delete(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteExpired(now) {
      await database.delete(sessions).where(lte(sessions.expiresAt, now));
    },
  };
}
