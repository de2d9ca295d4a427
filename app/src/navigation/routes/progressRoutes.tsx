import type { LocalDate } from '../../domain/calendar/localDate';
import { LogSessionScreen } from '../../screens/home/LogSessionScreen';
import { JournalScreen } from '../../screens/profile/journal/JournalScreen';
import { JournalEditorScreen } from '../../screens/profile/journal/JournalEditorScreen';
import { ProgressScreen } from '../../screens/profile/progress/ProgressScreen';
import { XpLogScreen } from '../../screens/profile/progress/XpLogScreen';
import { Stack } from '../Stack';

export type ProgressRouteParams = {
  LogSession: { date: LocalDate } | undefined;
  Progress: undefined;
  XpLog: undefined;
  Journal: undefined;
  JournalEditor: { entryId?: string; matchId?: string } | undefined;
};

export const progressRoutes = (
  <>
    <Stack.Screen name="LogSession" component={LogSessionScreen} />
    <Stack.Screen name="Progress" component={ProgressScreen} />
    <Stack.Screen name="XpLog" component={XpLogScreen} />
    <Stack.Screen name="Journal" component={JournalScreen} />
    <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
  </>
);
