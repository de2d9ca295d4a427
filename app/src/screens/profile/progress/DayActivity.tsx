import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardHeader } from '../../../components/CardHeader';
import { RemoveSessionButton } from '../../../components/progress/RemoveSessionButton';
import { XpEventRow } from '../../../components/progress/XpEventRow';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { XpEvent } from '../../../domain/progress/xp';
import { formatRelativeDay } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { useTabNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';

type DayActivityProps = { date: LocalDate; events: XpEvent[] };

export function DayActivity({ date, events }: DayActivityProps): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();

  return (
    <>
      <CardHeader title={formatRelativeDay(date, today)}>
        <Button
          variant="link"
          label="Log Session"
          onPress={() => navigation.navigate('LogSession', { date })}
        />
      </CardHeader>
      {events.length === 0 ? (
        <AppText color="secondaryText">No match, training or recovery logged.</AppText>
      ) : (
        <View style={styles.rows}>
          {events.map((event) => (
            <ActivityRow key={event.id} event={event} />
          ))}
        </View>
      )}
    </>
  );
}

function ActivityRow({ event }: { event: XpEvent }): ReactNode {
  const navigation = useTabNavigation();
  const rowProps = { event, isDateVisible: false };

  switch (event.source) {
    case 'match':
      return (
        <XpEventRow
          {...rowProps}
          onPress={() => navigation.navigate('MatchDetail', { matchId: event.id })}
        />
      );
    case 'journal':
      return (
        <XpEventRow
          {...rowProps}
          onPress={() => navigation.navigate('JournalEditor', { entryId: event.id })}
        />
      );
    case 'training':
    case 'recovery':
      return <XpEventRow {...rowProps} trailing={<RemoveSessionButton sessionId={event.id} />} />;
  }
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
