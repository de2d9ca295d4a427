import { difference, isEqual, Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isActive, selectRemindersToSchedule } from '../domain/reminders/reminderLists';
import { getTriggerTime } from '../domain/reminders/schedule';
import type { Reminder } from '../domain/reminders/types';
import { formatClockTime } from '../format/dates';
import { formatNotificationTitle } from '../format/reminderLabels';
import type { AppServices, NotificationRepeat, PermissionState } from '../services/types';

type NotificationRequest = { fireAt: Date; title: string; repeat: NotificationRepeat };

/** The result of the last sync. `permission` is `null` until it has been read. */
export type SchedulerStatus = { permission: PermissionState | null; hasFailed: boolean };

export type ReminderScheduler = StoreApi<SchedulerStatus> & {
  /** Makes the phone's notifications match `reminders`. Calls run in order and never reject. */
  syncReminders(reminders: readonly Reminder[]): Promise<void>;
};

export function createReminderScheduler({
  notifier,
  clock,
  system,
}: Pick<AppServices, 'notifier' | 'clock' | 'system'>): ReminderScheduler {
  const store = createStore<SchedulerStatus>(() => ({ permission: null, hasFailed: false }));
  const mutex = new Mutex();
  /** What the phone holds for each id. It is `unknown` at start-up and after a failed call. */
  const appliedById = new Map<string, NotificationRequest | 'cancelled' | 'unknown'>();

  function createRequest(reminder: Reminder, now: Date): NotificationRequest {
    const formatTime = (clockTime: string): string =>
      formatClockTime(clockTime, system.getRegionalSettings().uses24HourClock);
    return {
      fireAt: getTriggerTime(reminder, now),
      title: formatNotificationTitle(reminder, formatTime),
      repeat: reminder.repeat,
    };
  }

  /** Android can deliver late, so the notification of an unedited reminder outlasts its time. */
  function isAwaitingDelivery(reminder: Reminder, now: Date): boolean {
    const applied = appliedById.get(reminder.id);
    if (applied === undefined || isActive(reminder, now)) return false;
    return isEqual(applied, createRequest(reminder, now));
  }

  async function applyRequest(id: string, request: NotificationRequest | undefined): Promise<void> {
    const target = request ?? 'cancelled';
    // Android keeps a repeating trigger's next alarm at its old instant when the time zone changes.
    // Hermes caches the old zone, so `fireAt` does not reveal the change.
    const isRepeating = request !== undefined && request.repeat !== 'none';
    if (!isRepeating && isEqual(appliedById.get(id), target)) return;
    appliedById.set(id, 'unknown');
    // Without this, a failure to schedule would leave the outdated notification.
    await notifier.cancel(id);
    if (request) await notifier.schedule(id, request.fireAt, request.title, request.repeat);
    appliedById.set(id, target);
  }

  async function applyReminders(reminders: readonly Reminder[]): Promise<SchedulerStatus> {
    const now = clock.getNow();
    for (const { id } of reminders.filter((reminder) => isActive(reminder, now))) {
      if (!appliedById.has(id)) appliedById.set(id, 'unknown');
    }

    const permission = await notifier.permission();
    const remindersToSchedule =
      permission === 'granted' ? selectRemindersToSchedule(reminders, now) : [];
    const requestsById = new Map(
      remindersToSchedule.map((reminder) => [reminder.id, createRequest(reminder, now)]),
    );
    const idsToSchedule = [...requestsById.keys()];
    const idsToKeep = reminders
      .filter((reminder) => isAwaitingDelivery(reminder, now))
      .map(({ id }) => id);
    const idsToCancel = difference([...appliedById.keys()], [...idsToSchedule, ...idsToKeep]);

    let hasFailed = false;
    // Cancellations go first, so that the phone never holds more than the limit.
    for (const id of [...idsToCancel, ...idsToSchedule]) {
      try {
        await applyRequest(id, requestsById.get(id));
      } catch {
        hasFailed = true;
      }
    }
    return { permission, hasFailed };
  }

  return {
    ...store,
    async syncReminders(reminders) {
      await mutex.acquire();
      try {
        store.setState(await applyReminders(reminders));
      } catch {
        store.setState({ hasFailed: true });
      } finally {
        mutex.release();
      }
    },
  };
}
