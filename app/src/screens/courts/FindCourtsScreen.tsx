import type { ClubFilters } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';
import { useClubSearch } from '../../hooks/useClubSearch';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import { useTabNavigation } from '../../navigation/types';
import { GUTTER } from '../../theme/tokens';
import { LocationForm } from './search/LocationForm';
import { SearchResults } from './search/SearchResults';
import { SearchToolbar } from './search/SearchToolbar';

export function FindCourtsScreen(): ReactNode {
  const navigation = useTabNavigation();
  const [filters, setFilters] = useState<ClubFilters>({});
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  const location = useSearchLocation();
  const search = useClubSearch(location, filters);

  const header = (
    <LargeHeader title="Find Courts">
      <Button
        variant="link"
        icon="calendar-outline"
        label="My Bookings"
        onPress={() => navigation.navigate('MyBookings')}
        style={styles.headerButton}
      />
    </LargeHeader>
  );

  if (search.needsLocation || isEditingLocation) {
    return (
      <LocationForm
        header={header}
        location={location}
        search={search}
        onClose={() => setIsEditingLocation(false)}
      />
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <SearchToolbar
        search={search}
        filters={filters}
        onChangeFilters={setFilters}
        onEditLocation={() => setIsEditingLocation(true)}
      />
      <SearchResults search={search} filters={filters} onClearFilters={() => setFilters({})} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { flexShrink: 1, marginRight: GUTTER },
});
