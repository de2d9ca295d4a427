import type { LocalDate } from '../calendar/localDate';
import { roundLevel } from './estimateLevel';
import { MIN_SKILL_MATCH_COUNT, SKILL_WINDOW_SIZE, type SkillEstimate } from './skillHistory';

const LEVEL_LABELS = [
  { minLevel: 6, label: 'Elite' },
  { minLevel: 5, label: 'Advanced' },
  { minLevel: 4, label: 'Upper intermediate' },
  { minLevel: 3, label: 'Intermediate' },
  { minLevel: 2, label: 'Improver' },
];

export type LockedSkillLevel = { status: 'locked'; missingMatchCount: number };

export type EstimatedSkillLevel = {
  status: 'estimated';
  /** The latest estimate. */
  estimate: SkillEstimate;
  label: string;
  isProvisional: boolean;
  /** Since the last estimate before the period, or `null` if there is none. */
  change: number | null;
};

export type SkillLevel = LockedSkillLevel | EstimatedSkillLevel;

export function getSkillLevel(
  estimates: SkillEstimate[],
  completedMatchCount: number,
  periodStartDate: LocalDate | null,
): SkillLevel {
  const estimate = estimates.at(-1);
  if (!estimate) {
    return { status: 'locked', missingMatchCount: MIN_SKILL_MATCH_COUNT - completedMatchCount };
  }
  const earlierEstimate = estimates
    .filter(({ playedDate }) => periodStartDate !== null && playedDate < periodStartDate)
    .at(-1);
  return {
    status: 'estimated',
    estimate,
    label: getLevelLabel(estimate.level),
    isProvisional: completedMatchCount < SKILL_WINDOW_SIZE,
    change: earlierEstimate ? roundLevel(estimate.level - earlierEstimate.level) : null,
  };
}

export function getLevelLabel(level: number): string {
  return LEVEL_LABELS.find(({ minLevel }) => level >= minLevel)?.label ?? 'Beginner';
}
