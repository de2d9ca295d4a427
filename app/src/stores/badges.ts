import { findQualifiedBadges } from '../domain/progress/badges';
import type { Stores } from './loadStores';

/** The match that is open in Live Score is left out, since its winning point can still be undone. */
function awardBadges(stores: Stores, { isAnnounced }: { isAnnounced: boolean }): void {
  const openMatchId = stores.liveMatch.getState().matchId;
  const qualifiedBadges = findQualifiedBadges({
    matches: stores.match
      .getAll()
      .filter((match) => match.status === 'completed')
      .filter((match) => match.id !== openMatchId),
    sessions: stores.session.getAll(),
    journalEntries: stores.journalEntry.getAll(),
  });

  for (const badge of qualifiedBadges) {
    if (!stores.badge.getById(badge.id)) stores.badge.save({ ...badge, isAnnounced });
  }
}

/**
 * Awards badges as records change, until the returned function is called. Badges that the loaded
 * records already qualify for, as after an import, are stored without an announcement.
 */
export function startAwardingBadges(stores: Stores): () => void {
  awardBadges(stores, { isAnnounced: true });

  const awardNewBadges = (): void => awardBadges(stores, { isAnnounced: false });
  const unsubscribers = [
    stores.session.subscribe(awardNewBadges),
    stores.journalEntry.subscribe(awardNewBadges),
    stores.liveMatch.subscribe((state, previousState) => {
      if (state.matchId !== previousState.matchId) awardNewBadges();
    }),
    stores.match.subscribe((state, previousState) => {
      const { matchId } = stores.liveMatch.getState();
      const isOpenMatchChange =
        matchId !== null &&
        state.recordsById.get(matchId) !== previousState.recordsById.get(matchId);
      if (!isOpenMatchChange) awardNewBadges();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function markBadgesAnnounced(stores: Stores): void {
  for (const badge of stores.badge.getAll()) {
    if (!badge.isAnnounced) stores.badge.save({ ...badge, isAnnounced: true });
  }
}
