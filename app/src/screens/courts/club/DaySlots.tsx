import { BOOKING_WINDOW_DAYS, type Court, type Slot } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { CourtSlotsCard } from '../../../components/booking/CourtSlotsCard';
import { EmptyState } from '../../../components/EmptyState';
import { isInPhoneTimeZone, listOfferedSlots } from '../../../domain/booking/slotGrid';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { ClubSchedule } from '../../../hooks/useClubSchedule';
import { useTabNavigation } from '../../../navigation/types';
import { useBookings } from '../../../stores/bookings';

export function DaySlots({ club, grid, date }: ClubSchedule & { date: LocalDate }): ReactNode {
  const navigation = useTabNavigation();
  const bookings = useBookings();
  const slots = listOfferedSlots(grid.slots, date);

  function openConfirmation(court: Court, { status, ...slot }: Slot): void {
    navigation.navigate('BookingConfirm', {
      ...slot,
      clubId: club.id,
      clubName: club.name,
      clubCity: club.city,
      courtName: court.name,
      indoor: court.indoor,
    });
  }

  if (club.courts.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title="Not Open for Booking"
        message="This club has not listed its courts yet."
        action={{ label: 'Choose Another Club', onPress: navigation.goBack }}
      />
    );
  }
  if (slots.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No Slots on This Day"
        message={`Choose another day. Slots open for booking ${BOOKING_WINDOW_DAYS} days before they start.`}
      />
    );
  }
  return (
    <>
      {!slots.every(isInPhoneTimeZone) && (
        <Banner icon="globe-outline" message={`Times are local to ${club.city}.`} />
      )}
      {club.courts.map((court) => (
        <CourtSlotsCard
          key={court.id}
          court={court}
          slots={slots}
          ownBookings={bookings}
          onSelectSlot={(slot) => openConfirmation(court, slot)}
        />
      ))}
    </>
  );
}
