import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { MATCH_TYPE_LABELS } from '../../../format/matchLabels';
import { useMateName } from '../../../hooks/useTeamNames';
import { spacing } from '../../../theme/tokens';
import type { MatchFilter } from './matchFilter';

type ActiveFiltersProps = { filter: MatchFilter; onChange: (filter: MatchFilter) => void };

/** One chip for each active condition. Pressing a chip clears it. */
export function ActiveFilters({ filter, onChange }: ActiveFiltersProps): ReactNode {
  const partnerName = useMateName(filter.partnerId);

  return (
    <Row style={{ paddingHorizontal: spacing.md }}>
      {filter.matchType !== null && (
        <Chip
          isSelected
          label={MATCH_TYPE_LABELS[filter.matchType]}
          accessibilityLabel={`Clear filter: ${MATCH_TYPE_LABELS[filter.matchType]}`}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, matchType: null })}
          style={{ flexShrink: 0 }}
        />
      )}
      {filter.partnerId !== null && (
        <Chip
          isSelected
          label={`With ${partnerName}`}
          accessibilityLabel={`Clear filter: With ${partnerName}`}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, partnerId: null })}
        />
      )}
    </Row>
  );
}
