import { toRate } from '../domain/statistics/winCount';
import { describeChange, describeRate } from './statsLabels';

const buildRate = (wonCount: number, totalCount: number) => toRate({ wonCount, totalCount });

describe('describeRate', () => {
  test('gives the counts behind a percentage', () => {
    expect(describeRate(buildRate(2310, 4358), 'point')).toBe('2,310 of 4,358 points');
  });

  test('adds the missing cases to a small sample', () => {
    expect(describeRate(buildRate(1, 2), 'match')).toBe('1 of 2 matches · needs 3 more');
  });

  test('asks for winners or errors, since a shot in play is not a case', () => {
    expect(describeRate(buildRate(0, 0), 'shot')).toBe('Needs 5 winners or errors');
  });
});

describe('describeChange', () => {
  test('names the previous percentage with its counts', () => {
    expect(describeChange(buildRate(2, 10), buildRate(3, 5), 'last30Days')).toEqual({
      direction: 'down',
      text: 'Down from 60% (3 of 5) the 30 days before',
    });
  });

  test('is unchanged when both rates round to one percentage', () => {
    const change = describeChange(buildRate(501, 1000), buildRate(5, 10), 'lastYear');

    expect(change?.direction).toBe('unchanged');
  });

  test('has no value when the previous sample is too small', () => {
    expect(describeChange(buildRate(5, 10), buildRate(1, 4), 'last30Days')).toBeNull();
  });
});
