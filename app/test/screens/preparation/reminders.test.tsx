import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { buildReminder, buildReminderSeries } from '../../builders/reminders';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { readStoredRecords } from '../../renderApp';
import { pickDateTime, pressButton, pressByRole } from '../../userActions';
import { importOnNewPhone, listNotifications, renderReminders } from './preparationActions';

async function chooseOption(fieldLabel: string, optionLabel: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressByRole('radio', optionLabel);
}

async function addDefaultReminder() {
  await pressButton('Add Reminder');
  await pressButton('Save Reminder');
}

describe('the editor', () => {
  test('schedules a weekly reminder at 00:00 on the evening before', async () => {
    const services = await renderReminders();
    await pressButton('Add Reminder');
    await pressByRole('radio', 'Training');
    await pressByRole('radio', 'Weekly');
    await chooseOption('Day', 'Mon');
    await pickDateTime('Start time', new Date(2027, 0, 7, 0, 0));
    expect(screen.getByText('Notification: Every Sun at 23:00')).toBeOnTheScreen();

    await pressButton('Save Reminder');

    expect(listNotifications(services)).toEqual([
      { fireAt: new Date(2027, 0, 10, 23), title: 'Training tomorrow at 00:00', repeat: 'weekly' },
    ]);
  });

  test('leaves no old notification after an edit', async () => {
    const services = await renderReminders([buildReminder()]);
    await pressButton(/Sat 9 Jan/);

    await chooseOption('Notify me', '15 min before');
    await pressButton('Save Reminder');

    expect(listNotifications(services)).toEqual([
      { fireAt: new Date(2027, 0, 9, 10, 15), title: 'Match at 10:30', repeat: 'none' },
    ]);
  });

  test('says that a passed lead time schedules nothing', async () => {
    const services = await renderReminders();
    await pressButton('Add Reminder');
    await pickDateTime('Date', new Date(2027, 0, 7));
    await pickDateTime('Start time', new Date(2027, 0, 7, 12, 30));
    expect(screen.getByText(/^The time to notify you has passed/)).toBeOnTheScreen();

    await pressButton('Save Reminder');

    expect(screen.getByText('Notification time passed')).toBeOnTheScreen();
    expect(listNotifications(services)).toEqual([]);
  });

  test('asks before it discards a change', async () => {
    const { dialogs } = await renderReminders([buildReminder()]);
    await pressButton(/Sat 9 Jan/);
    await pressByRole('radio', 'Daily');

    await pressButton('Back');

    expect(dialogs.confirm.mock.calls).toMatchObject([[{ title: 'Discard Changes?' }]]);
  });

  test('refuses a 61st active reminder', async () => {
    const services = await renderReminders(buildReminderSeries(60));

    await addDefaultReminder();

    expect(screen.getByText(/^You can have up to 60 active reminders/)).toBeOnTheScreen();
    expect(readStoredRecords(services, 'reminder')).toHaveLength(60);
  });

  test('a deletion can be undone, notification included', async () => {
    const services = await renderReminders([buildReminder()]);
    await pressButton(/Sat 9 Jan/);
    await pressButton('Delete Reminder');
    expect(listNotifications(services)).toEqual([]);

    await pressButton('Undo');

    expect(listNotifications(services)).toHaveLength(1);
  });

  test('offers a retry after a failure to schedule', async () => {
    const services = await renderReminders();
    const schedule = jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('Busy'));
    await addDefaultReminder();
    schedule.mockRestore();

    await pressButton('Retry');

    expect(listNotifications(services)).toHaveLength(1);
  });
});

describe('permission', () => {
  function renderWithPermission(state, reminders = []) {
    return renderReminders(reminders, { notifier: createFakeNotifier(state) });
  }

  test('is requested on the first save', async () => {
    const services = await renderWithPermission('undetermined');

    await addDefaultReminder();

    expect(listNotifications(services)).toHaveLength(1);
  });

  test('can be requested for reminders that are already stored', async () => {
    const services = await renderWithPermission('undetermined', [buildReminder()]);

    await pressButton('Allow');

    expect(listNotifications(services)).toHaveLength(1);
  });

  test('when denied, a banner links to settings', async () => {
    const { system } = await renderWithPermission('denied');

    await pressButton('Open Settings');

    expect(system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('when denied, saving works and schedules nothing', async () => {
    const services = await renderWithPermission('denied');

    await addDefaultReminder();

    expect(readStoredRecords(services, 'reminder')).toHaveLength(1);
    expect(listNotifications(services)).toEqual([]);
  });

  test('when granted later, the reminders are scheduled', async () => {
    const services = await renderWithPermission('denied', [buildReminder()]);

    services.notifier.fakePermission.state = 'granted';
    await returnToForeground();

    expect(listNotifications(services)).toHaveLength(1);
    expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
  });
});

test("an imported backup's reminders are scheduled", async () => {
  const services = await importOnNewPhone({ reminder: [buildReminder()] });

  expect(listNotifications(services)).toMatchObject([{ fireAt: new Date(2027, 0, 9, 9, 30) }]);
});
