import { screen } from '@testing-library/react-native';

import { buildBooking, buildBookingRecords } from '../../builders/bookings';
import { buildCompletedMatch } from '../../builders/matches';
import { buildReminder } from '../../builders/reminders';
import { createFakeTokenStore } from '../../fakes/fakeServices';
import { readStoredRecords, restartApp } from '../../renderApp';
import { pressButton, pressByRole } from '../../userActions';
import { failWrites, openSettings, renderSettings } from './settingsActions';

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('Tanteo · Version 1.0.0')).toBeOnTheScreen();
});

describe('appearance', () => {
  test('applies the dark theme to the app and to system dialogs', async () => {
    const { system } = await renderSettings();

    await pressByRole('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F7F8F9' });
    expect(system.applyAppearance).toHaveBeenLastCalledWith('dark', '#111315');
  });

  test('applies the accent', async () => {
    await renderSettings();

    await pressByRole('radio', 'Pink');

    expect(screen.getByText('System')).toHaveStyle({ color: '#B8175A' });
  });

  test('keeps both choices after a restart', async () => {
    const services = await renderSettings();
    await pressByRole('radio', 'Dark');
    await pressByRole('radio', 'Teal');

    await restartApp(services);
    await openSettings();

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  });
});

describe('Erase All Data', () => {
  const pressErase = () => pressButton(/^Erase All Data/);

  test('leads to onboarding', async () => {
    await renderSettings();

    await pressErase();

    expect(screen.getByRole('button', { name: 'Get Started' })).toBeOnTheScreen();
  });

  test('removes records, server caches and unreadable values', async () => {
    const { storage } = await renderSettings({
      records: {
        match: [buildCompletedMatch(), { id: 'broken' }],
        ...buildBookingRecords([buildBooking()]),
      },
    });
    storage.values.set('unreadable/profile/current', '{"displayName":');

    await pressErase();

    expect([...storage.values.keys()]).toEqual(['formatVersion']);
  });

  test('deletes the cached copies of backups', async () => {
    const { files } = await renderSettings();

    await pressErase();

    expect(files.deleteCopies).toHaveBeenCalledTimes(1);
  });

  test('removes the session token', async () => {
    const { tokenStore } = await renderSettings({ tokenStore: createFakeTokenStore('token') });

    await pressErase();

    expect(await tokenStore.getToken()).toBeNull();
  });

  test('cancels the notifications of reminders', async () => {
    const { notifier } = await renderSettings({ records: { reminder: [buildReminder()] } });
    expect(notifier.scheduledById.size).toBe(1);

    await pressErase();

    expect(notifier.scheduledById.size).toBe(0);
  });

  test('erases nothing when the player declines', async () => {
    const services = await renderSettings();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressErase();

    expect(readStoredRecords(services, 'mate')).toHaveLength(3);
  });

  test('reports a storage failure', async () => {
    const { storage } = await renderSettings();
    failWrites(storage);

    await pressErase();

    expect(screen.getByText(/^Some data is still here/)).toBeOnTheScreen();
  });
});
