import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { toLocalDate } from '../../../domain/calendar/localDate';
import { toReminderTiming, type ReminderFormValues } from '../../../domain/reminders/reminderForm';
import { isActive } from '../../../domain/reminders/reminderLists';
import { getNextOccurrence } from '../../../domain/reminders/schedule';
import { formatNotificationTime } from '../../../format/reminderLabels';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useReminderScheduler } from '../../../hooks/useReminderSync';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { NotificationBanner } from './NotificationBanner';

const START_PASSED_MESSAGE =
  'This time has passed, so you will not be notified. Choose a later one.';
const LEAD_TIME_PASSED_MESSAGE =
  'The time to notify you has passed, so you will not be notified. Choose one closer to the start.';

/** Says when the edited reminder will notify, or why it will not. */
export function NotificationPreview({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactNode {
  const now = useCurrentMinute();
  const { formatClockTime } = useTimeFormat();
  const timing = useWatch({ control, compute: toReminderTiming });
  const { permission, hasFailed } = useStore(useReminderScheduler());

  if (hasFailed) return <NotificationBanner />;
  if (!isActive(timing, now)) {
    const hasStarted = getNextOccurrence(timing, now) <= now;
    return (
      <Banner
        tone="danger"
        icon="notifications-off-outline"
        message={hasStarted ? START_PASSED_MESSAGE : LEAD_TIME_PASSED_MESSAGE}
      />
    );
  }
  if (permission === 'denied') return <NotificationBanner />;

  const timeText = formatNotificationTime(timing, toLocalDate(now), formatClockTime);
  return <Banner tone="success" icon="notifications" message={`Notification: ${timeText}`} />;
}
