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

type ClubBookingCardProps = { booking: ClubBooking; onRelease: () => void };

export function ClubBookingCard({ booking, onRelease }: ClubBookingCardProps): ReactNode {
  const now = useCurrentMinute();
  const { formatClockTime } = useTimeFormat();
  const timesText = formatSlotTimes(booking, formatClockTime);
  const releaseLabel = RELEASE_LABELS[booking.kind];
  const isCancelled = booking.status === 'cancelled';

  return (
    <Card style={styles.card}>
      <Row gap={GUTTER}>
        <IconCircle {...ICONS[isCancelled ? 'cancelled' : booking.kind]} />
        <Column fill gap={0}>
          <Row wrap style={styles.title}>
            <AppText variant="bodyStrong" style={isCancelled && styles.cancelledTimes}>
              {timesText}
            </AppText>
            <AppText>{booking.courtName}</AppText>
          </Row>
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
            accessibilityLabel={`${releaseLabel} ${booking.courtName}, ${timesText}`}
            onPress={onRelease}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER },
  title: { rowGap: 0 },
  cancelledTimes: { textDecorationLine: 'line-through' },
});
