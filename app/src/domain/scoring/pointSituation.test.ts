import { buildScore, buildSets } from '../../../test/builders/scoring';
import { getPointSituation, isChangeOfEnds, isPressurePoint } from './pointSituation';

const SIX_ALL = { us: 6, them: 6 };
const FORTY_LOVE = { us: 3, them: 0 };

describe('getPointSituation', () => {
  test('announces nothing on the game point of the servers', () => {
    expect(getPointSituation(buildScore({ points: FORTY_LOVE }))).toEqual({
      tieBreak: null,
      decidingPoint: null,
      breakPointTeam: null,
      setPointTeam: null,
      matchPointTeam: null,
    });
  });

  test('treats a game point of the receivers as a break point', () => {
    const score = buildScore({ points: FORTY_LOVE, servingTeam: 'them' });

    expect(getPointSituation(score).breakPointTeam).toBe('us');
  });

  test('has no break point while the server is unknown', () => {
    const score = buildScore({ points: FORTY_LOVE, servingTeam: null });

    expect(getPointSituation(score).breakPointTeam).toBeNull();
  });

  test('treats a golden point as a break point for the receivers', () => {
    expect(getPointSituation(buildScore({ points: { us: 3, them: 3 } }))).toMatchObject({
      decidingPoint: 'goldenPoint',
      breakPointTeam: 'them',
    });
  });

  test('announces a star point only at the third deuce', () => {
    const deuceScores = [3, 4, 5].map((count) =>
      buildScore({ deuceRule: 'starPoint', points: { us: count, them: count } }),
    );

    expect(deuceScores.map((score) => getPointSituation(score).decidingPoint)).toEqual([
      null,
      null,
      'starPoint',
    ]);
  });

  test('has no golden point in a tie-break', () => {
    const score = buildScore({ games: SIX_ALL, points: { us: 3, them: 3 } });

    expect(getPointSituation(score)).toMatchObject({ tieBreak: 'tieBreak', decidingPoint: null });
  });

  test('has a set point but no break point in a tie-break', () => {
    const score = buildScore({ games: SIX_ALL, points: { us: 5, them: 6 } });

    expect(getPointSituation(score)).toMatchObject({ setPointTeam: 'them', breakPointTeam: null });
  });

  test.each([
    ['6-3', 'us'],
    ['3-6', null],
  ])('after a first set of %s, our set point has matchPointTeam %s', (firstSet, matchPointTeam) => {
    const score = buildScore({
      sets: buildSets(firstSet),
      games: { us: 5, them: 2 },
      points: FORTY_LOVE,
    });

    expect(getPointSituation(score)).toMatchObject({ setPointTeam: 'us', matchPointTeam });
  });

  test('has a match point at 9–8 in a super tie-break', () => {
    const score = buildScore({
      finalSetFormat: 'superTieBreak',
      sets: buildSets('6-3 3-6'),
      points: { us: 9, them: 8 },
    });

    expect(getPointSituation(score)).toMatchObject({
      tieBreak: 'superTieBreak',
      matchPointTeam: 'us',
    });
  });
});

test.each([
  ['a plain game point', false, { points: FORTY_LOVE }],
  ['a break point', true, { points: { us: 0, them: 3 } }],
  ['a golden point', true, { points: { us: 3, them: 3 }, servingTeam: null }],
  ['a set point', true, { games: { us: 5, them: 0 }, points: FORTY_LOVE }],
  ['the first point of a tie-break', true, { games: SIX_ALL }],
])('isPressurePoint on %s is %s', (_name, expected, overrides) => {
  expect(isPressurePoint(buildScore(overrides))).toBe(expected);
});

test.each([
  ['before the match', false, {}],
  ['after an odd game', true, { games: { us: 2, them: 1 } }],
  ['after an even game', false, { games: { us: 2, them: 2 } }],
  ['during a game', false, { games: { us: 2, them: 1 }, points: { us: 3, them: 3 } }],
  ['after a set of nine games', true, { sets: buildSets('6-3') }],
  ['after a set of ten games', false, { sets: buildSets('6-4') }],
  ['before a tie-break', false, { games: SIX_ALL }],
  ['after six tie-break points', true, { games: SIX_ALL, points: { us: 4, them: 2 } }],
  ['after the match', false, { sets: buildSets('6-3 6-3'), matchWinner: 'us' as const }],
])('isChangeOfEnds %s is %s', (_name, expected, overrides) => {
  expect(isChangeOfEnds(buildScore(overrides))).toBe(expected);
});
