import { memoize, noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { removeEndedMatchReminders } from '../stores/reminders';
import {
  createReminderScheduler,
  type ReminderScheduler,
  type SchedulerStatus,
} from '../stores/reminderScheduler';
import { useRecords, useStores } from '../stores/StoresContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Keyed by the services, so that the scheduler outlives a reload of the stores. */
const getReminderScheduler = memoize(createReminderScheduler);

export function useReminderScheduler(): ReminderScheduler {
  return getReminderScheduler(useServices());
}

/** Makes the phone's notifications follow the reminder store. */
export function useReminderSync(): void {
  const { clock } = useServices();
  const stores = useStores();
  const scheduler = useReminderScheduler();
  const reminders = useRecords('reminder');

  useEffect(() => {
    const removeReminders = (): void => removeEndedMatchReminders(stores, clock.getNow());
    // An import can add the reminder of a match that this phone has played since.
    removeReminders();
    return stores.match.subscribe(removeReminders);
  }, [stores, clock]);
  useEffect(() => void scheduler.syncReminders(reminders), [scheduler, reminders]);
  // The permission and the time zone can change while the app is in the background.
  useForegroundEffect(() => void scheduler.syncReminders(reminders));
}

/** Returns a function that requests the permission if it is undetermined, then syncs. */
export function useEnableNotifications(): () => Promise<SchedulerStatus> {
  const { notifier } = useServices();
  const stores = useStores();
  const scheduler = useReminderScheduler();

  async function requestPermission(): Promise<void> {
    if ((await notifier.permission()) === 'undetermined') await notifier.requestPermission();
  }

  return async () => {
    // A failed request leaves the permission undetermined, which the sync reports.
    await requestPermission().catch(noop);
    await scheduler.syncReminders(stores.reminder.getAll());
    return scheduler.getState();
  };
}
