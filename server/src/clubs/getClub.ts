import type { Club, ClubDetail } from '@tanteo/contract';

import type { Repositories } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { ClubRepository } from './types';

export async function getClub(clubs: ClubRepository, clubId: string): Promise<Club> {
  const club = await clubs.findById(clubId);
  if (!club) {
    throw new ApiError('not_found', `Club ${clubId} does not exist`);
  }
  return club;
}

export async function getClubDetail(
  { clubs, courts }: Repositories,
  clubId: string,
): Promise<ClubDetail> {
  return { ...(await getClub(clubs, clubId)), courts: await courts.listByClub(clubId) };
}
