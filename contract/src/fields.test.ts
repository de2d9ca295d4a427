import { expect, test } from 'vitest';

import { decimalTextSchema, nameSchema } from './fields';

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
