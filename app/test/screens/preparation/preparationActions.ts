import { screen } from '@testing-library/react-native';

import { buildBackupFile } from '../../builders/backup';
import { buildDefaultMates, buildProfile } from '../../builders/players';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { renderApp } from '../../renderApp';
import { openTab, pressButton, pressByRole } from '../../userActions';

export async function openGearLocker() {
  await openTab('Profile');
  await pressButton(/^Gear Locker/);
}

export async function openChecklist() {
  await openGearLocker();
  await pressByRole('tab', 'Checklist');
}

export function listChecklistLabels(filter = {}) {
  return screen.queryAllByRole('checkbox', filter).map(({ props }) => props.accessibilityLabel);
}

export async function renderReminders(reminders = [], serviceOverrides = {}) {
  const services = await renderApp({ records: { reminder: reminders }, ...serviceOverrides });
  await openTab('Profile');
  await pressButton(/^Reminders/);
  return services;
}

export async function addDefaultReminder() {
  await pressButton('Add Reminder');
  await pressButton('Save Reminder');
}

export function listNotifications({ notifier }) {
  return [...notifier.scheduledById.values()];
}

export async function importOnNewPhone(records, serviceOverrides = {}) {
  const services = await renderApp({ storage: createMemoryStorage(), ...serviceOverrides });
  services.files.pickFile.mockResolvedValue(
    buildBackupFile({ profile: [buildProfile()], mate: buildDefaultMates(), ...records }),
  );
  await pressButton(/^Import Backup/);
  return services;
}
