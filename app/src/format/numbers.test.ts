import { formatLevel, formatPercent, formatQuantity, formatSigned } from './numbers';

test.each([
  [1, '1 match'],
  [0, '0 matches'],
  [1500, '1,500 matches'],
])('formats a quantity of %d as %s', (count, expectedText) => {
  expect(formatQuantity(count, 'match', 'matches')).toBe(expectedText);
});

test.each([
  [41, '+41'],
  [-6, '−6'],
  [0, '0'],
])('formats a difference of %d as %s', (count, expectedText) => {
  expect(formatSigned(count)).toBe(expectedText);
});

test('rounds half a percent up', () => {
  expect(formatPercent(23 / 40)).toBe('58%');
});

test('shows a missing ratio as a dash, not as 0%', () => {
  expect(formatPercent(null)).toBe('—');
});

test('shows a whole level with one decimal', () => {
  expect(formatLevel(3)).toBe('3.0');
});
