import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { LoadFailure } from '../../../components/booking/LoadFailure';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { LoadingState } from '../../../components/LoadingState';
import { ScrollArea, VirtualList } from '../../../components/ScrollArea';
import { SectionHeading } from '../../../components/SectionHeading';
import { TipCard } from '../../../components/TipCard';
import { splitBookings } from '../../../domain/booking/bookingLists';
import { useBookingsQueryOptions } from '../../../hooks/useBookingSync';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useRecoveringQuery } from '../../../hooks/useRecoveringQuery';
import { useTabNavigation } from '../../../navigation/types';
import { useBookings } from '../../../stores/bookings';
import { GUTTER } from '../../../theme/tokens';
import { BookingCard } from './BookingCard';

export function BookingList(): ReactNode {
  const navigation = useTabNavigation();
  const now = useCurrentMinute();
  const bookings = useBookings();
  const { data, error, refetch } = useRecoveringQuery(useBookingsQueryOptions());
  const { upcomingBookings, pastBookings } = splitBookings(bookings, now);

  function openFindCourts(): void {
    navigation.navigate('CourtsTab', { screen: 'FindCourts', pop: true });
  }

  function renderStatus(): ReactNode {
    if (error) return <LoadFailure title="Bookings Not Loaded" error={error} onRetry={refetch} />;
    if (!data) return <LoadingState label="Loading bookings" />;
    return (
      <EmptyState
        icon="calendar-outline"
        title="No Bookings Yet"
        message="Pick a club and a free slot. Your bookings will be here, also offline."
        action={{ label: 'Find Courts', onPress: openFindCourts }}
      />
    );
  }

  if (bookings.length === 0) return <ScrollArea>{renderStatus()}</ScrollArea>;

  return (
    <VirtualList
      ListHeaderComponent={
        <Column gap={GUTTER}>
          {error && (
            <Banner
              icon="cloud-offline-outline"
              message="Offline – showing saved bookings"
              action={{ label: 'Retry', onPress: refetch }}
            />
          )}
          <SectionHeading title="Upcoming" />
          {upcomingBookings.map((booking) => (
            <BookingCard key={booking.id} booking={booking} now={now} />
          ))}
          {upcomingBookings.length === 0 && (
            <TipCard
              icon="location-outline"
              title="Nothing booked"
              message="Find a court for your next match."
              onPress={openFindCourts}
            />
          )}
          {pastBookings.length > 0 && <SectionHeading title="Past and cancelled" />}
        </Column>
      }
      data={pastBookings}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BookingCard booking={item} now={now} />}
    />
  );
}
