import { type ClubSearchQuery, type ClubSearchResponse, FACILITY_NAMES } from '@tanteo/contract';
import { pick, pickBy, round } from 'es-toolkit';

import type { Repositories } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { resolvePostalCode } from '../postalCodes/resolvePostalCode';
import { getDistanceKm } from './distance';

async function resolveOrigin(
  { postalCodes }: Repositories,
  { lat, lon, postal, country }: ClubSearchQuery,
): Promise<ClubSearchResponse['origin']> {
  if (lat !== undefined && lon !== undefined) {
    return { lat, lon, placeName: null };
  }
  if (postal !== undefined && country !== undefined) {
    return resolvePostalCode(postalCodes, { postal, country });
  }
  throw new ApiError('invalid_request', 'The query requires lat and lon, or postal and country');
}

export async function searchClubs(
  repositories: Repositories,
  query: ClubSearchQuery,
): Promise<ClubSearchResponse> {
  const origin = await resolveOrigin(repositories, query);
  const { courtType, minCourtCount = 0 } = query;
  const minCountOfType = Math.max(1, minCourtCount);

  const clubs = await repositories.clubs.listNearest({
    origin,
    requiredFacilities: pickBy(pick(query, FACILITY_NAMES), Boolean),
    minIndoorCourtCount: courtType === 'indoor' ? minCountOfType : 0,
    minOutdoorCourtCount: courtType === 'outdoor' ? minCountOfType : 0,
    minCourtCount,
  });
  return {
    origin,
    clubs: clubs.map((club) => ({ distanceKm: round(getDistanceKm(origin, club), 2), ...club })),
  };
}
