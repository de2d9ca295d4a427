import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/form/PickerField';
import { Column, Row } from '../../../components/Layout';
import { parseLocalDate, toLocalDate, type LocalDate } from '../../../domain/calendar/localDate';
import { formatGearAge } from '../../../format/gearLabels';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useServices } from '../../../services/ServicesContext';

const LABEL = 'Purchase date (optional)';

type PurchaseDateFieldProps = {
  value: LocalDate | null;
  errorMessage: string | undefined;
  onChange: (value: LocalDate | null) => void;
};

export function PurchaseDateField({
  value,
  errorMessage,
  onChange,
}: PurchaseDateFieldProps): ReactNode {
  const { DateTimeField } = useServices();
  const now = useCurrentMinute();
  const today = toLocalDate(now);

  // The system's date picker has no empty state.
  if (value === null) {
    return (
      <PickerField
        label={LABEL}
        valueText={undefined}
        placeholder="Add a date"
        icon="add"
        onPress={() => onChange(today)}
      />
    );
  }
  return (
    <Column gap={0}>
      <DateTimeField
        label={LABEL}
        mode="date"
        value={parseLocalDate(value)}
        maximumDate={now}
        errorMessage={errorMessage}
        onChange={(date) => onChange(toLocalDate(date))}
      />
      <Row justify="space-between">
        <AppText variant="caption" color="secondaryText">
          {formatGearAge(value, today)}
        </AppText>
        <Button variant="link" label="Remove Date" onPress={() => onChange(null)} />
      </Row>
    </Column>
  );
}
