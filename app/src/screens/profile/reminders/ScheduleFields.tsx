import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SelectField } from '../../../components/form/SelectField';
import { Column, Row } from '../../../components/Layout';
import { toClockTime, toTimePickerValue } from '../../../domain/calendar/clockTime';
import { parseLocalDate, toLocalDate } from '../../../domain/calendar/localDate';
import type { ReminderFormValues } from '../../../domain/reminders/reminderForm';
import { findWeekday } from '../../../domain/reminders/schedule';
import { WEEKDAY_OPTIONS } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../services/ServicesContext';

export function ScheduleFields({ control }: { control: Control<ReminderFormValues> }): ReactNode {
  const { DateTimeField } = useServices();
  const today = useToday();
  const repeat = useWatch({ control, name: 'repeat' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: timeField } = useController({ control, name: 'clockTime' });
  const date = parseLocalDate(dateField.value);

  return (
    <Row align="flex-start">
      {repeat === 'none' && (
        <Column style={styles.dateField}>
          <DateTimeField
            label="Date"
            mode="date"
            value={date}
            errorMessage={dateState.error?.message}
            onChange={(newDate) => dateField.onChange(toLocalDate(newDate))}
          />
        </Column>
      )}
      {repeat === 'weekly' && (
        <Column fill>
          <SelectField
            label="Day"
            options={WEEKDAY_OPTIONS}
            value={date.getDay()}
            onChange={(weekday) => dateField.onChange(findWeekday(today, weekday))}
          />
        </Column>
      )}
      <Column fill>
        <DateTimeField
          label="Start time"
          mode="time"
          value={toTimePickerValue(timeField.value)}
          onChange={(time) => timeField.onChange(toClockTime(time))}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dateField: { flex: 1.1 },
});
