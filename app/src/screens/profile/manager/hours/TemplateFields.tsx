import { SLOT_LENGTHS_MIN, type Court } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { SegmentedField } from '../../../../components/form/SegmentedField';
import { Column, Row } from '../../../../components/Layout';
import { toClockTime, toTimePickerValue } from '../../../../domain/calendar/clockTime';
import type { TemplateGroup } from '../../../../domain/manager/templateGroups';
import { WEEKDAY_OPTIONS } from '../../../../format/dates';
import { useServices } from '../../../../services/ServicesContext';
import { GUTTER } from '../../../../theme/tokens';
import { MultiChoiceField } from './MultiChoiceField';

const LENGTH_OPTIONS = SLOT_LENGTHS_MIN.map((value) => ({ value, label: `${value} min` }));

/** The error of `close` depends on the other hours, so a change to them validates it again. */
const HOURS_RULES = { deps: 'close' } as const;

type TemplateFieldsProps = { control: Control<TemplateGroup>; courts: Court[] };

export function TemplateFields({ control, courts }: TemplateFieldsProps): ReactNode {
  const courtIds = useController({ control, name: 'courtIds' });
  const weekdays = useController({ control, name: 'weekdays' });
  const lengthMin = useController({ control, name: 'lengthMin', rules: HOURS_RULES });

  return (
    <>
      <MultiChoiceField
        label="Courts"
        allLabel="All Courts"
        options={courts.map(({ id, name }) => ({ value: id, label: name }))}
        values={courtIds.field.value}
        errorMessage={courtIds.fieldState.error?.message}
        onChange={courtIds.field.onChange}
      />
      <MultiChoiceField
        label="Days"
        allLabel="All Days"
        options={WEEKDAY_OPTIONS}
        values={weekdays.field.value}
        errorMessage={weekdays.fieldState.error?.message}
        onChange={weekdays.field.onChange}
      />
      <Row align="flex-start" gap={GUTTER}>
        <ClockTimeField control={control} name="open" label="Opens" />
        <ClockTimeField control={control} name="close" label="Closes" />
      </Row>
      <SegmentedField
        label="Slot length"
        options={LENGTH_OPTIONS}
        value={lengthMin.field.value}
        onChange={lengthMin.field.onChange}
      />
    </>
  );
}

type ClockTimeFieldProps = {
  control: Control<TemplateGroup>;
  name: 'open' | 'close';
  label: string;
};

function ClockTimeField({ control, name, label }: ClockTimeFieldProps): ReactNode {
  const { DateTimeField } = useServices();
  const { field, fieldState } = useController({ control, name, rules: HOURS_RULES });

  return (
    <Column fill>
      <DateTimeField
        label={label}
        mode="time"
        value={toTimePickerValue(field.value)}
        errorMessage={fieldState.error?.message}
        onChange={(date) => field.onChange(toClockTime(date))}
      />
    </Column>
  );
}
