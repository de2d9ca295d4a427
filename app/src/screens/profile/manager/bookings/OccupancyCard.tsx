import { getOpeningRange, type ClubBooking, type Court, type SlotTimes } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Circle } from '../../../../components/Circle';
import { Column, Row } from '../../../../components/Layout';
import { Ring } from '../../../../components/Ring';
import { computeOccupancy } from '../../../../domain/manager/occupancy';
import { formatPercent, formatQuantity } from '../../../../format/numbers';
import type { DaySchedule } from '../../../../hooks/useManagedClub';
import type { ColorName } from '../../../../theme/colors';
import { GUTTER, spacing } from '../../../../theme/tokens';
import { Timeline, type TimelineSegment } from '../Timeline';

const KIND_COLORS: Record<ClubBooking['kind'], ColorName> = { player: 'accent', block: 'opponent' };

function createSegment(times: SlotTimes, color: ColorName): TimelineSegment {
  return { ...getOpeningRange({ open: times.localStartTime, close: times.localEndTime }), color };
}

function listCourtSegments({ slots, bookings }: DaySchedule, court: Court): TimelineSegment[] {
  return [
    ...slots
      .filter(({ courtId }) => courtId === court.id)
      .map((slot) => createSegment(slot, 'raisedSurface')),
    ...bookings
      .filter(({ courtId, status }) => courtId === court.id && status === 'confirmed')
      .map((booking) => createSegment(booking, KIND_COLORS[booking.kind])),
  ];
}

type OccupancyCardProps = { courts: Court[]; schedule: DaySchedule };

export function OccupancyCard({ courts, schedule }: OccupancyCardProps): ReactNode {
  const occupancy = computeOccupancy(schedule.slots, schedule.bookings);
  const percentText = formatPercent(occupancy.ratio);
  const slotText = `${occupancy.occupiedSlotCount} of ${formatQuantity(occupancy.slotCount, 'slot')}`;

  return (
    <Card>
      <Row gap={spacing.md}>
        <Ring
          size={80}
          ratio={occupancy.ratio}
          text={percentText}
          accessibilityLabel={`Occupancy: ${percentText}`}
        />
        <Column fill gap={spacing.xs}>
          <AppText role="heading" variant="overline" color="secondaryText">
            Occupancy
          </AppText>
          <AppText variant="heading">{slotText}</AppText>
          <Row wrap gap={GUTTER} style={{ rowGap: 0 }}>
            <LegendItem color={KIND_COLORS.player} text={`${occupancy.bookedCount} booked`} />
            <LegendItem color={KIND_COLORS.block} text={`${occupancy.blockedCount} blocked`} />
          </Row>
        </Column>
      </Row>
      <Timeline
        rows={courts.map((court) => ({
          label: court.name,
          segments: listCourtSegments(schedule, court),
        }))}
        labelWidth={60}
        accessibilityLabel={`Slots by court: ${slotText} taken, ${occupancy.freeSlotCount} still free`}
      />
    </Card>
  );
}

function LegendItem({ color, text }: { color: ColorName; text: string }): ReactNode {
  return (
    <Row gap={spacing.xs}>
      <Circle size={8} color={color} />
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
    </Row>
  );
}
