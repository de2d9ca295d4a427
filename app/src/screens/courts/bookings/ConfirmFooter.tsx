import type { ReactNode } from 'react';

import { hasErrorCode } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { CourtSlot } from '../../../domain/booking/types';
import { useBookingMutation } from '../../../hooks/useBookingMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTabNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAccount } from '../../../stores/account';

export type ConfirmFooterProps = { slot: CourtSlot; onBooked: () => void };

/** The next step towards booking `slot`, below the reason why the last attempt failed. */
export function ConfirmFooter({ slot, onBooked }: ConfirmFooterProps): ReactNode {
  const navigation = useTabNavigation();
  const { haptics } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { submitRequest, error, clearError } = useBookingMutation(slot.clubId, (api) =>
    api.createBooking({ courtId: slot.courtId, start: slot.start }),
  );
  const errorAction = hasErrorCode(error, 'booking_limit_reached')
    ? { label: 'My Bookings', onPress: () => openScreen('MyBookings') }
    : undefined;

  /** Both screens remove the cause of an error, so it must not be shown on return. */
  function openScreen(screenName: 'MyBookings' | 'SignIn'): void {
    clearError();
    navigation.navigate(screenName);
  }

  async function confirmBooking(): Promise<void> {
    if (!(await submitRequest())) return;
    haptics.playSuccess();
    onBooked();
  }

  function renderButton(): ReactNode {
    if (hasErrorCode(error, 'slot_taken', 'slot_in_past', 'slot_not_offered', 'not_found')) {
      return <Button label="Choose Another Slot" onPress={navigation.goBack} />;
    }
    return account ? (
      <Button label="Confirm Booking" isDisabled={!isOnline} onPress={confirmBooking} />
    ) : (
      <Button label="Sign In to Book" isDisabled={!isOnline} onPress={() => openScreen('SignIn')} />
    );
  }

  return (
    <>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You are offline. Reconnect to book." />
      )}
      {isOnline && error && (
        <Banner tone="danger" message={getErrorMessage(error)} action={errorAction} />
      )}
      {renderButton()}
    </>
  );
}
