import { expect, test } from 'vitest';

import { countryCodeSchema, decimalTextSchema, instantSchema, nameSchema } from './fields';

test.each([
  ['40.42', 40.42],
  [' -3,7 ', -3.7],
  ['−3.7', -3.7],
  ['.5', 0.5],
  ['1e-7', 0.0000001],
  ['0', 0],
])('reads the decimal text "%s"', (text, expectedNumber) => {
  expect(decimalTextSchema.parse(text)).toBe(expectedNumber);
});

test.each(['', ' ', '0x10', '1,234.5', 'Infinity'])('rejects the decimal text "%s"', (text) => {
  expect(() => decimalTextSchema.parse(text)).toThrow('Enter a number');
});

test('trims a name and keeps accents and emoji', () => {
  expect(nameSchema.parse(' Pádel 🎾\n')).toBe('Pádel 🎾');
});

test('rejects a name with a line break inside', () => {
  expect(() => nameSchema.parse('Club\nCentro')).toThrow('Use a single line of plain text');
});

test('reads the country code UK as GB', () => {
  expect(countryCodeSchema.parse('uk')).toBe('GB');
});

test.each(['2027-06-08T18:00Z', 'tomorrow'])(
  'names the form that the instant "%s" lacks',
  (text) => {
    expect(instantSchema.safeParse(text).error?.issues).toMatchObject([
      { message: 'Use the form 2027-06-08T18:00:00+02:00' },
    ]);
  },
);
