import { screen } from '@testing-library/react-native';

import { buildBackupFile, buildBackupText, buildPickedFile } from '../../builders/backup';
import { buildBooking, buildBookingRecords } from '../../builders/bookings';
import {
  buildCompletedMatch,
  buildLiveMatch,
  buildMatchSeries,
  buildMate,
} from '../../builders/matches';
import { buildDefaultMates, buildProfile } from '../../builders/players';
import { createFakeTokenStore } from '../../fakes/fakeServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';
import { failWrites, renderSettings } from './settingsActions';

const BACKUP_TEXT = buildBackupText({
  profile: [buildProfile({ displayName: 'Marta Ruiz' })],
  mate: [...buildDefaultMates(), buildMate({ id: 'irene', name: 'Irene' })],
  match: buildMatchSeries('WWL'),
});
const BACKUP_FILE = buildPickedFile(BACKUP_TEXT);

async function importFile({ files }, file) {
  files.pickFile.mockResolvedValue(file);
  await pressButton(/^Import Backup/);
}

describe('Export Backup', () => {
  test('shares a dated file with the records', async () => {
    const { files } = await renderSettings();

    await pressButton(/^Export Backup/);

    const [fileName, json] = files.shareJson.mock.lastCall;
    expect(fileName).toBe('tanteo-backup-2027-01-07.json');
    expect(JSON.parse(json).records.mate).toEqual(buildDefaultMates());
  });

  test('leaves out the session token, the account and the bookings', async () => {
    const { files } = await renderSettings({
      records: buildBookingRecords([buildBooking()]),
      tokenStore: createFakeTokenStore('secret-token'),
    });

    await pressButton(/^Export Backup/);

    expect(files.shareJson.mock.lastCall[1]).not.toMatch(/secret-token|@|Cache/);
  });

  test('reports a file that cannot be written', async () => {
    const { files } = await renderSettings();
    files.shareJson.mockRejectedValue(new Error('Disk is full'));

    await pressButton(/^Export Backup/);

    expect(screen.getByText(/^The backup could not be exported/)).toBeOnTheScreen();
  });
});

describe('Import Backup', () => {
  test('restores the profile and the matches on a new phone, from onboarding', async () => {
    const services = await renderApp({ storage: createMemoryStorage() });

    await importFile(services, BACKUP_FILE);
    await openTab('Profile');

    expect(screen.getByText('Marta Ruiz')).toBeOnTheScreen();
    expect(screen.getByLabelText('Matches: 3')).toBeOnTheScreen();
  });

  test('asks with the counts of what the phone lacks', async () => {
    const services = await renderSettings();

    await importFile(services, BACKUP_FILE);

    expect(services.dialogs.confirm.mock.lastCall[0].message).toBe(
      'This backup from 5 Jan adds:\n\n3 matches\n1 mate\n\nNothing on this phone is replaced.',
    );
  });

  test('counts the matches of both phones for a mate who was entered on each', async () => {
    const services = await renderSettings({
      records: {
        mate: [buildMate({ id: 'stored-leo', name: 'Leo' })],
        match: [buildCompletedMatch({ id: 'stored-match', partnerId: 'stored-leo' })],
      },
    });

    await importFile(services, BACKUP_FILE);
    await pressButton('Back');
    await pressButton(/^Mates/);

    expect(screen.getByRole('button', { name: /^Edit Leo/ })).toHaveTextContent(/4 matches/);
  });

  test('writes nothing when the player declines', async () => {
    const services = await renderSettings();
    services.dialogs.confirm.mockResolvedValue(false);

    await importFile(services, BACKUP_FILE);

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('shows no error when the picker is dismissed', async () => {
    await importFile(await renderSettings(), null);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says that a second import has nothing to add', async () => {
    const services = await renderSettings();
    await importFile(services, BACKUP_FILE);

    await importFile(services, BACKUP_FILE);

    expect(screen.getByText(/is already on this phone/)).toBeOnTheScreen();
  });

  test('says that a second live match is left out', async () => {
    const services = await renderSettings({ records: { match: [buildLiveMatch()] } });

    await importFile(services, buildBackupFile({ match: [buildLiveMatch({ id: 'other' })] }));

    expect(screen.getByText(/^One match in progress is left out/)).toBeOnTheScreen();
  });

  test('covers the app while it writes', async () => {
    const services = await renderSettings();
    services.storage.beforeWrite = () => new Promise(() => {});

    await importFile(services, BACKUP_FILE);

    expect(screen.getByText('Importing Backup')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const services = await renderSettings();
    failWrites(services.storage);

    await importFile(services, BACKUP_FILE);

    expect(screen.getByText(/^The import stopped/)).toBeOnTheScreen();
  });

  test('completes when it is run again after a failed write', async () => {
    const services = await renderSettings();
    const writeFailure = failWrites(services.storage);
    await importFile(services, BACKUP_FILE);
    writeFailure.mockRestore();

    await importFile(services, BACKUP_FILE);
    await pressButton('Back');

    expect(screen.getByLabelText('Matches: 3')).toBeOnTheScreen();
  });

  test.each([
    ['is not a Tanteo backup', buildPickedFile('{"workouts":[]}')],
    ['is empty', buildPickedFile('')],
    ['is cut short', buildPickedFile(BACKUP_TEXT.slice(0, 400))],
    ['was made by a newer version', buildPickedFile('{"format":"tanteo-backup","version":2}')],
    ['is over the 100 MB limit', { ...BACKUP_FILE, sizeBytes: 100_000_001 }],
    ['match 3 has no valid "result"', buildPickedFile(BACKUP_TEXT.replace('"loss"', '"draw"'))],
    ['could not be opened', { ...BACKUP_FILE, readText: () => Promise.reject(new Error('I/O')) }],
  ])('says "%s" and writes nothing', async (expectedCause, file) => {
    const services = await renderSettings();

    await importFile(services, file);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedCause, { exact: false });
    expect(services.storage.writtenKeys).toEqual([]);
  });
});
