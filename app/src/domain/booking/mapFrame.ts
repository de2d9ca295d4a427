import type { Coordinates } from '@tanteo/contract';
import { clamp } from 'es-toolkit';

const FRAMED_CLUB_COUNT = 5;
const NEARBY_DEGREES = 0.5;
const MIN_SPAN_DEGREES = 0.01;
/** Native maps reject a region that reaches past a pole. */
const MAX_SPAN_DEGREES = 40;

type FrameAxis = { center: number; span: number };
export type MapFrame = { lat: FrameAxis; lon: FrameAxis };

function getFrameAxis(values: number[]): FrameAxis {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return {
    center: (minimum + maximum) / 2,
    span: clamp(maximum - minimum, MIN_SPAN_DEGREES, MAX_SPAN_DEGREES),
  };
}

export function getMapFrame(positions: Coordinates[]): MapFrame {
  return {
    lat: getFrameAxis(positions.map(({ lat }) => lat)),
    lon: getFrameAxis(positions.map(({ lon }) => lon)),
  };
}

/** Returns the first club and the next few near `origin`, since `clubs` runs on to other cities. */
export function listFramedClubs(origin: Coordinates, clubs: readonly Coordinates[]): Coordinates[] {
  return clubs
    .slice(0, FRAMED_CLUB_COUNT)
    .filter(
      ({ lat, lon }, index) =>
        index === 0 || Math.hypot(lat - origin.lat, lon - origin.lon) < NEARBY_DEGREES,
    );
}
