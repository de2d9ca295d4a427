import type { Booking } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Column } from '../../../components/Layout';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useTabNavigation } from '../../../navigation/types';
import { GUTTER, spacing } from '../../../theme/tokens';
import { BookingCard } from './BookingCard';
import { BookingLinks } from './BookingLinks';
import { SlotSummary } from './SlotSummary';

export function BookingResult({ booking }: { booking: Booking }): ReactNode {
  const navigation = useTabNavigation();
  const now = useCurrentMinute();

  function openMyBookings(): void {
    navigation.popToTop();
    navigation.navigate('MyBookings');
  }

  // In a footer, Done would receive the second tap of a double tap on Confirm.
  const header = (
    <ScreenHeader title="Your Booking">
      <Button variant="link" label="Done" onPress={openMyBookings} style={styles.doneButton} />
    </ScreenHeader>
  );

  // The screen can stay open in its tab until after a cancellation.
  if (booking.status === 'cancelled') {
    return (
      <Screen header={header}>
        <BookingCard booking={booking} now={now} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Column align="center" gap={spacing.xs} style={styles.status}>
        <IconCircle name="checkmark" size={72} />
        <AppText role="heading" aria-live="polite" variant="title" style={styles.title}>
          Court Booked
        </AppText>
        <AppText color="secondaryText" align="center">
          Confirmed, with payment at club.
        </AppText>
      </Column>
      <Card>
        <SlotSummary slot={booking} isHighlighted />
      </Card>
      <RowGroup>
        <BookingLinks bookingId={booking.id} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: { marginRight: spacing.sm },
  status: { paddingVertical: GUTTER },
  title: { marginTop: spacing.sm },
});
