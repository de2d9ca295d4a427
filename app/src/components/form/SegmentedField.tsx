import type { ReactNode } from 'react';

import type { ChoiceProps } from '../option';
import { SegmentedControl } from '../SegmentedControl';
import { Field, type FieldProps } from './Field';

export function SegmentedField<Value>({
  hint,
  errorMessage,
  ...controlProps
}: FieldProps & ChoiceProps<Value> & { isDisabled?: boolean }): ReactNode {
  return (
    <Field label={controlProps.label} hint={hint} errorMessage={errorMessage}>
      <SegmentedControl {...controlProps} />
    </Field>
  );
}
