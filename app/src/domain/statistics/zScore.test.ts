import { computeZScore } from './zScore';

test('divides the difference by its pooled standard error', () => {
  expect(
    computeZScore({ wonCount: 40, totalCount: 100 }, { wonCount: 60, totalCount: 100 }),
  ).toBeCloseTo(-2.828, 3);
});

test('is zero for a sample of fewer than ten cases', () => {
  expect(computeZScore({ wonCount: 9, totalCount: 9 }, { wonCount: 0, totalCount: 100 })).toBe(0);
});

test('is zero if every case was won', () => {
  expect(computeZScore({ wonCount: 20, totalCount: 20 }, { wonCount: 30, totalCount: 30 })).toBe(0);
});
