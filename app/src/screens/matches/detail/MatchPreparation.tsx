import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { LiveMatch, PlannedMatch } from '../../../domain/matches/types';
import { formatNotificationTime } from '../../../format/reminderLabels';
import { useToday } from '../../../hooks/useClock';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useTabNavigation } from '../../../navigation/types';
import { useMatchChecklist } from '../../../stores/checklist';
import { useRecords } from '../../../stores/StoresContext';

export function MatchPreparation({ match }: { match: PlannedMatch | LiveMatch }): ReactNode {
  return (
    <RowGroup>
      <ChecklistRow matchId={match.id} />
      {match.status === 'planned' && <ReminderRow match={match} />}
    </RowGroup>
  );
}

function ChecklistRow({ matchId }: { matchId: string }): ReactNode {
  const navigation = useTabNavigation();
  const { items, checkedItemIds } = useMatchChecklist(matchId);
  const checkedCount = checkedItemIds.length;

  return (
    <ListRow
      icon="checkbox-outline"
      title="Checklist"
      subtitle={checkedCount > 0 ? `${checkedCount} of ${items.length} ticked` : 'Pack your bag'}
      onPress={() => navigation.navigate('GearLocker', { checklistMatchId: matchId })}
    />
  );
}

function ReminderRow({ match }: { match: PlannedMatch }): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();
  const { formatClockTime } = useTimeFormat();
  const reminder = useRecords('reminder').find(
    ({ matchId, bookingId }) =>
      matchId === match.id || (bookingId !== null && bookingId === match.bookingId),
  );
  const editorParams = reminder ? { reminderId: reminder.id } : { matchId: match.id };

  return (
    <ListRow
      icon="notifications-outline"
      title="Reminder"
      subtitle={reminder ? formatNotificationTime(reminder, today, formatClockTime) : 'Not set'}
      onPress={() => navigation.navigate('ReminderEditor', editorParams)}
    />
  );
}
