import { toLocalDate } from '../../../domain/calendar/localDate';
import type { Match } from '../../../domain/matches/types';
import { formatRelativeDay } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

/** Names a planned or live match by its opponents and its start. */
export function useMatchLabel(match: Match): { title: string; subtitle: string } {
  const today = useToday();
  const { formatTime } = useTimeFormat();
  const { them } = useTeamNames(match);
  const startAt = new Date(match.startAt);
  const startText = `${formatRelativeDay(toLocalDate(startAt), today)} at ${formatTime(startAt)}`;

  return { title: `vs ${them}`, subtitle: match.status === 'live' ? 'Live now' : startText };
}
