import { useNavigation } from '@react-navigation/native';

import type { MatchResult } from '../../../domain/matches/types';
import type { RootScreenProps } from '../../../navigation/types';
import { useStores } from '../../../stores/StoresContext';

type LiveScoreExits = {
  goBack: () => void;
  openSummary: () => void;
  finishMatch: (result: MatchResult) => void;
  discardMatch: () => void;
  cancelStart: () => void;
  enterResult: () => void;
};

export function useLiveScoreExits(matchId: string): LiveScoreExits {
  const navigation = useNavigation<RootScreenProps<'LiveScore'>['navigation']>();
  const { liveMatch } = useStores();
  const goBack = (): void => navigation.goBack();
  const openSummary = (): void => navigation.replace('MatchSummary', { matchId });

  return {
    goBack,
    openSummary,
    finishMatch(result) {
      liveMatch.finish(result);
      openSummary();
    },
    discardMatch() {
      liveMatch.discard();
      goBack();
    },
    cancelStart() {
      liveMatch.cancelStart();
      goBack();
    },
    enterResult() {
      liveMatch.cancelStart();
      navigation.popTo('Tabs', {
        screen: 'MatchesTab',
        params: { screen: 'EnterResult', params: { matchId }, initial: false },
      });
    },
  };
}
