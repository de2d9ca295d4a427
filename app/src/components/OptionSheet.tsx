import type { ReactNode } from 'react';

import type { Option } from './option';
import { RowGroup } from './RowGroup';
import { SelectionRow } from './SelectionRow';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <SelectionRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
