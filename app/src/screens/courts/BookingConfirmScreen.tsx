import { useState, type ReactNode } from 'react';

import { findSlotBooking } from '../../domain/booking/bookingLists';
import type { TabScreenProps } from '../../navigation/types';
import { useBookings } from '../../stores/bookings';
import { BookingReview } from './bookings/BookingReview';
import { BookingSuccess } from './bookings/BookingSuccess';

export function BookingConfirmScreen({ route }: TabScreenProps<'BookingConfirm'>): ReactNode {
  const slot = route.params;
  // Read from the cache, not from the response, so that a booking whose response was lost shows too.
  const booking = findSlotBooking(useBookings(), slot);
  // The slot was offered as free, so a booking that is already cached may have been cancelled.
  const [staleBookingId, setStaleBookingId] = useState(booking?.id);

  if (booking && booking.id !== staleBookingId) return <BookingSuccess booking={booking} />;
  return <BookingReview slot={slot} onBooked={() => setStaleBookingId(undefined)} />;
}
