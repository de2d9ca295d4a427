import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { ProgressFigures } from '../../../domain/progress/progressFigures';
import { formatStreak } from '../../../format/progressLabels';
import { useToday } from '../../../hooks/useClock';
import { DayActivity } from './DayActivity';
import { MonthCalendar } from './MonthCalendar';

export function StreakCard({ figures }: { figures: ProgressFigures }): ReactNode {
  const { streak, activeDays, xpEvents } = figures;
  const today = useToday();
  const [pressedDate, setPressedDate] = useState<LocalDate | null>(null);
  const selectedDate = pressedDate ?? today;

  return (
    <Card>
      <Row>
        <Icon name="flame" size={24} color={streak.dayCount > 0 ? 'gold' : 'secondaryText'} />
        <AppText role="heading" variant="heading" style={styles.heading}>
          {formatStreak(streak.dayCount)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Longest {streak.longestDayCount}
        </AppText>
      </Row>
      <MonthCalendar
        activeDays={activeDays}
        firstDate={xpEvents[0]?.date ?? today}
        selectedDate={selectedDate}
        onSelectDate={setPressedDate}
      />
      <Divider />
      <DayActivity
        date={selectedDate}
        events={xpEvents.filter(({ date }) => date === selectedDate)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
