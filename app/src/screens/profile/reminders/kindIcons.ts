import type { IconName } from '../../../components/Icon';
import type { ReminderKind } from '../../../domain/reminders/types';

export const REMINDER_KIND_ICONS: Record<ReminderKind, IconName> = {
  match: 'tennisball',
  tournament: 'trophy',
  training: 'barbell',
  recovery: 'leaf',
};
