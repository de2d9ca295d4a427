import {
  buildReminder,
  buildReminderSeries,
  buildRepeatingReminder,
} from '../../test/builders/reminders';
import { createFakeNotifier } from '../../test/fakes/fakeNotifier';
import { createReminderScheduler } from './reminderScheduler';

function createScheduler(notifier = createFakeNotifier()) {
  const clock = { now: new Date('2027-01-07T12:00-08:00'), getNow: () => clock.now };
  const scheduler = createReminderScheduler({
    notifier,
    clock,
    system: { getRegionalSettings: () => ({ uses24HourClock: false }) },
  });
  return { notifier, clock, ...scheduler };
}

test("the title gives the event's day and time in the phone's format", async () => {
  const { notifier, syncReminders } = createScheduler();

  await syncReminders([
    buildRepeatingReminder({ repeat: 'daily', clockTime: '00:15', leadMin: 30 }),
  ]);

  expect(notifier.scheduledById.get('reminder-1').title).toBe('Training tomorrow at 12:15 AM');
});

test('an unchanged single reminder is not scheduled again', async () => {
  const { notifier, syncReminders } = createScheduler();
  const schedule = jest.spyOn(notifier, 'schedule');

  await syncReminders([buildReminder()]);
  await syncReminders([buildReminder()]);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a repeating reminder is scheduled on every sync, in case the time zone changed', async () => {
  const { notifier, syncReminders } = createScheduler();
  const schedule = jest.spyOn(notifier, 'schedule');
  const reminder = buildRepeatingReminder({ repeat: 'daily', clockTime: '08:00', leadMin: 0 });

  await syncReminders([reminder]);
  await syncReminders([reminder]);

  expect(schedule).toHaveBeenCalledTimes(2);
});

describe('a notification that is due but not yet delivered', () => {
  const DUE_TIME = new Date('2027-01-09T09:35-08:00');

  async function createDueScheduler() {
    const scheduler = createScheduler();
    await scheduler.syncReminders([buildReminder()]);
    scheduler.clock.now = DUE_TIME;
    return scheduler;
  }

  test('stays when the app returns to the foreground', async () => {
    const { notifier, syncReminders } = await createDueScheduler();

    await syncReminders([buildReminder()]);

    expect(notifier.scheduledById.size).toBe(1);
  });

  test('stays when the app starts', async () => {
    const { notifier } = await createDueScheduler();
    const { clock, syncReminders } = createScheduler(notifier);
    clock.now = DUE_TIME;

    await syncReminders([buildReminder()]);

    expect(notifier.scheduledById.size).toBe(1);
  });

  test('is cancelled when its reminder is removed', async () => {
    const { notifier, syncReminders } = await createDueScheduler();

    await syncReminders([]);

    expect(notifier.scheduledById.size).toBe(0);
  });
});

test('an edit to a passed lead time cancels the notification', async () => {
  const { notifier, syncReminders } = createScheduler();
  await syncReminders([buildReminder()]);

  await syncReminders([buildReminder({ fireAt: '2027-01-07T20:30:00.000Z' })]);

  expect(notifier.scheduledById.size).toBe(0);
});

test('a removal waits for a slow earlier sync', async () => {
  const { notifier, syncReminders } = createScheduler();
  const slowPermission = new Promise((resolve) => setImmediate(resolve, 'granted'));
  jest.spyOn(notifier, 'permission').mockReturnValueOnce(slowPermission);

  await Promise.all([syncReminders([buildReminder()]), syncReminders([])]);

  expect(notifier.scheduledById.size).toBe(0);
});

test('the latest of 61 is cancelled, even if an earlier run of the app scheduled it', async () => {
  const reminders = buildReminderSeries(61).reverse();
  const { notifier, syncReminders } = createScheduler();
  await syncReminders(reminders.slice(0, 1));

  await createScheduler(notifier).syncReminders(reminders);

  expect(notifier.scheduledById.size).toBe(60);
  expect(notifier.scheduledById.has('reminder-61')).toBe(false);
});

test('a failure to schedule an edit leaves no old notification', async () => {
  const { notifier, syncReminders } = createScheduler();
  await syncReminders([buildReminder()]);
  jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Unavailable'));

  await syncReminders([buildReminder({ leadMin: 15 })]);

  expect(notifier.scheduledById.size).toBe(0);
});

test('one failure does not stop the other reminders', async () => {
  const { notifier, syncReminders } = createScheduler();
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Unavailable'));

  await syncReminders(buildReminderSeries(2));

  expect([...notifier.scheduledById.keys()]).toEqual(['reminder-2']);
});

test.each(['permission', 'cancel', 'schedule'])('a failure of %s is reported', async (method) => {
  const { notifier, syncReminders, getState } = createScheduler();
  jest.spyOn(notifier, method).mockRejectedValue(new Error('Unavailable'));

  await syncReminders([buildReminder()]);

  expect(getState().hasFailed).toBe(true);
});
