import { invariant } from 'es-toolkit';

import type { CompletedMatch } from '../../src/domain/matches/types';
import { computeSkillReport, type SkillReport } from '../../src/domain/skill/skillReport';
import { buildMatchSeries } from './matches';
import { buildHistory } from './statistics';

/** Builds the report of a match series on 7 January 2027. See `buildMatchSeries`. */
export function buildSkillReport(
  results: string,
  overrides: Partial<CompletedMatch> = {},
): SkillReport {
  const history = buildHistory(buildMatchSeries(results, overrides));
  const report = computeSkillReport(history, '2027-01-07');
  invariant(report.status === 'estimated', `results "${results}" has fewer than 5 matches`);
  return report;
}
