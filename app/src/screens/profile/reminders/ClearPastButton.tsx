import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/Toast';
import type { Reminder } from '../../../domain/reminders/types';
import { formatQuantity } from '../../../format/numbers';
import { useStores } from '../../../stores/StoresContext';

export function ClearPastButton({ pastReminders }: { pastReminders: Reminder[] }): ReactNode {
  const stores = useStores();
  const showToast = useShowToast();

  function restoreReminders(): void {
    for (const reminder of pastReminders) stores.reminder.save(reminder);
  }

  function clearReminders(): void {
    for (const { id } of pastReminders) stores.reminder.remove(id);
    const message = `${formatQuantity(pastReminders.length, 'past reminder')} cleared`;
    showToast({ message, onUndo: restoreReminders });
  }

  return <Button variant="link" label="Clear Past Reminders" onPress={clearReminders} />;
}
