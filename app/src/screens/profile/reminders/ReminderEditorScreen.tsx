import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { SelectField } from '../../../components/form/SelectField';
import { Column, Row } from '../../../components/Layout';
import { createOptions } from '../../../components/option';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { LEAD_TIMES_MIN } from '../../../domain/reminders/reminderForm';
import { REMINDER_REPEATS } from '../../../domain/reminders/types';
import { formatLeadTime, REMINDER_REPEAT_LABELS } from '../../../format/reminderLabels';
import { useInitialValue } from '../../../hooks/useInitialValue';
import type { TabScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { DeleteButton } from '../DeleteButton';
import { KindField } from './KindField';
import { LinkPill } from './LinkPill';
import { NotificationPreview } from './NotificationPreview';
import { ScheduleFields } from './ScheduleFields';
import { useReminderEditor } from './useReminderEditor';

const REPEAT_OPTIONS = createOptions(REMINDER_REPEATS, REMINDER_REPEAT_LABELS);
const LEAD_TIME_OPTIONS = LEAD_TIMES_MIN.map((value) => ({ value, label: formatLeadTime(value) }));

export function ReminderEditorScreen({ route }: TabScreenProps<'ReminderEditor'>): ReactNode {
  const params = useInitialValue(route.params);
  const { control, link, errorMessage, saveReminder, deleteReminder } = useReminderEditor(params);
  const isNewReminder = params?.reminderId === undefined;
  const isLinked = link.matchId !== null || link.bookingId !== null;

  return (
    <Screen
      header={
        <ScreenHeader title={isNewReminder ? 'New Reminder' : 'Edit Reminder'}>
          {!isNewReminder && <DeleteButton label="Delete Reminder" onPress={deleteReminder} />}
        </ScreenHeader>
      }
      footer={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : (
            <NotificationPreview control={control} />
          )}
          <Button label="Save Reminder" onPress={saveReminder} />
        </>
      }
    >
      <Column gap={spacing.md}>
        {isLinked && (
          <Row>
            <LinkPill link={link} />
          </Row>
        )}
        <KindField control={control} />
        {!isLinked && (
          <Controller
            control={control}
            name="repeat"
            render={({ field: { value, onChange } }) => (
              <SegmentedField
                label="Repeat"
                options={REPEAT_OPTIONS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
        <ScheduleFields control={control} />
        <Controller
          control={control}
          name="leadMin"
          render={({ field: { value, onChange } }) => (
            <SelectField
              label="Notify me"
              options={LEAD_TIME_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Column>
    </Screen>
  );
}
