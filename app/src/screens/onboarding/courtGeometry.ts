import { range } from 'es-toolkit';

/** Metres along the court, across it and above the floor. Our back wall is at `x` = 0. */
type CourtPoint = readonly [x: number, y: number, z: number];
type FloorPoint = readonly [x: number, y: number];

const LENGTH = 20;
const WIDTH = 10;
const NET_X = LENGTH / 2;
const NET_HEIGHT = 1;
const WALL_HEIGHT = 3;
const PANEL_WIDTH = 2;
const SIDE_GLASS_LENGTH = 4;
const SERVICE_LINE_OFFSET = 3;

export const COURT_VIEW_BOX = '-0.5 -12.6 27 17.6';

/** An axonometric projection into `COURT_VIEW_BOX`. */
export function projectPoint([x, y, z]: CourtPoint): { cx: number; cy: number } {
  return { cx: (x + y) * 0.866, cy: (y - x) * 0.45 - z };
}

function formatPoints(...points: CourtPoint[]): string {
  return points
    .map(projectPoint)
    .map(({ cx, cy }) => `${cx} ${cy}`)
    .join(' ');
}

function createLinePath(start: CourtPoint, end: CourtPoint): string {
  return `M${formatPoints(start, end)}`;
}

function createFloorPath(startX: number, endX: number): string {
  return `M${formatPoints([startX, 0, 0], [endX, 0, 0], [endX, WIDTH, 0], [startX, WIDTH, 0])}Z`;
}

function createWallPath(start: FloorPoint, end: FloorPoint, height = WALL_HEIGHT): string {
  return `M${formatPoints([...start, 0], [...end, 0], [...end, height], [...start, height])}Z`;
}

function createSidePanelsPath(startX: number, endX: number): string {
  return range(startX, endX, PANEL_WIDTH)
    .map((x) => createWallPath([x, 0], [x + PANEL_WIDTH, 0]))
    .join('');
}

function createBackPanelsPath(x: number): string {
  return range(0, WIDTH, PANEL_WIDTH)
    .map((y) => createWallPath([x, y], [x, y + PANEL_WIDTH]))
    .join('');
}

export const PLAYERS = [
  { color: 'accent', position: [6.6, 2.4, 0] },
  { color: 'accent', position: [5.4, 7.6, 0] },
  { color: 'opponent', position: [14, 2.4, 0] },
  { color: 'opponent', position: [14.6, 7.6, 0] },
] as const;

export const BALL_POSITION: CourtPoint = [15.5, 5, 5];

export const COURT_PATHS = {
  ourHalf: createFloorPath(0, NET_X),
  theirHalf: createFloorPath(NET_X, LENGTH),
  lines:
    createFloorPath(SERVICE_LINE_OFFSET, LENGTH - SERVICE_LINE_OFFSET) +
    createLinePath(
      [SERVICE_LINE_OFFSET, WIDTH / 2, 0],
      [LENGTH - SERVICE_LINE_OFFSET, WIDTH / 2, 0],
    ),
  glass:
    createBackPanelsPath(0) +
    createSidePanelsPath(0, SIDE_GLASS_LENGTH) +
    createSidePanelsPath(LENGTH - SIDE_GLASS_LENGTH, LENGTH) +
    createBackPanelsPath(LENGTH),
  fence: createSidePanelsPath(SIDE_GLASS_LENGTH, LENGTH - SIDE_GLASS_LENGTH),
  net: createWallPath([NET_X, 0], [NET_X, WIDTH], NET_HEIGHT),
  lob: `M${formatPoints(PLAYERS[1].position)}Q${formatPoints([10, 6.4, 8.5], BALL_POSITION)}`,
};
