import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { createOptions, type Option } from '../../../components/option';
import { VirtualList } from '../../../components/ScrollArea';
import { SelectionRow } from '../../../components/SelectionRow';
import { Sheet } from '../../../components/Sheet';
import { MATCH_TYPES, type MatchType } from '../../../domain/matches/types';
import { listPartnerRows } from '../../../domain/statistics/mateStats';
import { createStatsScope, DEFAULT_STATS_FILTER } from '../../../domain/statistics/statsScope';
import { MATCH_TYPE_LABELS } from '../../../format/matchLabels';
import { formatQuantity } from '../../../format/numbers';
import { spacing } from '../../../theme/tokens';
import type { ScopeProps } from '../useStatsScope';
import type { MatchFilter } from './matchFilter';

const MATCH_TYPE_OPTIONS: Option<MatchType | null>[] = [
  { value: null, label: 'All' },
  ...createOptions(MATCH_TYPES, MATCH_TYPE_LABELS),
];

type FilterSheetProps = ScopeProps & {
  onChange: (filter: MatchFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ scope, onChange, onClose }: FilterSheetProps): ReactNode {
  const { history, today, matches } = scope;
  const { matchType, partnerId } = scope.filter;
  const partners = useMemo(
    () => listPartnerRows(createStatsScope(history, DEFAULT_STATS_FILTER, today)),
    [history, today],
  );

  const listHeader = (
    <>
      <SegmentedField
        label="Match type"
        options={MATCH_TYPE_OPTIONS}
        value={matchType}
        onChange={(value) => onChange({ matchType: value, partnerId })}
      />
      <AppText variant="captionStrong" color="secondaryText" style={styles.partnerLabel}>
        Partner
      </AppText>
      <SelectionRow
        role="radio"
        title="Any partner"
        icon="people"
        isSelected={partnerId === null}
        onPress={() => onChange({ matchType, partnerId: null })}
      />
    </>
  );

  return (
    <Sheet
      title="Filter"
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          label={`Show ${formatQuantity(matches.length, 'Match', 'Matches')}`}
          onPress={onClose}
        />
      }
    >
      <VirtualList
        data={partners}
        keyExtractor={({ mate }) => mate.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={listHeader}
        renderItem={({ item: { mate } }) => (
          <>
            <Divider />
            <SelectionRow
              role="radio"
              title={mate.name}
              leading={<Avatar name={mate.name} size={36} />}
              isSelected={mate.id === partnerId}
              onPress={() => onChange({ matchType, partnerId: mate.id })}
            />
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  partnerLabel: { marginTop: spacing.md },
});
