import { getLevelRange, getLevelRatio, listLevelsByMatch, listLevelsByMonth } from './skillTrend';

function buildEstimates(levelsByDate: Record<string, number>) {
  return Object.entries(levelsByDate).map(([playedDate, level]) => ({ playedDate, level }));
}

test('lists the levels after the latest matches', () => {
  const estimates = buildEstimates({ '2027-01-01': 3.1, '2027-01-02': 3.2, '2027-01-03': 3.3 });

  expect(listLevelsByMatch(estimates, 2)).toEqual([
    { date: '2027-01-02', level: 3.2 },
    { date: '2027-01-03', level: 3.3 },
  ]);
});

test('gives a month its last estimate', () => {
  const estimates = buildEstimates({ '2026-12-01': 3.1, '2026-12-31': 3.4, '2027-01-01': 3.3 });

  expect(listLevelsByMonth(estimates, '2027-01-07')).toEqual([
    { date: '2026-12-31', level: 3.4 },
    { date: '2027-01-31', level: 3.3 },
  ]);
});

test('holds the level through a month without play', () => {
  const estimates = buildEstimates({ '2026-11-10': 3.1, '2027-01-02': 3.5 });

  expect(listLevelsByMonth(estimates, '2027-01-07').map(({ level }) => level)).toEqual([
    3.1, 3.1, 3.5,
  ]);
});

test('lists at most 12 months', () => {
  expect(listLevelsByMonth(buildEstimates({ '2020-01-01': 3 }), '2027-01-07')).toHaveLength(12);
});

test.each([
  { values: [3.2, 4.4], expectedRange: { min: 3, max: 5 } },
  { values: [3, 3], expectedRange: { min: 3, max: 4 } },
  { values: [1], expectedRange: { min: 1, max: 2 } },
  { values: [7], expectedRange: { min: 6, max: 7 } },
])('draws the levels $values within $expectedRange', ({ values, expectedRange }) => {
  const levels = values.map((level) => ({ date: '2027-01-07', level }));

  expect(getLevelRange(levels)).toEqual(expectedRange);
});

test('puts level 4.0 in the middle of the scale', () => {
  expect(getLevelRatio(4)).toBe(0.5);
});
