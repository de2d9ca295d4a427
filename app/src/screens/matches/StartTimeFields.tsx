import type { ReactNode } from 'react';

import { FieldError } from '../../components/form/FieldError';
import { Column, Row } from '../../components/Layout';
import { useServices } from '../../services/ServicesContext';
import type { DateTimeFieldProps } from '../../services/types';

type StartTimeFieldsProps = Pick<
  DateTimeFieldProps,
  'value' | 'onChange' | 'maximumDate' | 'errorMessage'
>;

/** The date and the time of one instant, with one error below both. */
export function StartTimeFields({
  maximumDate,
  errorMessage,
  ...fieldProps
}: StartTimeFieldsProps): ReactNode {
  const { DateTimeField } = useServices();

  return (
    <Column gap={6}>
      <Row align="flex-start">
        <Column style={{ flex: 1.1 }}>
          <DateTimeField label="Date" mode="date" maximumDate={maximumDate} {...fieldProps} />
        </Column>
        <Column fill>
          <DateTimeField label="Time" mode="time" {...fieldProps} />
        </Column>
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}
