import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { TipCard } from '../../../components/TipCard';
import { toLocalDate } from '../../../domain/calendar/localDate';
import { toReminderTiming, type ReminderFormValues } from '../../../domain/reminders/reminderForm';
import { isActive } from '../../../domain/reminders/reminderLists';
import { getNextOccurrence } from '../../../domain/reminders/schedule';
import { formatNotificationTime } from '../../../format/reminderLabels';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

const START_PASSED_MESSAGE =
  'This time has passed, so you will not be notified. Choose a later one.';
const LEAD_TIME_PASSED_MESSAGE =
  'The time to notify you has passed, so you will not be notified. Choose one closer to the start.';

export function NotificationPreview({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactNode {
  const now = useCurrentMinute();
  const { formatClockTime } = useTimeFormat();
  const timing = useWatch({ control, compute: toReminderTiming });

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
  return (
    <TipCard
      icon="notifications-outline"
      title={formatNotificationTime(timing, toLocalDate(now), formatClockTime)}
      message="When your notification arrives"
    />
  );
}
