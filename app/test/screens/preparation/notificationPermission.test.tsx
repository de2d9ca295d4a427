import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { buildPastReminder, buildReminder } from '../../builders/reminders';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { readStoredRecords } from '../../renderApp';
import { pressButton } from '../../userActions';
import {
  addDefaultReminder,
  importOnNewPhone,
  listNotifications,
  renderReminders,
} from './preparationActions';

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

describe('an import on a new phone', () => {
  test('asks for permission and schedules the reminders', async () => {
    const notifier = createFakeNotifier('undetermined');

    await importOnNewPhone({ reminder: [buildReminder()] }, { notifier });

    expect(listNotifications({ notifier })).toMatchObject([
      { fireAt: new Date(2027, 0, 9, 9, 30) },
    ]);
  });

  test('says that the reminders stay silent when permission is denied', async () => {
    const notifier = createFakeNotifier('denied');

    await importOnNewPhone({ reminder: [buildReminder()] }, { notifier });

    expect(screen.getByText(/its reminders stay silent$/)).toBeOnTheScreen();
  });

  test('asks for no permission when every reminder is past', async () => {
    const notifier = createFakeNotifier('undetermined');

    await importOnNewPhone({ reminder: [buildPastReminder()] }, { notifier });

    expect(notifier.fakePermission.state).toBe('undetermined');
  });
});
