import { buildCompletedMatch } from '../../../test/builders/matches';
import { buildFormat, buildSets } from '../../../test/builders/scoring';
import { applyFormatLock, getFormatLock } from './formatLock';

describe('the format of a match entered by result', () => {
  test('is free after two sets', () => {
    expect(getFormatLock(buildCompletedMatch(), false)).toBe('none');
  });

  test('has a locked third set once that set has a score', () => {
    const match = buildCompletedMatch({
      sets: buildSets('6-3 3-6'),
      unfinishedSet: { us: 2, them: 1 },
    });

    expect(getFormatLock(match, false)).toBe('finalSet');
  });

  test('takes a new deuce rule while its third set is locked', () => {
    const requestedFormat = { deuceRule: 'advantage', finalSetFormat: 'superTieBreak' };

    expect(applyFormatLock(buildFormat(), requestedFormat, 'finalSet')).toEqual({
      deuceRule: 'advantage',
      finalSetFormat: 'full',
    });
  });
});
