import { useFocusEffect } from '@react-navigation/native';
import type { ClubDay, ManagedClub, Slot } from '@tanteo/contract';
import { useCallback } from 'react';

import type { LocalDate } from '../domain/calendar/localDate';
import { useAccount } from '../stores/account';
import { useApi } from './useApi';
import { useRecoveringQuery, type RecoveringQuery } from './useRecoveringQuery';

/** The console often stays open at the desk while players book. */
const SCHEDULE_REFETCH_INTERVAL_MS = 60_000;

export type ClubSchedule = ClubDay & { slots: Slot[] };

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
export function useClubSchedule(clubId: string, date?: LocalDate): RecoveringQuery<ClubSchedule> {
  const api = useApi();
  const scheduleQuery = useRecoveringQuery({
    queryKey: [...useManagedClubQueryKey(), 'schedule', date],
    async queryFn() {
      const [day, grid] = await Promise.all([api.getClubDay(date), api.getSlotGrid(clubId, date)]);
      return { ...day, slots: grid.slots.filter(({ localDate }) => localDate === day.date) };
    },
  });
  const { refetch } = scheduleQuery;

  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(() => refetch(), SCHEDULE_REFETCH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [refetch]),
  );
  return scheduleQuery;
}
