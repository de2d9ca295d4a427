import { isCancellableByPlayer, type Booking } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { ERROR_MESSAGES, getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { useShowToast } from '../../../components/Toast';
import { formatBookedCourt } from '../../../format/bookingLabels';
import { formatLongDay } from '../../../format/dates';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';

/** Stays enabled past the cancellation limit, so that a tap can explain the limit. */
export function CancelBookingButton({ booking }: { booking: Booking }): ReactNode {
  const { clock, dialogs } = useServices();
  const showToast = useShowToast();
  const [isTooLate, setIsTooLate] = useState(false);
  const { cancelBooking } = useBookingActions();
  const { submitRequest, error } = useSubmission('Booking Not Cancelled');
  const failureMessage = isTooLate
    ? ERROR_MESSAGES.cancellation_too_late
    : error && getErrorMessage(error);

  async function handleCancel(): Promise<void> {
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
    if (!isConfirmed) return;

    await submitRequest(async () => {
      await cancelBooking(booking);
      showToast({ message: 'Booking cancelled.' });
    });
  }

  return (
    <Column style={{ marginTop: spacing.xs }}>
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <Button variant="danger" label="Cancel Booking" onPress={handleCancel} />
    </Column>
  );
}
