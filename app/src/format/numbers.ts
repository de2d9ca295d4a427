/** Stands for a figure that cannot be computed. */
export const MISSING_VALUE = '—';

const COUNT_FORMAT = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** `1 match`, `1,500 matches`. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** `+41`, `−6` or `0`. */
export function formatSigned(count: number): string {
  if (count === 0) return '0';
  return `${count > 0 ? '+' : '−'}${formatCount(Math.abs(count))}`;
}

/** Formats a ratio from 0 to 1 as a whole percentage. Halves round up. */
export function formatPercent(ratio: number | null): string {
  // toFixed removes binary error: 23 / 40 * 100 is 57.49999999999999.
  return ratio === null ? MISSING_VALUE : `${Math.round(Number((ratio * 100).toFixed(8)))}%`;
}

export function formatLevel(level: number | null): string {
  return level === null ? MISSING_VALUE : level.toFixed(1);
}
