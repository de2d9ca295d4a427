import { useState, type ReactNode } from 'react';

import { findSlotBooking } from '../../domain/booking/bookingLists';
import type { TabScreenProps } from '../../navigation/types';
import { useBooking, useBookings } from '../../stores/bookings';
import { BookingResult } from './bookings/BookingResult';
import { BookingReview } from './bookings/BookingReview';

export function BookingConfirmScreen({ route }: TabScreenProps<'BookingConfirm'>): ReactNode {
  const slot = route.params;
  const [bookingId, setBookingId] = useState<string>();
  const booking = useBooking(bookingId);

  // A booking whose response was lost appears in the cache. One that was there from the start may
  // have been cancelled, since its slot was offered as free.
  const cachedId = findSlotBooking(useBookings(), slot)?.id;
  const [initialCachedId] = useState(cachedId);
  if (!booking && cachedId && cachedId !== initialCachedId) setBookingId(cachedId);

  return booking ? (
    <BookingResult booking={booking} />
  ) : (
    <BookingReview slot={slot} onBooked={setBookingId} />
  );
}
