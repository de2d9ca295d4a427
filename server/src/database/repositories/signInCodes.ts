import { desc, eq, lt, sql } from 'drizzle-orm';

import type { SignInCodeRepository } from '../../auth/types';
import { type Database, getOnlyRow } from '../connection';
import { signInCodes } from '../schema';

export function createSignInCodeRepository(database: Database): SignInCodeRepository {
  return {
    async lockByEmailHash(emailHash) {
      await database.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
      return database
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.emailHash, emailHash))
        .orderBy(desc(signInCodes.id));
    },
    insert: (code) => database.insert(signInCodes).values(code).returning().then(getOnlyRow),
    async update(codeId, changes) {
      await database.update(signInCodes).set(changes).where(eq(signInCodes.id, codeId));
    },
    async delete(codeId) {
      await database.delete(signInCodes).where(eq(signInCodes.id, codeId));
    },
    async deleteCreatedBefore(cutoff) {
      await database.delete(signInCodes).where(lt(signInCodes.createdAt, cutoff));
    },
  };
}
