import type { ClubFilters } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { countActiveFilters } from '../../../domain/booking/clubSearch';
import type { ClubSearch } from '../../../hooks/useClubSearch';
import { spacing } from '../../../theme/tokens';
import { FilterSheet } from './FilterSheet';

type SearchToolbarProps = {
  search: ClubSearch;
  filters: ClubFilters;
  onChangeFilters: (filters: ClubFilters) => void;
  onEditLocation: () => void;
};

export function SearchToolbar({
  search: { result, error, isUpdating },
  filters,
  onChangeFilters,
  onEditLocation,
}: SearchToolbarProps): ReactNode {
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  // The server applies the filters, so none is in effect on the saved list.
  const filterCount = error ? 0 : countActiveFilters(filters);

  return (
    <Row justify="space-between" style={styles.toolbar}>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={result ? `Near ${result.origin.placeName ?? 'You'}` : 'Location'}
        onPress={onEditLocation}
      />
      <Chip
        icon="options-outline"
        label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
        isSelected={filterCount > 0}
        isDisabled={error !== null}
        onPress={() => setIsFilterSheetOpen(true)}
        style={styles.filterChip}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          clubCount={isUpdating || error ? undefined : result?.clubs.length}
          onChange={onChangeFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.md },
  filterChip: { flexShrink: 0 },
});
