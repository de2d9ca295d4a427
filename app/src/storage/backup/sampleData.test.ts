import { createScenario } from '../../../../dev/sampleData/scenarios';
import { buildBackupFile } from '../../../test/builders/backup';
import { entryFormSchema, getFormValues } from '../../domain/journal/entryForm';
import { readBackup } from './readBackup';

const NOW = new Date('2027-01-07T20:00:00Z');

test('the sample season is a valid backup', async () => {
  const season = createScenario('season', NOW);

  expect((await readBackup(buildBackupFile(season))).records).toMatchObject(season);
});

test('no two sample matches are on the same day', () => {
  const { match } = createScenario('resultsOnly', NOW);

  expect(new Set(match.map(({ playedDate }) => playedDate)).size).toBe(150);
});

test('saving a sample journal entry in the editor changes nothing', () => {
  const entries = createScenario('season', NOW).journalEntry;

  expect(entries).toMatchObject(
    entries.map((entry) => entryFormSchema.parse(getFormValues(entry))),
  );
});

test.each(['allWins', 'allLosses'])('every journal entry of %s has its match', (name) => {
  const { match, journalEntry } = createScenario(name, NOW);

  expect(match.map(({ id }) => id)).toEqual(
    expect.arrayContaining(journalEntry.map(({ matchId }) => matchId)),
  );
});

test('allLosses has no first_win badge', () => {
  expect(createScenario('allLosses', NOW).badge.map(({ id }) => id)).not.toContain('first_win');
});
