import type { Club } from '@tanteo/contract';
import type { Storage } from '@tanteo/server/dependencies';
import { createClub, NO_FACILITIES } from '@tanteo/server/manager/ownership';

import { MADRID } from './sampleClubs';

/** A club in central Madrid as `create-club` leaves it: without courts, hours or facilities. */
export function createEmptyClub(
  storage: Storage,
  { name, managerEmail }: { name: string; managerEmail: string },
): Promise<Club> {
  const profile = { name, ...MADRID, lat: 40.409, lon: -3.708, facilities: NO_FACILITIES };
  return createClub(storage, profile, managerEmail);
}
