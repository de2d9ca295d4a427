import type { ReactNode } from 'react';

import { findSlotBooking } from '../../domain/booking/bookingLists';
import type { TabScreenProps } from '../../navigation/types';
import { useBookings } from '../../stores/bookings';
import { BookingReview } from './bookings/BookingReview';
import { BookingSuccess } from './bookings/BookingSuccess';

export function BookingConfirmScreen({ route }: TabScreenProps<'BookingConfirm'>): ReactNode {
  const slot = route.params;
  // Read from the cache, not from the response, so that a booking whose response was lost shows too.
  const booking = findSlotBooking(useBookings(), slot);

  return booking ? <BookingSuccess booking={booking} /> : <BookingReview slot={slot} />;
}
