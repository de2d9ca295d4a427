import type { ClubProfile, ManagedClub } from '@tanteo/contract';

import type { BookedPeriod } from '../bookings/types';
import { getClubDetail } from '../clubs/getClub';
import type { Dependencies, Repositories } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { ClubClock } from '../slots/ClubClock';
import { lockManagedClub } from './ownership';

export async function getManagedClub(
  repositories: Repositories,
  clubId: string,
): Promise<ManagedClub> {
  return {
    ...(await getClubDetail(repositories, clubId)),
    slotTemplates: await repositories.slotTemplates.listByClub(clubId),
  };
}

/** Bookings are stored as instants, so another offset would move them without notifying players. */
function assertLocalTimesUnchanged(
  periods: BookedPeriod[],
  previousTimeZone: string,
  nextTimeZone: string,
): void {
  const previousClock = new ClubClock(previousTimeZone);
  const nextClock = new ClubClock(nextTimeZone);
  for (const { startMs } of periods) {
    if (previousClock.getOffsetMs(startMs) !== nextClock.getOffsetMs(startMs)) {
      const message = `timeZone ${nextTimeZone} would change the local time of future bookings`;
      throw new ApiError('time_zone_has_bookings', message);
    }
  }
}

export function updateClubProfile(
  { storage, getNow }: Dependencies,
  managerId: string,
  profile: ClubProfile,
): Promise<ManagedClub> {
  return storage.runTransaction(async (repositories) => {
    const { clubs, bookings } = repositories;
    const club = await lockManagedClub(clubs, managerId);
    const futurePeriods = await bookings.listPeriods({
      clubId: club.id,
      status: 'confirmed',
      startsFrom: getNow(),
    });
    assertLocalTimesUnchanged(futurePeriods, club.timeZone, profile.timeZone);

    await clubs.update(club.id, profile);
    return getManagedClub(repositories, club.id);
  });
}
