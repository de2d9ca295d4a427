import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

type SelectionRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> & {
  role: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function SelectionRow({
  role,
  isSelected,
  isDisabled,
  onPress,
  ...rowProps
}: SelectionRowProps): ReactNode {
  const icons = INDICATOR_ICONS[role];

  return (
    <Touchable
      role={role}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? icons.selected : icons.unselected}
            size={24}
            color={isSelected ? 'accent' : 'fieldBorder'}
          />
        }
      />
    </Touchable>
  );
}
