import {
  buildCompletedMatch,
  buildMatchSeries,
  buildShotSummary,
  type TagCounts,
} from '../../../test/builders/matches';
import { buildHistory } from '../../../test/builders/statistics';
import type { Match } from '../matches/types';
import { getLevelLabel } from './skillLevel';
import { computeSkillReport } from './skillReport';

function computeReport(matches: Match[]) {
  return computeSkillReport(buildHistory(matches), '2027-01-07');
}

function computeReportWithTags(tags: TagCounts) {
  return computeReport([
    ...buildMatchSeries('WLWL'),
    buildCompletedMatch({ id: 'tagged', summary: buildShotSummary(tags) }),
  ]);
}

test('is locked after four matches', () => {
  expect(computeReport(buildMatchSeries('WWWW'))).toEqual({
    status: 'locked',
    missingMatchCount: 1,
  });
});

test('has a level after five matches', () => {
  expect(computeReport(buildMatchSeries('WWWWW'))).toMatchObject({
    status: 'estimated',
    estimate: { level: 3.8 },
    label: 'Intermediate',
  });
});

test.each([
  [19, true],
  [20, false],
])('after %i matches has isProvisional %s', (matchCount, isProvisional) => {
  expect(computeReport(buildMatchSeries('W'.repeat(matchCount)))).toMatchObject({ isProvisional });
});

test('gives the change since the last estimate before the past 3 months', () => {
  expect(computeReport(buildMatchSeries('WWWWLL', { playedDate: '2026-10-08' }))).toMatchObject({
    change: 0.1,
  });
});

test('has no change if every estimate is within the past 3 months', () => {
  expect(computeReport(buildMatchSeries('WWWWLL'))).toMatchObject({ change: null });
});

test('gives tips for the two types with the lowest accuracy', () => {
  expect(
    computeReportWithTags({ smash: [5, 0], lob: [1, 4], backhand: [2, 3], serve: [0, 4] }),
  ).toMatchObject({
    tips: [
      { type: 'lob', drillName: 'Land it deep' },
      { type: 'backhand', drillName: 'Glass and go' },
    ],
    missingShotCount: 0,
  });
});

test('says how many more shots two tips need', () => {
  expect(computeReportWithTags({ smash: [3, 1], lob: [1, 1, 8] })).toMatchObject({
    tips: [],
    missingShotCount: 4,
  });
});

test.each([
  [1.9, 'Beginner'],
  [2, 'Improver'],
  [3.9, 'Intermediate'],
  [4, 'Upper intermediate'],
  [5, 'Advanced'],
  [7, 'Elite'],
])('labels level %d as %s', (level, expectedLabel) => {
  expect(getLevelLabel(level)).toBe(expectedLabel);
});
