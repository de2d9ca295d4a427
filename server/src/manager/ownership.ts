import type { Account, Club, ClubProfile, Facilities } from '@tanteo/contract';

import { getAccount } from '../auth/accounts';
import type { User } from '../auth/types';
import type { ClubRepository } from '../clubs/types';
import type { Storage } from '../dependencies';
import { ApiError } from '../http/ApiError';

export const NO_FACILITIES: Facilities = {
  parking: false,
  showers: false,
  shop: false,
  lighting: false,
};

async function assertManagesNoClub(clubs: ClubRepository, user: User): Promise<void> {
  if (await clubs.findByManager(user.id)) {
    throw new ApiError('recipient_manages_club', `${user.email} already manages a club`);
  }
}

/** Waits for the club's other edits and bookings, and refuses a manager who has transferred it. */
export async function lockManagedClub(clubs: ClubRepository, managerId: string): Promise<Club> {
  const club = await clubs.lockByManager(managerId);
  if (!club) {
    throw new ApiError('forbidden', 'The account no longer manages a club');
  }
  return club;
}

/** Also creates the manager's account, if `managerEmail` has none. */
export function createClub(
  storage: Storage,
  profile: ClubProfile,
  managerEmail: string,
): Promise<Club> {
  return storage.runTransaction(async ({ users, clubs }) => {
    const manager = await users.findOrCreate(managerEmail);
    await assertManagesNoClub(clubs, manager);
    return clubs.insert(profile, manager.id);
  });
}

/** Returns the account of the former manager, who is now a player. */
export function transferClub(
  storage: Storage,
  manager: User,
  recipientEmail: string,
): Promise<Account> {
  return storage.runTransaction(async ({ users, clubs }) => {
    const recipient = await users.lockByEmail(recipientEmail);
    if (!recipient) {
      throw new ApiError('recipient_not_found', `${recipientEmail} has no account`);
    }
    await assertManagesNoClub(clubs, recipient);
    const club = await lockManagedClub(clubs, manager.id);
    await clubs.update(club.id, { managerId: recipient.id });
    return getAccount(clubs, manager);
  });
}
