import { useAccountSync } from './hooks/useAccountSync';
import { useBookingSync } from './hooks/useBookingSync';
import { useReminderSync } from './hooks/useReminderSync';

/** Keeps the stores in step with the server and with the phone's notifications. */
export function Synchronizers(): null {
  useAccountSync();
  useBookingSync();
  useReminderSync();
  return null;
}
