import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPastReminder, buildReminder, buildReminderSeries } from '../../builders/reminders';
import { pressButtonsTogether } from '../../pressButtonsTogether';
import { readStoredRecords } from '../../renderApp';
import { pickDateTime, pressButton, pressByRole } from '../../userActions';
import { addDefaultReminder, listNotifications, renderReminders } from './preparationActions';

async function chooseOption(fieldLabel: string, optionLabel: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressByRole('radio', optionLabel);
}

describe('the editor', () => {
  async function enterMondayMidnightTraining() {
    await pressButton('Add Reminder');
    await pressByRole('radio', 'Training');
    await pressByRole('radio', 'Weekly');
    await chooseOption('Day', 'Mon');
    await pickDateTime('Start time', new Date(2027, 0, 7, 0, 0));
  }

  async function enterStartInHalfAnHour() {
    await pressButton('Add Reminder');
    await pickDateTime('Date', new Date(2027, 0, 7));
    await pickDateTime('Start time', new Date(2027, 0, 7, 12, 30));
  }

  test('shows when the notification will come', async () => {
    await renderReminders();

    await enterMondayMidnightTraining();

    expect(screen.getByText('Notification: Every Sun at 23:00')).toBeOnTheScreen();
  });

  test('schedules a weekly reminder at 00:00 on the evening before', async () => {
    const services = await renderReminders();
    await enterMondayMidnightTraining();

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

  test('says that the lead time has passed', async () => {
    await renderReminders();

    await enterStartInHalfAnHour();

    expect(screen.getByText(/^The time to notify you has passed/)).toBeOnTheScreen();
  });

  test('saves a reminder with a passed lead time without scheduling it', async () => {
    const services = await renderReminders();
    await enterStartInHalfAnHour();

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

  test('saves the reminder that it opened when a second card is pressed meanwhile', async () => {
    const services = await renderReminders(buildReminderSeries(2));

    await pressButtonsTogether(/Sat 9 Jan/, /Sun 10 Jan/);
    await pressButton('Save Reminder');

    expect(readStoredRecords(services, 'reminder')).toEqual(buildReminderSeries(2));
  });

  test('refuses a 61st active reminder', async () => {
    const services = await renderReminders(buildReminderSeries(60));

    await addDefaultReminder();

    expect(screen.getByText(/^You can have up to 60 active reminders/)).toBeOnTheScreen();
    expect(readStoredRecords(services, 'reminder')).toHaveLength(60);
  });

  test('cancels the notification of a deleted reminder', async () => {
    const services = await renderReminders([buildReminder()]);
    await pressButton(/Sat 9 Jan/);

    await pressButton('Delete Reminder');

    expect(listNotifications(services)).toEqual([]);
  });

  test('schedules the notification again when a deletion is undone', async () => {
    const services = await renderReminders([buildReminder()]);
    await pressButton(/Sat 9 Jan/);
    await pressButton('Delete Reminder');

    await pressButton('Undo');

    expect(listNotifications(services)).toHaveLength(1);
  });
});

describe('the editor after a failure to schedule', () => {
  async function saveWithFailingNotifier() {
    const services = await renderReminders();
    const schedule = jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('Busy'));
    await pressButton('Add Reminder');
    await pressByRole('radio', 'Training');
    await pressButton('Save Reminder');
    schedule.mockRestore();
    return services;
  }

  test('offers a retry', async () => {
    const services = await saveWithFailingNotifier();

    await pressButton('Retry');

    expect(listNotifications(services)).toHaveLength(1);
  });

  test('closes without asking, since the reminder is saved', async () => {
    const { dialogs } = await saveWithFailingNotifier();

    await pressButton('Back');

    expect(dialogs.confirm).not.toHaveBeenCalled();
  });

  test('asks before a later change is discarded', async () => {
    const { dialogs } = await saveWithFailingNotifier();
    await pressByRole('radio', 'Recovery');

    await pressButton('Back');

    expect(dialogs.confirm.mock.calls).toMatchObject([[{ title: 'Discard Changes?' }]]);
  });
});

describe('the list', () => {
  test('clears only the past reminders', async () => {
    const services = await renderReminders([buildReminder(), buildPastReminder()]);

    await pressButton('Clear Past Reminders');

    expect(readStoredRecords(services, 'reminder')).toEqual([buildReminder()]);
  });

  test('restores cleared reminders on Undo', async () => {
    const services = await renderReminders([buildPastReminder()]);
    await pressButton('Clear Past Reminders');

    await pressButton('Undo');

    expect(readStoredRecords(services, 'reminder')).toEqual([buildPastReminder()]);
  });

  test('points to the exact-alarm setting on Android 14 only', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

    await renderReminders([buildReminder()]);
    version.mockRestore();

    expect(screen.queryAllByText('Reminders Arriving Late?')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});
