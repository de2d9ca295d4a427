import { subMinutes } from 'date-fns';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { toLocalDate } from '../../../domain/calendar/localDate';
import type { LiveMatch, PlannedMatch } from '../../../domain/matches/types';
import type { Reminder } from '../../../domain/reminders/types';
import { formatRelativeDay } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useTabNavigation } from '../../../navigation/types';
import { useRecord, useRecords } from '../../../stores/StoresContext';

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
  const items = useRecords('checklistItem');
  const checklist = useRecord('matchChecklist', matchId);
  const checkedCount = items.filter(({ id }) => checklist?.checkedItemIds.includes(id)).length;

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
  const { formatTime } = useTimeFormat();
  const reminder = useRecords('reminder').find(
    ({ matchId, bookingId }) =>
      matchId === match.id || (bookingId !== null && bookingId === match.bookingId),
  );
  const editorParams = reminder ? { reminderId: reminder.id } : { matchId: match.id };

  function formatNotificationTime({ fireAt, leadMin }: Reminder): string {
    const time = subMinutes(fireAt, leadMin);
    return `${formatRelativeDay(toLocalDate(time), today)} at ${formatTime(time)}`;
  }

  return (
    <ListRow
      icon="notifications-outline"
      title="Reminder"
      subtitle={reminder ? formatNotificationTime(reminder) : 'Not set'}
      onPress={() => navigation.navigate('ReminderEditor', editorParams)}
    />
  );
}
