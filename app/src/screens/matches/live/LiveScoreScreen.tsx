import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scoreboard } from '../../../components/match/Scoreboard';
import { Screen } from '../../../components/Screen';
import { getMatchSets } from '../../../domain/scoring/matchSets';
import { describeScore } from '../../../format/liveScoreText';
import { useLiveMatch, type OpenMatch } from '../../../hooks/useLiveMatch';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useServices } from '../../../services/ServicesContext';
import { useSettings } from '../../../stores/settings';
import { useStores } from '../../../stores/StoresContext';
import { spacing } from '../../../theme/tokens';
import { UnavailableMatchScreen } from '../UnavailableMatchScreen';
import { AnnouncementLine } from './AnnouncementLine';
import { LiveScoreFooter } from './LiveScoreFooter';
import { LiveScoreHeader } from './LiveScoreHeader';
import { PointButtons } from './PointButtons';
import { ShotTagsCard } from './ShotTagsCard';

/** The limits within which every shot type is shown without scrolling. */
const FULL_LAYOUT = { minHeight: 680, maxFontScale: 1.3 };

export function LiveScoreScreen(): ReactNode {
  const { keepAwake } = useServices();
  const { liveMatch } = useStores();
  const openMatch = useLiveMatch();

  // Unmounting covers every way of leaving, Android Back included.
  useEffect(() => () => liveMatch.close(), [liveMatch]);

  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);

  if (!openMatch) {
    return <UnavailableMatchScreen title="No Live Match" message="This match has ended." />;
  }
  return <LiveScore {...openMatch} />;
}

/** Everything around the point buttons keeps its height, so that they never move under a thumb. */
function LiveScore(openMatch: OpenMatch): ReactNode {
  const { match, log, score } = openMatch;
  const { isShotRowVisible } = useSettings();
  const names = useTeamNames(match);
  const isCompact = useIsCompact();
  const scoreDescription = describeScore(score);
  const currentSet = getMatchSets(score).unfinishedSet ?? score.games;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(scoreDescription);
  }, [scoreDescription]);

  return (
    <Screen
      isScrollable={false}
      header={<LiveScoreHeader {...openMatch} />}
      footer={<LiveScoreFooter {...openMatch} />}
    >
      {/* It scrolls only when a storage banner leaves too little room for the point buttons. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Scoreboard
          names={names}
          sets={score.sets}
          unfinishedSet={score.matchWinner ? null : currentSet}
          isCompact={isCompact}
        />
        <AnnouncementLine {...openMatch} />
        <PointButtons match={match} score={score} />
        {isShotRowVisible && <ShotTagsCard log={log} isCompact={isCompact} />}
      </ScrollView>
    </Screen>
  );
}

function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < FULL_LAYOUT.minHeight || fontScale > FULL_LAYOUT.maxFontScale;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
});
