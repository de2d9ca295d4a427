import type { ClubSearchResponse, NearbyClub } from '@tanteo/contract';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList, type ViewToken } from 'react-native';

import { VirtualList } from '../../../components/ScrollArea';
import { MAX_COMPARED_CLUB_COUNT } from '../../../domain/booking/clubSearch';
import { useServices } from '../../../services/ServicesContext';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { ClubCard } from './ClubCard';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

type ClubListProps = ClubSearchResponse & {
  canBook: boolean;
  comparedClubIds: string[];
  onToggleCompared: (clubId: string) => void;
};

/** The map above the list. A pin scrolls to its card, and the selected pin follows scrolling. */
export function ClubList({
  origin,
  clubs,
  canBook,
  comparedClubIds,
  onToggleCompared,
}: ClubListProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { ClubMap } = useServices();
  const listRef = useRef<FlatList<NearbyClub>>(null);
  const [selectedClubId, setSelectedClubId] = useState<string | null>(null);

  const selectVisibleClub = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const visibleIds = viewableItems.map(({ key }) => key);
    setSelectedClubId(
      (previousId) => visibleIds.find((id) => id === previousId) ?? visibleIds[0] ?? previousId,
    );
  }, []);

  function scrollToClub(clubId: string): void {
    setSelectedClubId(clubId);
    const index = clubs.findIndex(({ id }) => id === clubId);
    // An animated scroll would select each club that it passes.
    listRef.current?.scrollToIndex({ index, viewOffset: spacing.sm, animated: false });
  }

  return (
    <>
      {ClubMap && (
        <View style={styles.map}>
          <ClubMap
            origin={origin}
            pins={clubs}
            selectedPinId={selectedClubId}
            onSelectPin={scrollToClub}
          />
        </View>
      )}
      <VirtualList
        ref={listRef}
        aria-label="Clubs, nearest first"
        data={clubs}
        keyExtractor={({ id }) => id}
        renderItem={({ item: club }) => (
          <ClubCard
            club={club}
            isHighlighted={ClubMap !== null && club.id === selectedClubId}
            isCompared={comparedClubIds.includes(club.id)}
            isComparisonFull={comparedClubIds.length >= MAX_COMPARED_CLUB_COUNT}
            canBook={canBook}
            onToggleCompared={onToggleCompared}
          />
        )}
        // A search returns at most 50 clubs, and scrolling to a card needs its measured offset.
        initialNumToRender={clubs.length}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={selectVisibleClub}
      />
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    map: {
      height: '28%',
      overflow: 'hidden',
      marginHorizontal: spacing.md,
      marginTop: spacing.sm,
      marginBottom: spacing.xs,
      borderRadius: radius.md,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
  });
