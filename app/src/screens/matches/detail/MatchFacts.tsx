import type { Booking } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Match } from '../../../domain/matches/types';
import { formatBookedCourt, formatSlotTimes } from '../../../format/bookingLabels';
import { formatDay } from '../../../format/dates';
import { DEUCE_RULE_LABELS, FINAL_SET_FORMAT_LABELS } from '../../../format/matchLabels';
import { useToday } from '../../../hooks/useClock';
import { useMateName } from '../../../hooks/useTeamNames';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useTabNavigation } from '../../../navigation/types';
import { useBooking } from '../../../stores/bookings';

/** The linked booking, the format and the other players. */
export function MatchFacts({ match }: { match: Match }): ReactNode {
  const booking = useBooking(match.bookingId);

  return (
    <>
      <SectionHeading title="Details" />
      <RowGroup>
        {booking && <BookingRow booking={booking} />}
        <ListRow title="At 40–40" value={DEUCE_RULE_LABELS[match.format.deuceRule]} />
        <ListRow title="Third set" value={FINAL_SET_FORMAT_LABELS[match.format.finalSetFormat]} />
      </RowGroup>
      <RowGroup>
        {match.partnerId !== null && <MateRow mateId={match.partnerId} roleLabel="Partner" />}
        {match.opponentIds.map((mateId) => (
          <MateRow key={mateId} mateId={mateId} roleLabel="Opponent" />
        ))}
      </RowGroup>
    </>
  );
}

function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();
  const { formatClockTime } = useTimeFormat();

  return (
    <ListRow
      icon="location-outline"
      title={formatBookedCourt(booking)}
      subtitle={`${formatDay(booking.localDate, today)} · ${formatSlotTimes(booking, formatClockTime)}`}
      onPress={() => navigation.navigate('MyBookings')}
    />
  );
}

function MateRow({ mateId, roleLabel }: { mateId: string; roleLabel: string }): ReactNode {
  const navigation = useTabNavigation();
  const name = useMateName(mateId);

  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={roleLabel}
      onPress={() => navigation.navigate('MateDetail', { mateId })}
    />
  );
}
