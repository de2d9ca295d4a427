import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useShowToast } from '../../../components/Toast';
import {
  createReminderFormValues,
  reminderFormSchema,
  toReminderFormValues,
  toReminderTiming,
  type ReminderFormValues,
} from '../../../domain/reminders/reminderForm';
import { exceedsActiveLimit, MAX_ACTIVE_REMINDERS } from '../../../domain/reminders/reminderLists';
import type { ReminderLink } from '../../../domain/reminders/types';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useEnableNotifications } from '../../../hooks/useReminderSync';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import type { TabStackParamList } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useBooking } from '../../../stores/bookings';
import { useRecord, useStores } from '../../../stores/StoresContext';

const LIMIT_MESSAGE = `You can have up to ${MAX_ACTIVE_REMINDERS} active reminders. Delete one, then save this one.`;

type ReminderEditor = {
  control: Control<ReminderFormValues>;
  link: ReminderLink;
  errorMessage: string | undefined;
  saveReminder: () => Promise<void>;
  deleteReminder: () => void;
};

export function useReminderEditor(
  params: TabStackParamList['ReminderEditor'] = {},
): ReminderEditor {
  const stores = useStores();
  const showToast = useShowToast();
  const enableNotifications = useEnableNotifications();
  const now = useCurrentMinute();
  const { clock, createId } = useServices();
  const [id] = useState(() => params.reminderId ?? createId());
  const savedReminder = useRecord('reminder', params.reminderId);
  const { matchId = null, bookingId = null } = savedReminder ?? params;
  const match = useRecord('match', matchId);
  const booking = useBooking(bookingId);
  const link = { matchId: match?.id ?? null, bookingId };
  const savedValues = savedReminder && toReminderFormValues(savedReminder, now);

  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(reminderFormSchema),
    // Moving the match from another tab changes the reminder; untouched fields follow it.
    values: savedValues,
    defaultValues: savedValues ?? createReminderFormValues(match?.startAt ?? booking?.start, now),
    resetOptions: { keepDirtyValues: true },
  });
  const closeEditor = useCloseEditor(formState.isDirty);

  async function saveValues(values: ReminderFormValues): Promise<void> {
    const reminder = { id, kind: values.kind, ...toReminderTiming(values), ...link };
    if (exceedsActiveLimit(stores.reminder.getAll(), reminder, clock.getNow())) {
      setError('root', { message: LIMIT_MESSAGE });
      return;
    }
    stores.reminder.save(reminder);
    reset(values, { keepDirtyValues: false });

    const { permission, hasFailed } = await enableNotifications();
    // The editor stays open, since its banner reports the failure.
    if (hasFailed) return;
    showToast({
      message:
        permission === 'granted' ? 'Reminder saved' : 'Reminder saved · Notifications are off',
    });
    closeEditor();
  }

  function deleteReminder(): void {
    if (savedReminder) {
      stores.reminder.remove(id);
      showToast({ message: 'Reminder deleted', onUndo: () => stores.reminder.save(savedReminder) });
    }
    closeEditor();
  }

  return {
    control,
    link,
    errorMessage: formState.errors.root?.message,
    saveReminder: handleSubmit(saveValues),
    deleteReminder,
  };
}
