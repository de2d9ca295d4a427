import { buildCompletedMatch, buildMate, buildPlannedMatch } from '../../../test/builders/matches';
import { buildFormat } from '../../../test/builders/scoring';
import { editMatch, getMatchDefaults } from './matchEditing';

describe('getMatchDefaults', () => {
  test('starts the first match with golden point and a full third set', () => {
    expect(getMatchDefaults([], [])).toEqual({
      format: { deuceRule: 'goldenPoint', finalSetFormat: 'full' },
      partner: null,
    });
  });

  test('takes the format and the partner of the match that was created last', () => {
    const lastMatch = buildPlannedMatch({
      createdAt: '2027-01-06T10:00:00.000Z',
      format: buildFormat({ deuceRule: 'starPoint' }),
    });
    const matches = [lastMatch, buildCompletedMatch({ partnerId: null })];

    expect(getMatchDefaults(matches, [buildMate()])).toMatchObject({
      format: { deuceRule: 'starPoint' },
      partner: { id: 'leo' },
    });
  });

  test('does not offer a deleted partner', () => {
    const mates = [buildMate({ isDeleted: true })];

    expect(getMatchDefaults([buildPlannedMatch()], mates).partner).toBeNull();
  });
});

describe('editing a completed match', () => {
  const mates = [buildMate({ id: 'ana', level: 6 }), buildMate({ id: 'nils', level: 4.5 })];

  test('moves playedDate to the local day of the new start', () => {
    const changes = { startAt: '2027-01-03T02:00:00.000Z' };

    expect(editMatch(buildCompletedMatch(), changes, mates).playedDate).toBe('2027-01-02');
  });

  test('keeps a playedDate from another time zone while the day is not changed', () => {
    const match = buildCompletedMatch({
      playedDate: '2027-01-06',
      startAt: '2027-01-06T01:00:00.000Z',
    });
    const changes = { startAt: '2027-01-06T02:00:00.000Z' };

    expect(editMatch(match, changes, mates).playedDate).toBe('2027-01-06');
  });

  test('keeps the saved level of an opponent who stays, and saves that of a new one', () => {
    const match = buildCompletedMatch({ opponentLevels: [3, 2] });
    const changes = { opponentIds: ['nils', 'ana'] };

    expect(editMatch(match, changes, mates).opponentLevels).toEqual([4.5, 3]);
  });
});
