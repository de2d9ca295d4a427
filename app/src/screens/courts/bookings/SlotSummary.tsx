import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { DateTile } from '../../../components/booking/DateTile';
import { Column, Row } from '../../../components/Layout';
import { isInPhoneTimeZone } from '../../../domain/booking/slotGrid';
import type { CourtSlot } from '../../../domain/booking/types';
import { formatBookedCourt, formatCourtType, formatSlotTimes } from '../../../format/bookingLabels';
import { formatDay } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { GUTTER } from '../../../theme/tokens';

type SlotSummaryProps = { slot: CourtSlot; isHighlighted?: boolean };

export function SlotSummary({ slot, isHighlighted = false }: SlotSummaryProps): ReactNode {
  const today = useToday();
  const { formatClockTime } = useTimeFormat();

  return (
    <Row gap={GUTTER} accessible>
      <DateTile date={slot.localDate} fill={isHighlighted ? 'accent' : 'raisedSurface'} />
      <Column fill gap={0}>
        <AppText variant="headline">{formatSlotTimes(slot, formatClockTime)}</AppText>
        <AppText>{formatBookedCourt(slot)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDay(slot.localDate, today)} · {formatCourtType(slot.indoor)}
          {!isInPhoneTimeZone(slot) && ` · ${slot.clubCity} time`}
        </AppText>
      </Column>
    </Row>
  );
}
