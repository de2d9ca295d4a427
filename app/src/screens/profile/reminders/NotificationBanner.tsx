import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { isActive } from '../../../domain/reminders/reminderLists';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useEnableNotifications, useReminderScheduler } from '../../../hooks/useReminderSync';
import { useServices } from '../../../services/ServicesContext';
import { useRecords } from '../../../stores/StoresContext';

/** Says why reminders will not notify, and offers the fix. Renders nothing when they will. */
export function NotificationBanner(): ReactNode {
  const { system } = useServices();
  const { permission, hasFailed } = useStore(useReminderScheduler());
  const enableNotifications = useEnableNotifications();
  const reminders = useRecords('reminder');
  const now = useCurrentMinute();

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message="Your reminders are saved, but this phone could not schedule them all."
        action={{ label: 'Retry', onPress: enableNotifications }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message="Notifications are off. Reminders are saved, but stay silent."
        action={{ label: 'Open Settings', onPress: () => system.openAppSettings() }}
      />
    );
  }
  if (permission === 'undetermined' && reminders.some((reminder) => isActive(reminder, now))) {
    return (
      <Banner
        icon="notifications-off-outline"
        message="Your reminders stay silent until you allow notifications."
        action={{ label: 'Allow', onPress: enableNotifications }}
      />
    );
  }
  return null;
}
