import { isCancellableByPlayer, type Booking } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { ERROR_MESSAGES, getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { useShowToast } from '../../../components/Toast';
import { formatBookedCourt } from '../../../format/bookingLabels';
import { formatLongDay } from '../../../format/dates';
import { useBookingMutation } from '../../../hooks/useBookingMutation';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';

/** Stays enabled past the cancellation limit, so that a tap can explain the limit. */
export function CancelBookingButton({ booking }: { booking: Booking }): ReactNode {
  const { clock, dialogs } = useServices();
  const showToast = useShowToast();
  const [isTooLate, setIsTooLate] = useState(false);
  const { submitRequest, error } = useBookingMutation(booking.clubId, (api) =>
    api.cancelBooking(booking.id),
  );
  const failureMessage = isTooLate
    ? ERROR_MESSAGES.cancellation_too_late
    : error && getErrorMessage(error);

  async function cancelBooking(): Promise<void> {
    const isCancellable = isCancellableByPlayer(booking.start, clock.getNow());
    setIsTooLate(!isCancellable);
    if (!isCancellable) return;

    const isConfirmed = await dialogs.confirm({
      title: 'Cancel This Booking?',
      message: `You give up ${formatBookedCourt(booking)} on ${formatLongDay(booking.localDate)}. Its reminders are removed, and its match is kept.`,
      confirmLabel: 'Cancel Booking',
      cancelLabel: 'Keep Booking',
      isDestructive: true,
    });
    if (isConfirmed && (await submitRequest())) showToast({ message: 'Booking cancelled.' });
  }

  return (
    <Column style={{ marginTop: spacing.xs }}>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <Button variant="danger" label="Cancel Booking" onPress={cancelBooking} />
    </Column>
  );
}
