import { round } from 'es-toolkit';

type Point = { x: number; y: number };

export type RadarShape = {
  vertices: Point[];
  outlinePath: string;
  spokePath: string;
  fillPath: string;
};

/** Returns the point at `distance` from the origin. Axis 0 points up; the rest follow clockwise. */
export function getAxisPoint(axisIndex: number, axisCount: number, distance: number): Point {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  return { x: round(distance * Math.sin(angle), 1), y: round(-distance * Math.cos(angle), 1) };
}

/** Joins only adjacent axes that both have a ratio, so that a missing one never reads as a value. */
export function createRadarShape(ratios: readonly (number | null)[], radius: number): RadarShape {
  const points = ratios.map((ratio, index) =>
    ratio === null ? null : getAxisPoint(index, ratios.length, ratio * radius),
  );
  const edges = points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length];
    return start && end ? [`M${start.x} ${start.y}L${end.x} ${end.y}`] : [];
  });
  const vertices = points.filter((point) => point !== null);
  return {
    vertices,
    spokePath: vertices.map(({ x, y }) => `M0 0L${x} ${y}`).join(''),
    outlinePath: edges.join(''),
    fillPath: edges.map((edge) => `${edge}L0 0Z`).join(''),
  };
}
