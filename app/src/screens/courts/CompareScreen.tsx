import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { MIN_COMPARED_CLUB_COUNT } from '../../domain/booking/clubSearch';
import type { TabScreenProps } from '../../navigation/types';
import { useClubCache } from '../../stores/clubs';
import { ComparisonTable } from './club/ComparisonTable';

export function CompareScreen({ navigation, route }: TabScreenProps<'Compare'>): ReactNode {
  const clubs = useClubCache()?.clubs.filter(({ id }) => route.params.clubIds.includes(id)) ?? [];

  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      {clubs.length < MIN_COMPARED_CLUB_COUNT ? (
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to Compare"
          message="The list of clubs has changed. Pick 2 or 3 from it again."
          action={{ label: 'Pick Clubs', onPress: navigation.goBack }}
        />
      ) : (
        <>
          <ComparisonTable clubs={clubs} />
          <SectionHeading title="See free slots" />
          <RowGroup>
            {clubs.map((club) => (
              <ListRow
                key={club.id}
                icon="calendar-outline"
                title={club.name}
                subtitle={club.city}
                onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
