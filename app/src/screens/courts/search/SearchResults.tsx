import type { ClubFilters } from '@tanteo/contract';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { LoadFailure } from '../../../components/booking/LoadFailure';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { ScrollArea } from '../../../components/ScrollArea';
import { countActiveFilters } from '../../../domain/booking/clubSearch';
import type { ClubSearch } from '../../../hooks/useClubSearch';
import { spacing } from '../../../theme/tokens';
import { ClubList } from './ClubList';
import { CompareBar } from './CompareBar';

type SearchResultsProps = { search: ClubSearch; filters: ClubFilters; onClearFilters: () => void };

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { result, error, isUpdating, refetch } = props.search;
  const [checkedClubIds, setCheckedClubIds] = useState<string[]>([]);

  if (!result || result.clubs.length === 0 || isUpdating) {
    return (
      <ScrollArea>
        <SearchStatus {...props} />
      </ScrollArea>
    );
  }

  const clubIds = result.clubs.map(({ id }) => id);
  const comparedClubIds = clubIds.filter((clubId) => checkedClubIds.includes(clubId));

  return (
    <>
      {error && (
        <Banner
          icon="cloud-offline-outline"
          message="Offline – showing saved clubs"
          action={{ label: 'Retry', onPress: refetch }}
          style={styles.banner}
        />
      )}
      <ClubList
        // A different list starts at its first club.
        key={clubIds.join()}
        {...result}
        canBook={!error}
        comparedClubIds={comparedClubIds}
        onToggleCompared={(clubId) => setCheckedClubIds(xor(comparedClubIds, [clubId]))}
      />
      {comparedClubIds.length > 0 && (
        <CompareBar clubIds={comparedClubIds} onClear={() => setCheckedClubIds([])} />
      )}
    </>
  );
}

/** Says why there are no clubs to list. */
function SearchStatus({ search, filters, onClearFilters }: SearchResultsProps): ReactNode {
  if (search.error) {
    return <LoadFailure title="Clubs Not Loaded" error={search.error} onRetry={search.refetch} />;
  }
  if (!search.result || search.isUpdating) {
    return <LoadingState label="Finding clubs" cardCount={4} />;
  }
  if (countActiveFilters(filters) > 0) {
    return (
      <EmptyState
        icon="options-outline"
        title="No Clubs Match"
        message="No club has everything you asked for. Try fewer filters."
        action={{ label: 'Clear Filters', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="location-outline"
      title="No Clubs Yet"
      message="No club takes bookings through Tanteo yet. Ask yours to join, then check again."
      action={{ label: 'Check Again', onPress: search.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.xs },
});
