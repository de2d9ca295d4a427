import { buildFormat } from '../../../test/builders/scoring';
import { acceptsTieBreakInput, parseSetScores } from './parseSetScores';

const SUPER_TIE_BREAK_FORMAT = buildFormat({ finalSetFormat: 'superTieBreak' });

/** `'6-3;7-6/7-5'` is two sets, the second with tie-break points. */
function parseText(text: string, format = buildFormat()) {
  const inputs = text.split(';').map((setText) => {
    const [us = '', them = '', tieBreakUs = '', tieBreakThem = ''] = setText.split(/[-/]/);
    return { us, them, tieBreak: { us: tieBreakUs, them: tieBreakThem } };
  });
  return parseSetScores(format, inputs);
}

test.each(['6-3;7-5', '6-3;7-5;-', '6-3;7-5;0-0', ' 6 -03;7- 5', '6-3;7-5/7-2'])(
  'reads "%s" as 6–3 7–5',
  (text) => {
    expect(parseText(text)).toEqual({
      isValid: true,
      matchSets: {
        sets: [
          { us: 6, them: 3 },
          { us: 7, them: 5 },
        ],
        unfinishedSet: null,
      },
    });
  },
);

test('accepts an unfinished last set', () => {
  expect(parseText('6-3;6-5')).toHaveProperty('matchSets.unfinishedSet', { us: 6, them: 5 });
});

test('accepts 7–6 without tie-break points', () => {
  expect(parseText('7-6')).toHaveProperty('matchSets.sets', [{ us: 7, them: 6 }]);
});

test('keeps the tie-break points of a 6–7 set', () => {
  expect(parseText('6-7/9-11')).toHaveProperty('matchSets.sets.0.tieBreak', { us: 9, them: 11 });
});

test('stores a super tie-break as a set of one game', () => {
  expect(parseText('6-3;3-6;8-10', SUPER_TIE_BREAK_FORMAT)).toHaveProperty('matchSets.sets.2', {
    us: 0,
    them: 1,
    tieBreak: { us: 8, them: 10 },
  });
});

test('treats a super tie-break at 10–9 as unfinished', () => {
  expect(parseText('6-3;3-6;10-9', SUPER_TIE_BREAK_FORMAT)).toHaveProperty(
    'matchSets.unfinishedSet',
    { us: 0, them: 0, tieBreak: { us: 10, them: 9 } },
  );
});

test('rejects a super tie-break that went on after it was won', () => {
  expect(parseText('6-3;3-6;12-7', SUPER_TIE_BREAK_FORMAT)).toEqual({
    isValid: false,
    setIndex: 2,
    message: 'This super tie-break would have ended at 10–7.',
  });
});

test.each([
  ['-;-', 0, 'Enter the score of the first set.'],
  ['-;6-3', 0, 'Enter the score of both teams.'],
  ['6-3;6-', 1, 'Enter the score of both teams.'],
  ['6-3,5', 0, 'Use whole numbers from 0 to 99.'],
  ['six-3', 0, 'Use whole numbers from 0 to 99.'],
  ['7-3', 0, 'This set would have ended at 6–3.'],
  ['5-8', 0, 'This set would have ended at 5–7.'],
  ['8-6', 0, 'At 6–6 a tie-break decides the set, so it ends 7–6 or 6–7.'],
  ['7-7', 0, 'At 6–6 a tie-break decides the set, so it ends 7–6 or 6–7.'],
  ['6-5;6-3', 0, 'Only the last set can be unfinished.'],
  ['6-3;6-3;1-0', 2, 'The match was already won before this set.'],
  ['7-6/7-', 0, 'Enter the tie-break points of both teams.'],
  ['7-6/7-6', 0, 'A tie-break goes to 7 points and is won by 2.'],
  ['7-6/5-7', 0, 'The team that wins the tie-break wins the set.'],
  ['7-6/10-4', 0, 'This tie-break would have ended at 7–4.'],
  ['6-6/7-4', 0, 'This tie-break is over, so the set is 7–6 or 6–7.'],
])('rejects "%s" at set index %i: %s', (text, setIndex, message) => {
  expect(parseText(text)).toEqual({ isValid: false, setIndex, message });
});

test('takes tie-break points for 7–6 in a full set but not in a super tie-break', () => {
  const input = { us: '7', them: '6' };

  expect(
    [0, 2].map((setIndex) => acceptsTieBreakInput(SUPER_TIE_BREAK_FORMAT, input, setIndex)),
  ).toEqual([true, false]);
});
