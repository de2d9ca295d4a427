import { buildCompletedMatch, buildMate } from '../../../test/builders/matches';
import { createLoggedSession } from '../../domain/progress/sessions';
import { createBackupRecords } from './backupFormat';
import { planImport } from './planImport';

function createPlan(backupRecords, storedRecords) {
  const records = createBackupRecords((name) => backupRecords[name] ?? []);
  return planImport({ exportedAt: '2027-01-05T20:00:00.000Z', records }, storedRecords);
}

describe('a mate who was entered on both phones', () => {
  const backupAna = buildMate({ id: 'ana', name: 'Ana', level: 3.5, note: 'Lobs a lot' });
  const storedAna = buildMate({ id: 'stored-ana', name: 'ANA' });

  test('is not added again', () => {
    expect(createPlan({ mate: [backupAna] }, { mate: [storedAna] }).records.mate).toEqual([]);
  });

  test("gets the backup's matches, as partner and as opponent", () => {
    const match = [
      buildCompletedMatch({ id: 'match-1', partnerId: 'ana', opponentIds: ['leo', 'pablo'] }),
      buildCompletedMatch({ id: 'match-2', partnerId: null, opponentIds: ['pablo', 'ana'] }),
    ];

    const { records } = createPlan({ mate: [backupAna], match }, { mate: [storedAna] });

    expect(records.match).toMatchObject([
      { partnerId: 'stored-ana', opponentIds: ['leo', 'pablo'] },
      { partnerId: null, opponentIds: ['pablo', 'stored-ana'] },
    ]);
  });

  test('takes the level and the note that the phone lacks', () => {
    expect(createPlan({ mate: [backupAna] }, { mate: [storedAna] }).mergedMates).toEqual([
      { ...storedAna, level: 3.5, note: 'Lobs a lot' },
    ]);
  });

  test("keeps the phone's level and note", () => {
    const ratedAna = { ...storedAna, level: 4, note: 'Left side' };

    expect(createPlan({ mate: [backupAna] }, { mate: [ratedAna] }).mergedMates).toEqual([ratedAna]);
  });

  test("is added when the phone's is deleted", () => {
    const deletedAna = { ...storedAna, isDeleted: true };

    expect(createPlan({ mate: [backupAna] }, { mate: [deletedAna] }).records.mate).toEqual([
      backupAna,
    ]);
  });

  test("is added when the backup has the phone's as another person", () => {
    const mate = [backupAna, { ...storedAna, name: 'Ana Ruiz' }];

    expect(createPlan({ mate }, { mate: [storedAna] }).records.mate).toEqual([backupAna]);
  });
});

test('a day that both phones logged gets only the kind that it lacks', () => {
  const training = createLoggedSession('training', '2027-01-05');
  const recovery = createLoggedSession('recovery', '2027-01-05');

  const { records } = createPlan({ session: [training, recovery] }, { session: [training] });

  expect(records.session).toEqual([recovery]);
});
