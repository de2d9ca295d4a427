import type { Booking } from '@tanteo/contract';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';

import { listLinkableBookings } from '../../domain/booking/bookingLists';
import { formatBookedCourt, formatSlotTimes } from '../../format/bookingLabels';
import { formatLongDay } from '../../format/dates';
import { useCurrentMinute } from '../../hooks/useClock';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useBooking, useBookings } from '../../stores/bookings';
import { SelectField } from '../form/SelectField';

type BookingFieldProps = { bookingId: string | null; onChange: (booking: Booking | null) => void };

/** Links a match to a booking. Renders nothing when there is no booking to choose. */
export function BookingField({ bookingId, onChange }: BookingFieldProps): ReactNode {
  const { formatClockTime } = useTimeFormat();
  const linkedBooking = useBooking(bookingId);
  const linkableBookings = listLinkableBookings(useBookings(), useCurrentMinute());
  const bookings = union(linkableBookings, linkedBooking ? [linkedBooking] : []);
  if (bookings.length === 0) return null;

  const formatSchedule = (booking: Booking): string =>
    `${formatLongDay(booking.localDate)} · ${formatSlotTimes(booking, formatClockTime)}`;

  return (
    <SelectField
      label="Booking"
      hint={linkedBooking && formatSchedule(linkedBooking)}
      options={[
        { value: null, label: 'No booking' },
        ...bookings.map((booking) => ({
          value: booking.id,
          label: formatBookedCourt(booking),
          description: formatSchedule(booking),
        })),
      ]}
      value={bookingId}
      onChange={(chosenId) => onChange(bookings.find(({ id }) => id === chosenId) ?? null)}
    />
  );
}
