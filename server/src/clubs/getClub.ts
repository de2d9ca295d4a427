import type { Club } from '@tanteo/contract';

import { ApiError } from '../http/ApiError';
import type { ClubRepository } from './types';

export async function getClub(clubs: ClubRepository, clubId: string): Promise<Club> {
  const club = await clubs.findById(clubId);
  if (!club) {
    throw new ApiError('not_found', `Club ${clubId} does not exist`);
  }
  return club;
}
