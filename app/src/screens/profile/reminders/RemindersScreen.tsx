import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VirtualList } from '../../../components/ScrollArea';
import { SectionHeading } from '../../../components/SectionHeading';
import { groupReminders } from '../../../domain/reminders/reminderLists';
import { useCurrentMinute } from '../../../hooks/useClock';
import type { TabScreenProps } from '../../../navigation/types';
import { useRecords } from '../../../stores/StoresContext';
import { GUTTER } from '../../../theme/tokens';
import { ClearPastButton } from './ClearPastButton';
import { ExactAlarmTip } from './ExactAlarmTip';
import { NotificationBanner } from './NotificationBanner';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen({ navigation }: TabScreenProps<'Reminders'>): ReactNode {
  const now = useCurrentMinute();
  const reminders = useRecords('reminder');
  const { upcomingReminders, pastReminders } = groupReminders(reminders, now);
  const handleAdd = (): void => navigation.navigate('ReminderEditor');

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Reminders">
          {reminders.length > 0 && (
            <IconButton icon="add" label="Add Reminder" color="accent" onPress={handleAdd} />
          )}
        </ScreenHeader>
      }
    >
      <VirtualList
        data={[...upcomingReminders, ...pastReminders]}
        ListHeaderComponent={NotificationBanner}
        ListEmptyComponent={
          <EmptyState
            icon="alarm-outline"
            title="No Reminders Yet"
            message="Get a notification before a match, a tournament, training or a recovery day."
            action={{ label: 'Add Reminder', onPress: handleAdd }}
          />
        }
        renderItem={({ item: reminder }) => (
          <Column gap={GUTTER}>
            {reminder === upcomingReminders[0] && <SectionHeading title="Upcoming" />}
            {reminder === pastReminders[0] && <SectionHeading title="Past" />}
            <ReminderCard
              reminder={reminder}
              now={now}
              onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
            />
            {reminder === upcomingReminders.at(-1) && <ExactAlarmTip />}
            {reminder === pastReminders.at(-1) && <ClearPastButton pastReminders={pastReminders} />}
          </Column>
        )}
      />
    </Screen>
  );
}
