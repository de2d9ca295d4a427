import type { LiveMatch, PlannedMatch } from '../domain/matches/types';
import { useTabNavigation } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import type { ConfirmOptions } from '../services/types';
import { useStores } from '../stores/StoresContext';

const OTHER_MATCH_CONFIRMATION: ConfirmOptions = {
  title: 'Another Match Is Live',
  message: 'Finish or discard that match before you start scoring this one.',
  confirmLabel: 'Resume Live Match',
};

const RETRY_CONFIRMATION: ConfirmOptions = {
  title: 'The Score Could Not Be Opened',
  message: "This phone's storage did not respond. Nothing was deleted.",
  confirmLabel: 'Try Again',
};

/** Returns a function that starts or resumes a match and opens Live Score. */
export function useStartScoring(): (match: PlannedMatch | LiveMatch) => Promise<void> {
  const navigation = useTabNavigation();
  const { dialogs } = useServices();
  const { liveMatch } = useStores();

  /** Resolves to whether Live Score should open. */
  async function openMatch(match: PlannedMatch | LiveMatch): Promise<boolean> {
    if (liveMatch.isInProgress()) {
      return liveMatch.getState().matchId === match.id || dialogs.confirm(OTHER_MATCH_CONFIRMATION);
    }
    if (match.status === 'planned') {
      liveMatch.start(match);
      return true;
    }
    try {
      await liveMatch.resume(match);
      return true;
    } catch {
      return (await dialogs.confirm(RETRY_CONFIRMATION)) && openMatch(match);
    }
  }

  return async (match) => {
    if (await openMatch(match)) navigation.navigate('LiveScore');
  };
}
