import type { Comparison } from '../domain/statistics/insightComparisons';
import type { Insight } from '../domain/statistics/insights';
import { SHOT_ADVICE } from '../domain/statistics/shotAdvice';
import { PERIOD_LENGTH_LABELS } from './periodLabels';
import { formatProportion } from './statsLabels';

type InsightText = { title: string; text: string };

export function describeInsight(insight: Insight): InsightText {
  if (insight.kind !== 'weakestShot') return describeDifference(insight, insight.zScore > 0);
  const { shotType, accuracy } = insight;
  return {
    title: `Work on your ${shotType}`,
    text: `Its accuracy is ${formatProportion(accuracy)}. ${SHOT_ADVICE[shotType].drill}`,
  };
}

function describeDifference(comparison: Comparison, isHigher: boolean): InsightText {
  const sample = formatProportion(comparison.sample);
  const baseline = formatProportion(comparison.baseline);
  const change = `${isHigher ? 'up' : 'down'} from ${baseline}`;

  switch (comparison.kind) {
    case 'shotChange': {
      const periodLength = PERIOD_LENGTH_LABELS[comparison.period];
      return {
        title: `Your ${comparison.shotType} is ${isHigher ? 'improving' : 'slipping'}`,
        text: `${sample} in the last ${periodLength}, ${change} in the ${periodLength} before.`,
      };
    }
    case 'laterSetPoints':
      return {
        title: isHigher ? 'You grow into your matches' : 'You fade after the first set',
        text: `${sample} of points won in later sets, ${change} in the first set.`,
      };
    case 'laterSetAccuracy':
      return {
        title: `${isHigher ? 'Your shots sharpen' : 'Errors creep in'} after the first set`,
        text: `${sample} accuracy in later sets, ${change} in the first set.`,
      };
    case 'pressureAccuracy':
      return {
        title: isHigher ? 'You rise to the big points' : 'Your accuracy drops under pressure',
        text: `${sample} accuracy on pressure points, and ${baseline} on the rest.`,
      };
    case 'partner':
      return {
        title: `${isHigher ? 'You win more' : 'Wins come harder'} with ${comparison.mate.name}`,
        text: `${sample} of matches won together, and ${baseline} with other partners.`,
      };
  }
}
