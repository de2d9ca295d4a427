import { eq, type SQL } from 'drizzle-orm';

import type { User, UserRepository } from '../../auth/types';
import { type Database, getOnlyRow } from '../connection';
import { users } from '../schema';

export function createUserRepository(database: Database): UserRepository {
  async function lockUser(condition: SQL): Promise<User | undefined> {
    const [user] = await database.select().from(users).where(condition).for('no key update');
    return user;
  }

  return {
    findOrCreate: (email) =>
      database
        .insert(users)
        .values({ email })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning()
        .then(getOnlyRow),
    lockById: (userId) => lockUser(eq(users.id, userId)),
    lockByEmail: (email) => lockUser(eq(users.email, email)),
    async delete(userId) {
      await database.delete(users).where(eq(users.id, userId));
    },
  };
}
