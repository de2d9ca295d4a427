import type { MatchDetails } from '../domain/matches/types';
import type { Team } from '../domain/scoring/types';
import { useProfile } from '../stores/profile';
import { useRecord } from '../stores/StoresContext';

/** Shown for a mate whose record is unreadable. */
const UNKNOWN_MATE_NAME = 'Unknown player';

export type TeamNames = Record<Team, string> & { partner: string | null };

export function useMateName(mateId: string | null): string {
  return useRecord('mate', mateId)?.name ?? UNKNOWN_MATE_NAME;
}

/** Returns names such as `Marta & Leo` and `Ana & Pablo`. */
export function useTeamNames({ partnerId, opponentIds }: MatchDetails): TeamNames {
  const { displayName } = useProfile();
  const partnerName = useMateName(partnerId);
  const them = `${useMateName(opponentIds[0])} & ${useMateName(opponentIds[1])}`;

  return partnerId === null
    ? { us: displayName, them, partner: null }
    : { us: `${displayName} & ${partnerName}`, them, partner: partnerName };
}
