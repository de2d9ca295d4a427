import type { ReactNode } from 'react';

import { Pill } from '../../../components/Pill';
import type { Match } from '../../../domain/matches/types';
import type { ReminderLink } from '../../../domain/reminders/types';
import { formatBookedCourt } from '../../../format/bookingLabels';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useBooking } from '../../../stores/bookings';
import { useRecord } from '../../../stores/StoresContext';

/** Names the match or the booking of a reminder, if the phone has it. */
export function LinkPill({ link }: { link: ReminderLink }): ReactNode {
  const match = useRecord('match', link.matchId);
  const booking = useBooking(link.bookingId);

  if (match) return <MatchPill match={match} />;
  return booking && <Pill icon="location-outline" label={formatBookedCourt(booking)} />;
}

function MatchPill({ match }: { match: Match }): ReactNode {
  const { them } = useTeamNames(match);
  return <Pill icon="people-outline" label={`vs ${them}`} />;
}
