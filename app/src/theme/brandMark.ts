/**
 * The mark on a 100 × 100 canvas: a padel racket whose holes spell a T. `BrandMark` draws it in the
 * app, and dev/brand/writeIcons.ts renders the icon and splash files from it.
 */
const RACKET_OUTLINE =
  'M50 2C69 2 83 16 83 35C83 49 75 59 64 67C59 70.6 56.5 74 56.5 79V94Q56.5 98 52.5 98H47.5Q43.5 98 43.5 94V79C43.5 74 41 70.6 36 67C25 59 17 49 17 35C17 16 31 2 50 2Z';

const THROAT_OUTLINE = 'M41 62.5Q50 65 59 62.5Q52.5 67.5 50 74Q47.5 67.5 41 62.5Z';

const HOLE_RADIUS = 3.6;

const HOLE_CENTERS = [
  ...[31, 40.5, 50, 59.5, 69].map((x) => ({ x, y: 22 })),
  ...[31.5, 41, 50.5].map((y) => ({ x: 50, y })),
];

function createHolePath({ x, y }: { x: number; y: number }): string {
  const arc = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 1 0`;
  return `M${x - HOLE_RADIUS} ${y}${arc} ${2 * HOLE_RADIUS} 0${arc} ${-2 * HOLE_RADIUS} 0Z`;
}

export const BRAND_MARK_VIEW_BOX = '0 0 100 100';

/** Fill it with the even-odd rule. */
export const BRAND_MARK_PATH =
  RACKET_OUTLINE + THROAT_OUTLINE + HOLE_CENTERS.map(createHolePath).join('');
