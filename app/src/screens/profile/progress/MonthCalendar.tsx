import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import type { LocalDate } from '../../../domain/calendar/localDate';
import {
  addLocalMonths,
  getMonthStart,
  listMonthWeeks,
  listWeekDates,
} from '../../../domain/progress/monthGrid';
import type { ActiveDays } from '../../../domain/progress/sessions';
import { formatMonth, formatWeekdayInitial } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { GUTTER, spacing } from '../../../theme/tokens';
import { CalendarDay } from './CalendarDay';

type MonthCalendarProps = {
  activeDays: ActiveDays;
  /** The calendar goes back to the month of this date. */
  firstDate: LocalDate;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export function MonthCalendar({
  activeDays,
  firstDate,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addLocalMonths(getMonthStart(today), monthOffset);

  return (
    <Column gap={0} style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          size={20}
          isDisabled={monthStart <= firstDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText variant="bodyStrong" aria-live="polite">
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          size={20}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {listWeekDates(monthStart).map((date) => (
          <Column key={date} fill>
            <AppText variant="caption" color="secondaryText" align="center">
              {formatWeekdayInitial(date)}
            </AppText>
          </Column>
        ))}
      </Row>
      {listMonthWeeks(monthStart).map((weekDates) => (
        <Row key={weekDates[0]} gap={0}>
          {weekDates.map((date) => (
            <Column key={date} fill>
              {getMonthStart(date) === monthStart && (
                <CalendarDay
                  date={date}
                  today={today}
                  kind={activeDays.get(date) ?? null}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

// The grid overlaps the card's padding, to give each day the widest touch target.
const styles = StyleSheet.create({
  calendar: { marginHorizontal: -GUTTER, marginTop: -GUTTER, marginBottom: -spacing.xs },
});
