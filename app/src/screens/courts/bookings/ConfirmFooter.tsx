import type { ReactNode } from 'react';

import { hasErrorCode } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { CourtSlot } from '../../../domain/booking/types';
import { useBookingActions } from '../../../hooks/useBookingActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSubmission } from '../../../hooks/useSubmission';
import { useTabNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAccount } from '../../../stores/account';

export type ConfirmFooterProps = { slot: CourtSlot; onBooked: (bookingId: string) => void };

/** The next step towards booking `slot`, below the reason why the last attempt failed. */
export function ConfirmFooter({ slot, onBooked }: ConfirmFooterProps): ReactNode {
  const navigation = useTabNavigation();
  const { haptics } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { createBooking } = useBookingActions();
  const { submitRequest, error, clearError } = useSubmission('Booking Not Confirmed');
  const isUnconfirmed = hasErrorCode(error, 'booking_unconfirmed');
  const errorAction = hasErrorCode(error, 'booking_limit_reached')
    ? { label: 'My Bookings', onPress: () => openScreen('MyBookings') }
    : undefined;

  /** Both screens remove the cause of an error, so it must not be shown on return. */
  function openScreen(screenName: 'MyBookings' | 'SignIn'): void {
    clearError();
    navigation.navigate(screenName);
  }

  function confirmBooking(): Promise<void> {
    return submitRequest(
      () => createBooking(slot),
      ({ id }) => {
        haptics.playSuccess();
        onBooked(id);
      },
    );
  }

  function renderBanner(): ReactNode {
    if (isUnconfirmed)
      return <Banner icon="help-circle-outline" message={getErrorMessage(error)} />;
    if (!isOnline) {
      return <Banner icon="cloud-offline-outline" message="You are offline. Reconnect to book." />;
    }
    return error && <Banner tone="danger" message={getErrorMessage(error)} action={errorAction} />;
  }

  function renderButton(): ReactNode {
    if (hasErrorCode(error, 'slot_taken', 'slot_in_past', 'slot_not_offered', 'not_found')) {
      return <Button label="Choose Another Slot" onPress={navigation.goBack} />;
    }
    return account ? (
      <Button
        label={isUnconfirmed ? 'Try Again' : 'Confirm Booking'}
        isDisabled={!isOnline}
        onPress={confirmBooking}
      />
    ) : (
      <Button label="Sign In to Book" isDisabled={!isOnline} onPress={() => openScreen('SignIn')} />
    );
  }

  return (
    <>
      {renderBanner()}
      {renderButton()}
    </>
  );
}
