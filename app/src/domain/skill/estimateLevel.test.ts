import { estimateLevel } from './estimateLevel';

test('weights each factor', () => {
  expect(
    estimateLevel({ baseLevel: 3.8, winRate: 0.8, opponentLevel: 3.1, accuracy: 0.57 }),
  ).toEqual({
    level: 4.1,
    contributions: {
      winRate: expect.closeTo(0.45, 9),
      opponentLevel: expect.closeTo(-0.21, 9),
      accuracy: expect.closeTo(0.07, 9),
    },
  });
});

test('rounds a half up', () => {
  expect(
    estimateLevel({ baseLevel: 2.8, winRate: 0.6, opponentLevel: 2.8, accuracy: 0.5 }).level,
  ).toBe(3);
});

test('treats a factor that is not measured as neutral', () => {
  expect(
    estimateLevel({ baseLevel: 4, winRate: null, opponentLevel: 4, accuracy: null }).level,
  ).toBe(4);
});

test('does not rise above 7', () => {
  expect(estimateLevel({ baseLevel: 6.8, winRate: 1, opponentLevel: 7, accuracy: 1 }).level).toBe(
    7,
  );
});

test('does not fall below 1', () => {
  expect(estimateLevel({ baseLevel: 1.2, winRate: 0, opponentLevel: 1, accuracy: 0 }).level).toBe(
    1,
  );
});
