import { CANCELLATION_LIMIT_HOURS, isCancellableByPlayer } from '@tanteo/contract';
import { endOfMinute } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { CourtDiagram } from '../../../components/booking/CourtDiagram';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useAccount } from '../../../stores/account';
import { ConfirmFooter, type ConfirmFooterProps } from './ConfirmFooter';
import { SlotSummary } from './SlotSummary';

export function BookingReview({ slot, onBooked }: ConfirmFooterProps): ReactNode {
  const account = useAccount();
  // The end of the minute, so that the warning never appears after the limit has passed.
  const isCancellable = isCancellableByPlayer(slot.start, endOfMinute(useCurrentMinute()));

  return (
    <Screen
      header={<ScreenHeader title="Your Booking" />}
      footer={<ConfirmFooter slot={slot} onBooked={onBooked} />}
    >
      <CourtDiagram isIndoor={slot.indoor} style={styles.diagram} />
      <Card>
        <SlotSummary slot={slot} isHighlighted />
      </Card>
      {!isCancellable && (
        <Banner
          tone="danger"
          message={`This slot starts within ${CANCELLATION_LIMIT_HOURS} h, so the booking cannot be cancelled.`}
        />
      )}
      <RowGroup>
        <ListRow icon="wallet-outline" title="Court fee" value="payment at club" />
        {isCancellable && (
          <ListRow
            icon="time-outline"
            title="Cancellation"
            subtitle={`Up to ${CANCELLATION_LIMIT_HOURS} h before the start`}
          />
        )}
        <ListRow
          icon="mail-outline"
          title="The club sees your email"
          subtitle={account?.email ?? 'The one you sign in with'}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It grows only into the height that the terms leave free.
  diagram: { flexGrow: 1, minHeight: 56, maxHeight: 180 },
});
