import { createHash, randomBytes } from 'node:crypto';

import type { VerifyResponse } from '@tanteo/contract';
import { addHours } from 'date-fns/addHours';

import type { Storage } from '../dependencies';
import { getAccount } from './accounts';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_HOURS = 90 * 24;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Also creates the account, if `email` has none. */
export async function createSession(
  storage: Storage,
  email: string,
  now: Date,
): Promise<VerifyResponse> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addHours(now, SESSION_LIFETIME_HOURS);

  await storage.sessions.deleteExpired(now);
  return storage.runTransaction(async ({ users, sessions, clubs }) => {
    const user = await users.findOrCreate(email);
    await sessions.insert({ tokenHash: hashToken(token), userId: user.id, expiresAt });
    return { token, user: await getAccount(clubs, user) };
  });
}
