import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { listLinkedMatches } from '../../../domain/booking/nextEvent';
import type { Match } from '../../../domain/matches/types';
import { useMatchHistory } from '../../../hooks/useMatchHistory';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useTabNavigation } from '../../../navigation/types';
import { useRecords } from '../../../stores/StoresContext';

/** Offers a match and a reminder for a booking, and opens each once it exists. */
export function BookingLinks({ bookingId }: { bookingId: string }): ReactNode {
  const navigation = useTabNavigation();
  const [match] = listLinkedMatches(useMatchHistory(), bookingId);
  const reminder = useRecords('reminder').find((record) => record.bookingId === bookingId);

  return (
    <View>
      {match ? (
        <LinkedMatchRow match={match} />
      ) : (
        <ListRow
          icon="tennisball-outline"
          title="Create Match"
          subtitle="Add who is playing"
          onPress={() => navigation.navigate('MatchEditor', { bookingId })}
        />
      )}
      <Divider />
      {reminder ? (
        <ListRow
          icon="checkmark"
          title="Reminder Set"
          subtitle="Change or delete it"
          onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
        />
      ) : (
        <ListRow
          icon="notifications-outline"
          title="Set Reminder"
          subtitle="Be notified before it starts"
          onPress={() => navigation.navigate('ReminderEditor', { bookingId })}
        />
      )}
    </View>
  );
}

function LinkedMatchRow({ match }: { match: Match }): ReactNode {
  const navigation = useTabNavigation();
  const names = useTeamNames(match);

  return (
    <ListRow
      icon="checkmark"
      title="Match Created"
      subtitle={`Against ${names.them}`}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    />
  );
}
