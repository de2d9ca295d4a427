import { useState, type ReactNode } from 'react';

import type { ChoiceProps } from '../option';
import { OptionSheet } from '../OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** A field for a single choice from a short list, made in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
