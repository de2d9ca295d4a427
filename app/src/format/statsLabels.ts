import type { WinCount } from '../domain/statistics/matchSummary';
import type { Period } from '../domain/statistics/period';
import { countLost, MIN_SAMPLE_SIZE, type Rate } from '../domain/statistics/winCount';
import { formatCount, formatPercent, formatQuantity } from './numbers';
import { PERIOD_LENGTH_LABELS } from './periodLabels';

export const MISSING_ACCURACY_NOTE = `A shot needs ${MIN_SAMPLE_SIZE} winners or errors for an accuracy.`;

const CASE_NOUNS = {
  match: ['match', 'matches'],
  set: ['set', 'sets'],
  tieBreak: ['tie-break', 'tie-breaks'],
  game: ['game', 'games'],
  point: ['point', 'points'],
  servePoint: ['point on serve', 'points on serve'],
  returnPoint: ['point on return', 'points on return'],
  breakPoint: ['break point', 'break points'],
  goldenPoint: ['golden point', 'golden points'],
  starPoint: ['star point', 'star points'],
  setPoint: ['set point', 'set points'],
  matchPoint: ['match point', 'match points'],
  livePoint: ['point scored live', 'points scored live'],
  shot: ['shot', 'shots'],
} as const;

/** A shot in play does not count towards accuracy, so a requirement names the outcomes that do. */
const REQUIREMENT_NOUNS = {
  ...CASE_NOUNS,
  shot: ['winner or error', 'winners or errors'],
} as const;

/** What a rate counts. */
export type CaseUnit = keyof typeof CASE_NOUNS;

export type Direction = 'up' | 'down' | 'unchanged';

export type RateChange = { direction: Direction; text: string };

const CHANGE_PREFIXES: Record<Direction, string> = {
  up: 'Up from',
  down: 'Down from',
  unchanged: 'Level with',
};

/** `1 match`, `3 tie-breaks`. */
export function formatCases(count: number, unit: CaseUnit): string {
  const [singular, plural] = CASE_NOUNS[unit];
  return formatQuantity(count, singular, plural);
}

/** `384 of 684`. */
export function formatWinCount({ wonCount, totalCount }: WinCount): string {
  return `${formatCount(wonCount)} of ${formatCount(totalCount)}`;
}

/** `56% (384 of 684)`. `count` must have a case. */
export function formatProportion(count: WinCount): string {
  return `${formatPercent(count.wonCount / count.totalCount)} (${formatWinCount(count)})`;
}

/** `20 won · 13 lost`. */
export function formatWonAndLost(count: WinCount): string {
  return `${formatCount(count.wonCount)} won · ${formatCount(countLost(count))} lost`;
}

/** `14 winners, 1 error`. */
export function formatOutcomes(counts: { winnerCount: number; errorCount: number }): string {
  return `${formatQuantity(counts.winnerCount, 'winner')}, ${formatQuantity(counts.errorCount, 'error')}`;
}

/** `Needs 5 matches`, or `Needs 2 more matches` once there is a case. */
export function formatRequirement({ totalCount, missingCount }: Rate, unit: CaseUnit): string {
  const [singular, plural] = REQUIREMENT_NOUNS[unit];
  const prefix = totalCount > 0 ? 'more ' : '';
  return `Needs ${formatQuantity(missingCount, prefix + singular, prefix + plural)}`;
}

/** The counts behind a percentage and, while it has no value, what unlocks it. */
export function describeRate(rate: Rate, unit: CaseUnit): string {
  if (rate.totalCount === 0) return formatRequirement(rate, unit);
  const counts = `${formatCount(rate.wonCount)} of ${formatCases(rate.totalCount, unit)}`;
  return rate.ratio === null ? `${counts} · needs ${rate.missingCount} more` : counts;
}

/** `On serve: 60%, 6 of 10 points`, for screen readers. */
export function formatRateLabel(label: string, rate: Rate, unit: CaseUnit): string {
  const percent = rate.ratio === null ? '' : `${formatPercent(rate.ratio)}, `;
  return `${label}: ${percent}${describeRate(rate, unit)}`;
}

/** `Covers 28 of 33 matches`. */
export function formatCoverage(coveredCount: number, matchCount: number): string {
  return `Covers ${formatCount(coveredCount)} of ${formatCases(matchCount, 'match')}`;
}

export function getDirection(difference: number): Direction {
  if (difference === 0) return 'unchanged';
  return difference > 0 ? 'up' : 'down';
}

/** Returns `null` unless both periods have a value. Equal whole percentages are unchanged. */
export function describeChange(rate: Rate, previous: Rate, period: Period): RateChange | null {
  if (period === 'allTime' || rate.ratio === null || previous.ratio === null) return null;
  const isUnchanged = formatPercent(rate.ratio) === formatPercent(previous.ratio);
  const direction = getDirection(isUnchanged ? 0 : rate.ratio - previous.ratio);
  const baseline = formatProportion(previous);
  return {
    direction,
    text: `${CHANGE_PREFIXES[direction]} ${baseline} the ${PERIOD_LENGTH_LABELS[period]} before`,
  };
}
