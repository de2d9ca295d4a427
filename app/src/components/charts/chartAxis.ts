/** `max - min` must be a whole multiple of `step`. */
export type ChartAxis = {
  min: number;
  max: number;
  step: number;
  formatLabel?: (value: number) => string;
};

export const PERCENT_AXIS: ChartAxis = { min: 0, max: 100, step: 50 };

/** Returns the smallest axis of two whole steps that holds every value in `counts`. */
export function createCountAxis(counts: readonly number[]): ChartAxis {
  const step = Math.ceil(Math.max(1, ...counts) / 2);
  return { min: 0, max: 2 * step, step };
}

/** Fits `percents` to the nearest tens. It always spans 40 to 60, so that noise is not magnified. */
export function createPercentAxis(percents: readonly number[]): ChartAxis {
  const min = 10 * Math.floor(Math.min(40, ...percents) / 10);
  const max = 10 * Math.ceil(Math.max(60, ...percents) / 10);
  return { min, max, step: (max - min) / 2 };
}
