import { createMateFormSchema, stepLevel } from './playerForms';

function parseMateForm(values) {
  const schema = createMateFormSchema([], 'leo');
  return schema.safeParse({ name: 'Leo', level: '', note: '', ...values });
}

test.each([
  ['3.5', 3.5],
  ['3,5', 3.5],
  [' 4 ', 4],
  ['2.30', 2.3],
  ['1', 1],
  ['7.0', 7],
  ['', null],
  ['  ', null],
])('reads the level "%s" as %s', (level, expectedLevel) => {
  expect(parseMateForm({ level }).data?.level).toBe(expectedLevel);
});

test.each([
  ['0.9', 'Enter a level from 1.0 to 7.0'],
  ['7,1', 'Enter a level from 1.0 to 7.0'],
  ['3.55', 'Use one decimal, such as 3.5'],
  ['good', 'Enter a number'],
])('rejects the level "%s"', (level, expectedMessage) => {
  expect(parseMateForm({ level }).error?.issues[0].message).toBe(expectedMessage);
});

test('rejects a note of over 500 characters', () => {
  const { error } = parseMateForm({ note: 'a'.repeat(501) });

  expect(error?.issues[0].message).toBe('Use at most 500 characters');
});

describe('stepLevel', () => {
  test('starts at 3.0 when there is no level', () => {
    expect(stepLevel(null, 1)).toBe(3);
  });

  test('returns exact tenths', () => {
    expect(stepLevel(3.2, 1)).toBe(3.3);
  });

  test('stays within the scale', () => {
    expect([stepLevel(1, -1), stepLevel(7, 1)]).toEqual([1, 7]);
  });
});
