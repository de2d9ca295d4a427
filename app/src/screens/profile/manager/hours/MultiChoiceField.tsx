import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../../../components/Chip';
import { Field, type FieldProps } from '../../../../components/form/Field';
import type { Option } from '../../../../components/option';

type MultiChoiceFieldProps<Value> = FieldProps & {
  /** The label of the chip that selects or clears every option. */
  allLabel: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
};

export function MultiChoiceField<Value>({
  allLabel,
  options,
  values,
  onChange,
  ...fieldProps
}: MultiChoiceFieldProps<Value>): ReactNode {
  const allValues = options.map(({ value }) => value);
  const isAllSelected = allValues.every((value) => values.includes(value));

  return (
    <Field {...fieldProps}>
      <ChipRow>
        <Chip
          role="checkbox"
          icon={isAllSelected ? 'checkbox' : 'square-outline'}
          label={allLabel}
          isSelected={isAllSelected}
          onPress={() => onChange(isAllSelected ? [] : allValues)}
        />
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role="checkbox"
            label={label}
            isSelected={values.includes(value)}
            onPress={() => onChange(xor(values, [value]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
