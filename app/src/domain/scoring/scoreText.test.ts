import { buildScore, buildSets } from '../../../test/builders/scoring';
import { formatMatchScore, formatSetScore, getPointLabel } from './scoreText';
import { TEAMS } from './types';

test.each([
  [0, 1, ['0', '15']],
  [2, 3, ['30', '40']],
  [4, 3, ['AD', '40']],
  [5, 5, ['40', '40']],
  [5, 6, ['40', 'AD']],
])('labels %i points to %i as %j', (us, them, expectedLabels) => {
  const score = buildScore({ deuceRule: 'advantage', points: { us, them } });

  expect(TEAMS.map((team) => getPointLabel(score, team))).toEqual(expectedLabels);
});

test('labels tie-break points with their number', () => {
  const score = buildScore({ games: { us: 6, them: 6 }, points: { us: 2, them: 5 } });

  expect(getPointLabel(score, 'us')).toBe('2');
});

test.each([
  ['6–3', { us: 6, them: 3 }],
  ['7–6(5)', { us: 7, them: 6, tieBreak: { us: 7, them: 5 } }],
  ['6–7(0)', { us: 6, them: 7, tieBreak: { us: 0, them: 7 } }],
  ['6–6(3–2)', { us: 6, them: 6, tieBreak: { us: 3, them: 2 } }],
  ['[10–8]', { us: 1, them: 0, tieBreak: { us: 10, them: 8 } }],
  ['[4–5]', { us: 0, them: 0, tieBreak: { us: 4, them: 5 } }],
])('formats the set %s', (expectedText, set) => {
  expect(formatSetScore(set)).toBe(expectedText);
});

test('formats a match with its unfinished set last', () => {
  expect(formatMatchScore({ sets: buildSets('6-3 4-6'), unfinishedSet: { us: 2, them: 1 } })).toBe(
    '6–3 4–6 2–1',
  );
});
