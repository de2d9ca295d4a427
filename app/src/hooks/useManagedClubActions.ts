import { useQueryClient } from '@tanstack/react-query';
import type {
  BlockRequest,
  ClubCancellationRequest,
  ClubProfile,
  Court,
  CourtInput,
  ManagedClub,
  SlotTemplate,
} from '@tanteo/contract';

import { useApi } from './useApi';
import { useManagedClubQueryKey } from './useManagedClub';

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
