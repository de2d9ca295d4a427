import { buildScore, buildSets } from '../../test/builders/scoring';
import { describeScore, formatLiveScore, getAnnouncement } from './liveScoreText';

const DEUCE = { us: 3, them: 3 };
const SIX_ALL = { us: 6, them: 6 };

test.each([
  [{ title: 'Golden point', detail: 'break point' }, { points: DEUCE }],
  [{ title: 'Golden point' }, { points: DEUCE, servingTeam: null }],
  [{ title: 'Deuce' }, { points: DEUCE, deuceRule: 'advantage' }],
  [{ title: 'Second deuce' }, { points: { us: 4, them: 4 }, deuceRule: 'starPoint' }],
  [
    { title: 'Star point', detail: 'break point' },
    { points: { us: 5, them: 5 }, deuceRule: 'starPoint' },
  ],
  [{ title: 'Set point' }, { games: { us: 5, them: 3 }, points: { us: 3, them: 0 } }],
  [
    { title: 'Match point', detail: 'change ends' },
    { sets: buildSets('6-3'), games: SIX_ALL, points: { us: 6, them: 0 } },
  ],
  [{ title: 'Change ends' }, { games: { us: 2, them: 1 } }],
  [{ title: 'Tie-break' }, { games: SIX_ALL }],
  [null, { points: { us: 2, them: 2 } }],
])('announces %j', (expectedAnnouncement, scoreFields) => {
  expect(getAnnouncement(buildScore(scoreFields))).toEqual(expectedAnnouncement);
});

test.each([
  ['Us advantage, Them 40', { deuceRule: 'advantage', points: { us: 4, them: 3 } }],
  ['Games: Us 2, Them 1. Change ends', { games: { us: 2, them: 1 } }],
  ['Sets: Us 0, Them 1', { sets: buildSets('4-6') }],
])('tells a screen reader "%s"', (expectedText, scoreFields) => {
  expect(describeScore(buildScore(scoreFields))).toBe(expectedText);
});

test('leaves the games out of the score of a super tie-break', () => {
  const score = buildScore({
    finalSetFormat: 'superTieBreak',
    sets: buildSets('6-3 4-6'),
    points: { us: 8, them: 7 },
  });

  expect(formatLiveScore(score)).toBe('6–3 4–6 · 8–7');
});
