import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { SelectField } from '../../../components/form/SelectField';
import { Column, Row } from '../../../components/Layout';
import { parseLocalDate, toLocalDate } from '../../../domain/calendar/localDate';
import { WEEKDAYS } from '../../../domain/manager/templateGroups';
import { parseLocalDateTime, toClockTime } from '../../../domain/reminders/clockTime';
import type { ReminderFormValues } from '../../../domain/reminders/reminderForm';
import { findWeekday } from '../../../domain/reminders/schedule';
import { formatWeekday } from '../../../format/managerLabels';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../services/ServicesContext';

/** A day without a clock change, on which the time picker accepts every time. */
const TIME_PICKER_DATE = '2026-01-14';

const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }));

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
        <Column style={{ flex: 1.1 }}>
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
          value={parseLocalDateTime(TIME_PICKER_DATE, timeField.value)}
          onChange={(time) => timeField.onChange(toClockTime(time))}
        />
      </Column>
    </Row>
  );
}
