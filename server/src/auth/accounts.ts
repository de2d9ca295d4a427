import type { Account } from '@tanteo/contract';

import type { ClubRepository } from '../clubs/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { User } from './types';

/** The role is not stored: a manager is a user whom a club names as its manager. */
export async function getAccount(clubs: ClubRepository, user: User): Promise<Account> {
  const club = await clubs.findByManager(user.id);
  return club
    ? { ...user, role: 'manager', club: { id: club.id, name: club.name } }
    : { ...user, role: 'player', club: null };
}

export function deleteAccount({ storage, getNow }: Dependencies, userId: string): Promise<void> {
  return storage.runTransaction(async ({ users, clubs, bookings }) => {
    await users.lockById(userId);
    if (await clubs.findByManager(userId)) {
      throw new ApiError('account_owns_club', 'Transfer the club before deleting the account');
    }
    await bookings.deleteStartingAfter(userId, getNow());
    await users.delete(userId);
  });
}
