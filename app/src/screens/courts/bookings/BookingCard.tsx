import type { Booking } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { isActiveBooking } from '../../../domain/booking/bookingLists';
import { formatClubCancellation } from '../../../format/bookingLabels';
import { BookingLinks } from './BookingLinks';
import { CancelBookingButton } from './CancelBookingButton';
import { SlotSummary } from './SlotSummary';

export function BookingCard({ booking, now }: { booking: Booking; now: Date }): ReactNode {
  const { cancelledBy, cancellationReason } = booking;
  const isActive = isActiveBooking(booking, now);

  return (
    <Card>
      <SlotSummary slot={booking} isHighlighted={isActive} />
      {cancelledBy === 'player' && (
        <Banner icon="close-circle-outline" message="Cancelled by you" />
      )}
      {cancelledBy === 'club' && (
        <Banner tone="danger" message={formatClubCancellation(cancellationReason)} />
      )}
      {isActive && (
        <View>
          <Divider />
          <BookingLinks bookingId={booking.id} />
          <CancelBookingButton booking={booking} />
        </View>
      )}
    </Card>
  );
}
