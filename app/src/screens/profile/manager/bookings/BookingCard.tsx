import type { ClubBooking } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { Column, Row } from '../../../../components/Layout';
import { isCancellableByClub } from '../../../../domain/manager/dayBookings';
import { formatSlotTimes } from '../../../../format/bookingLabels';
import { formatBookingHolder, formatCancellation } from '../../../../format/managerLabels';
import { useCurrentMinute } from '../../../../hooks/useClock';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';
import { GUTTER } from '../../../../theme/tokens';

const ICONS = {
  player: { name: 'person', color: 'accent' },
  block: { name: 'lock-closed', color: 'opponent' },
  cancelled: { name: 'close', color: 'danger' },
} as const;

const RELEASE_LABELS: Record<ClubBooking['kind'], string> = { player: 'Cancel', block: 'Unblock' };

type BookingCardProps = { booking: ClubBooking; onRelease: () => void };

export function BookingCard({ booking, onRelease }: BookingCardProps): ReactNode {
  const now = useCurrentMinute();
  const { formatClockTime } = useTimeFormat();
  const title = `${formatSlotTimes(booking, formatClockTime)} · ${booking.courtName}`;
  const releaseLabel = RELEASE_LABELS[booking.kind];
  const isCancelled = booking.status === 'cancelled';

  return (
    <Card style={styles.card}>
      <Row gap={GUTTER}>
        <IconCircle {...ICONS[isCancelled ? 'cancelled' : booking.kind]} />
        <Column fill gap={0}>
          <AppText variant="bodyStrong" color={isCancelled ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" selectable>
            {formatBookingHolder(booking)}
          </AppText>
          {isCancelled && (
            <AppText variant="caption" color="danger">
              {formatCancellation(booking)}
            </AppText>
          )}
        </Column>
        {isCancellableByClub(booking, now) && (
          <Button
            variant="link"
            label={releaseLabel}
            accessibilityLabel={`${releaseLabel} ${title}`}
            onPress={onRelease}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER },
});
