import { ChecklistEditorScreen } from '../../screens/profile/gear/ChecklistEditorScreen';
import { GearEditorScreen } from '../../screens/profile/gear/GearEditorScreen';
import { GearLockerScreen } from '../../screens/profile/gear/GearLockerScreen';
import { ReminderEditorScreen } from '../../screens/profile/reminders/ReminderEditorScreen';
import { RemindersScreen } from '../../screens/profile/reminders/RemindersScreen';
import { Stack } from '../Stack';

export type PreparationRouteParams = {
  GearLocker: { checklistMatchId: string } | undefined;
  GearEditor: { itemId: string } | undefined;
  ChecklistEditor: undefined;
  Reminders: undefined;
  ReminderEditor: { reminderId?: string; matchId?: string; bookingId?: string } | undefined;
};

export const preparationRoutes = (
  <>
    <Stack.Screen name="GearLocker" component={GearLockerScreen} />
    <Stack.Screen name="GearEditor" component={GearEditorScreen} />
    <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
  </>
);
