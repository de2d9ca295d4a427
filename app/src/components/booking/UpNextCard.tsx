import { useMemo, type ReactNode } from 'react';

import { findNextEvent, type NextEvent } from '../../domain/booking/nextEvent';
import { toLocalDate } from '../../domain/calendar/localDate';
import type { PlannedMatch } from '../../domain/matches/types';
import { formatBookedCourt, formatSlotTimes, formatTimeUntil } from '../../format/bookingLabels';
import { useCurrentMinute } from '../../hooks/useClock';
import { useMatchHistory } from '../../hooks/useMatchHistory';
import { useTeamNames } from '../../hooks/useTeamNames';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTabNavigation } from '../../navigation/types';
import { useBookings } from '../../stores/bookings';
import { useRecord } from '../../stores/StoresContext';
import { GUTTER } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { DateTile } from './DateTile';

/** The next booking or planned match. Renders nothing when there is neither. */
export function UpNextCard(): ReactNode {
  const bookings = useBookings();
  const matches = useMatchHistory();
  const now = useCurrentMinute();
  const event = useMemo(() => findNextEvent(bookings, matches, now), [bookings, matches, now]);

  return event ? <EventCard event={event} now={now} /> : null;
}

function EventCard({ event, now }: { event: NextEvent; now: Date }): ReactNode {
  const { start, booking, match } = event;
  const navigation = useTabNavigation();
  const { formatTime, formatClockTime } = useTimeFormat();
  const partner = useRecord('mate', match?.partnerId);

  function openEvent(): void {
    if (match) navigation.navigate('MatchDetail', { matchId: match.id });
    else navigation.navigate('MyBookings');
  }

  return (
    <Card onPress={openEvent}>
      <Row gap={GUTTER}>
        <DateTile date={booking?.localDate ?? toLocalDate(new Date(start))} />
        <Column fill gap={2}>
          <AppText variant="overline" color="accent">
            Up next · {formatTimeUntil(start, now)}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {booking ? formatBookedCourt(booking) : <OpponentNames match={match} />}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {booking ? formatSlotTimes(booking, formatClockTime) : formatTime(new Date(start))}
            {partner && ` · with ${partner.name}`}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
    </Card>
  );
}

function OpponentNames({ match }: { match: PlannedMatch }): ReactNode {
  return `Against ${useTeamNames(match).them}`;
}
