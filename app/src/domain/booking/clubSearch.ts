import type { ClubFilters, Coordinates } from '@tanteo/contract';
import { round } from 'es-toolkit';

export const MIN_COMPARED_CLUB_COUNT = 2;
export const MAX_COMPARED_CLUB_COUNT = 3;

/** About 100 m: enough to order clubs, without telling the server an exact address. */
const POSITION_DECIMAL_COUNT = 3;

export function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: round(lat, POSITION_DECIMAL_COUNT), lon: round(lon, POSITION_DECIMAL_COUNT) };
}

export function countActiveFilters(filters: ClubFilters): number {
  return Object.values(filters).filter(Boolean).length;
}
