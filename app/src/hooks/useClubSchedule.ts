import { keepPreviousData, type QueryKey } from '@tanstack/react-query';
import type { ClubDetail, SlotGrid } from '@tanteo/contract';

import type { LocalDate } from '../domain/calendar/localDate';
import { useApi } from './useApi';
import { useRecoveringQuery, type RecoveringQuery } from './useRecoveringQuery';

export type ClubSchedule = { club: ClubDetail; grid: SlotGrid };

export function getClubScheduleKey(clubId: string): QueryKey {
  return ['clubSchedule', clubId];
}

/** A club with its slots for the 7 days that start at `from`, or at the club's current date. */
export function useClubSchedule(
  clubId: string,
  from: LocalDate | undefined,
): RecoveringQuery<ClubSchedule> {
  const api = useApi();

  return useRecoveringQuery({
    queryKey: [...getClubScheduleKey(clubId), from],
    queryFn: async () => {
      const [club, grid] = await Promise.all([api.getClub(clubId), api.getSlotGrid(clubId, from)]);
      return { club, grid };
    },
    placeholderData: keepPreviousData,
  });
}
