import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type {
  BlockRequest,
  ClubCancellationRequest,
  ClubDay,
  ClubProfile,
  Court,
  CourtInput,
  ManagedClub,
  Slot,
  SlotTemplate,
} from '@tanteo/contract';

import type { LocalDate } from '../domain/calendar/localDate';
import { useAccount } from '../stores/account';
import { useApi } from './useApi';

/** The console often stays open at the desk while players book. */
const CLUB_DAY_REFETCH_INTERVAL_MS = 60_000;

export type ClubSchedule = ClubDay & { slots: Slot[] };

function useManagedClubQueryKey(): unknown[] {
  const account = useAccount();
  return ['managedClub', account?.id, account?.club?.id];
}

export function useManagedClub(): UseQueryResult<ManagedClub> {
  const api = useApi();
  return useQuery({ queryKey: useManagedClubQueryKey(), queryFn: () => api.getManagedClub() });
}

/** One day's bookings and slots. `date` defaults to the club's current date. */
export function useClubSchedule(clubId: string, date?: LocalDate): UseQueryResult<ClubSchedule> {
  const api = useApi();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [...useManagedClubQueryKey(), 'schedule', date],
    async queryFn() {
      const [day, grid] = await Promise.all([api.getClubDay(date), api.getSlotGrid(clubId, date)]);
      return { ...day, slots: grid.slots.filter(({ localDate }) => localDate === day.date) };
    },
    enabled: isFocused,
    refetchInterval: CLUB_DAY_REFETCH_INTERVAL_MS,
  });
}

type ManagedClubActions = {
  updateProfile: (profile: ClubProfile) => Promise<ManagedClub>;
  updateCourts: (applyChange: (courts: Court[]) => CourtInput[]) => Promise<unknown>;
  updateTemplates: (applyChange: (templates: SlotTemplate[]) => SlotTemplate[]) => Promise<unknown>;
  cancelBooking: (bookingId: string, body: ClubCancellationRequest) => Promise<unknown>;
  createBlock: (body: BlockRequest) => Promise<unknown>;
  deleteBlock: (blockId: string) => Promise<unknown>;
};

/**
 * The server replaces the lists of courts and templates whole. So a change is applied to a fresh
 * copy, never to the cached one, which may lack what another phone has added.
 */
export function useManagedClubActions(): ManagedClubActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useManagedClubQueryKey();

  /** A write can change any server read, and a refusal means that the cache was out of date. */
  function refreshAfter<Result>(request: Promise<Result>): Promise<Result> {
    return request.finally(() => void queryClient.invalidateQueries());
  }

  function cacheClub(club: ManagedClub): ManagedClub {
    queryClient.setQueryData(queryKey, club);
    return club;
  }

  return {
    updateProfile: (profile) => refreshAfter(api.updateClub(profile)).then(cacheClub),
    async updateCourts(applyChange) {
      const club = await api.getManagedClub();
      const request = api.replaceCourts({ courts: applyChange(club.courts) });
      return cacheClub({ ...club, ...(await refreshAfter(request)) });
    },
    async updateTemplates(applyChange) {
      const club = await api.getManagedClub();
      const request = api.replaceSlotTemplates({ slotTemplates: applyChange(club.slotTemplates) });
      return cacheClub({ ...club, ...(await refreshAfter(request)) });
    },
    cancelBooking: (bookingId, body) => refreshAfter(api.cancelClubBooking(bookingId, body)),
    createBlock: (body) => refreshAfter(api.createBlock(body)),
    deleteBlock: (blockId) => refreshAfter(api.deleteBlock(blockId)),
  };
}
