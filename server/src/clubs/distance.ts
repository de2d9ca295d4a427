import type { Coordinates } from '@tanteo/contract';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Straight-line distance between unit vectors sorts in the same order as great-circle distance. */
export function toUnitVector({ lat, lon }: Coordinates): [number, number, number] {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  return [
    Math.cos(latRadians) * Math.cos(lonRadians),
    Math.cos(latRadians) * Math.sin(lonRadians),
    Math.sin(latRadians),
  ];
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const [fromX, fromY, fromZ] = toUnitVector(from);
  const [toX, toY, toZ] = toUnitVector(to);
  const chordLength = Math.sqrt((toX - fromX) ** 2 + (toY - fromY) ** 2 + (toZ - fromZ) ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chordLength / 2));
}
