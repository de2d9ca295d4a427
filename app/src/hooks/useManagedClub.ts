import type { ClubDay, ManagedClub, Slot } from '@tanteo/contract';

import type { LocalDate } from '../domain/calendar/localDate';
import { useAccount } from '../stores/account';
import { useApi } from './useApi';
import { useRecoveringQuery, type RecoveringQuery } from './useRecoveringQuery';

export type DaySchedule = ClubDay & { slots: Slot[] };

export function useManagedClubQueryKey(): unknown[] {
  const account = useAccount();
  return ['managedClub', account?.id, account?.club?.id];
}

export function useManagedClub(): RecoveringQuery<ManagedClub> {
  const api = useApi();

  return useRecoveringQuery({
    queryKey: useManagedClubQueryKey(),
    queryFn: () => api.getManagedClub(),
    // Without its club, a console in a background tab would unmount and lose unsaved edits.
    gcTime: Infinity,
  });
}

/** One day's bookings and slots. `date` defaults to the club's current date. */
export function useDaySchedule(clubId: string, date?: LocalDate): RecoveringQuery<DaySchedule> {
  const api = useApi();

  return useRecoveringQuery({
    queryKey: [...useManagedClubQueryKey(), 'schedule', date],
    async queryFn() {
      const [day, grid] = await Promise.all([api.getClubDay(date), api.getSlotGrid(clubId, date)]);
      return { ...day, slots: grid.slots.filter(({ localDate }) => localDate === day.date) };
    },
  });
}
