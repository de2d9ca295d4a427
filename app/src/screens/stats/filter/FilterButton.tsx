import { useState, type ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import type { ScopeProps } from '../useStatsScope';
import { FilterSheet } from './FilterSheet';
import { isFilterActive, type MatchFilter } from './matchFilter';

type FilterButtonProps = ScopeProps & { onChange: (filter: MatchFilter) => void };

export function FilterButton({ scope, onChange }: FilterButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="options-outline"
        label="Filter"
        color={isFilterActive(scope.filter) ? 'accent' : 'secondaryText'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet scope={scope} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
