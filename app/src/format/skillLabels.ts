import { roundLevel } from '../domain/skill/estimateLevel';
import { SKILL_WINDOW_SIZE } from '../domain/skill/skillHistory';
import type { SkillReport, SkillTip } from '../domain/skill/skillReport';
import { getLevelRatio } from '../domain/skill/skillTrend';
import { countLost } from '../domain/statistics/winCount';
import { formatLevel, formatPercent, formatQuantity } from './numbers';
import { SHOT_TYPE_LABELS } from './shotLabels';
import {
  formatOutcomes,
  formatProportion,
  formatWinCount,
  getDirection,
  type RateChange,
} from './statsLabels';

type SkillFactor = { label: string; value: string; ratio: number | null; caption: string };

/** The factors of the latest estimate, as both the screen and the trainer's report word them. */
export function describeSkillFactors(report: SkillReport): SkillFactor[] {
  return [
    describeWinRate(report),
    describeOpponentLevel(report),
    describeAccuracy(report),
    describeMatchCount(report),
  ];
}

/** `Up 0.3`, `Down 0.1` or `No change`. */
export function formatLevelChange(change: number): string {
  if (change === 0) return 'No change';
  return `${change > 0 ? 'Up' : 'Down'} ${formatLevel(Math.abs(change))}`;
}

export function describeLevelChange(change: number): RateChange {
  return { direction: getDirection(change), text: `${formatLevelChange(change)} in 3 months` };
}

/** `Backhand · 36% (9 of 25)`. */
export function formatTipTitle({ type, accuracy }: SkillTip): string {
  return `${SHOT_TYPE_LABELS[type]} · ${formatProportion(accuracy)}`;
}

/** `4 more winners or errors`. */
export function formatMissingShots(shotCount: number): string {
  return formatQuantity(shotCount, 'more winner or error', 'more winners or errors');
}

function describeWinRate({ estimate: { winRate, contributions } }: SkillReport): SkillFactor {
  const counts = `${formatWinCount(winRate)} won`;
  const caption =
    winRate.ratio === null
      ? 'Needs a match that is won or lost'
      : `${counts} · ${describeContribution(contributions.winRate)}`;
  return createRateFactor('Win rate', winRate.ratio, caption);
}

function describeAccuracy({ estimate: { accuracy, contributions } }: SkillReport): SkillFactor {
  const counts = formatOutcomes({
    winnerCount: accuracy.wonCount,
    errorCount: countLost(accuracy),
  });
  const caption =
    accuracy.ratio === null
      ? `Needs ${formatMissingShots(accuracy.missingCount)} tagged`
      : `${counts} · ${describeContribution(contributions.accuracy)}`;
  return createRateFactor('Accuracy', accuracy.ratio, caption);
}

function createRateFactor(label: string, ratio: number | null, caption: string): SkillFactor {
  return { label, ratio, caption, value: ratio === null ? 'Not measured' : formatPercent(ratio) };
}

function describeOpponentLevel({ estimate, estimates }: SkillReport): SkillFactor {
  const level = roundLevel(estimate.opponentLevel);
  const baseName = estimates.length > 1 ? 'the last estimate' : 'the starting level';
  const comparison = `${describeComparison(level, estimate.baseLevel)} ${baseName}`;
  return {
    label: 'Opponent level',
    value: formatLevel(level),
    ratio: getLevelRatio(level),
    caption: `${comparison}, ${formatLevel(estimate.baseLevel)} · ${describeContribution(estimate.contributions.opponentLevel)}`,
  };
}

function describeMatchCount({ estimate, isProvisional }: SkillReport): SkillFactor {
  return {
    label: 'Matches counted',
    value: `${estimate.matchCount} of ${SKILL_WINDOW_SIZE}`,
    ratio: estimate.matchCount / SKILL_WINDOW_SIZE,
    caption: isProvisional
      ? 'More matches make the estimate steadier'
      : 'Each new match replaces the oldest',
  };
}

function describeComparison(level: number, baseLevel: number): string {
  if (level === baseLevel) return 'Around';
  return level > baseLevel ? 'Above' : 'Below';
}

function describeContribution(contribution: number): string {
  // toFixed(8) removes binary error, so that a half rounds up for either sign.
  const hundredths = Math.round(Number(Math.abs(contribution * 100).toFixed(8)));
  if (hundredths === 0) return 'no effect';
  return `${contribution > 0 ? 'adds' : 'takes off'} ${(hundredths / 100).toFixed(2)}`;
}
