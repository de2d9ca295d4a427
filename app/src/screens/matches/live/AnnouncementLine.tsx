import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { setFirstServingTeam } from '../../../domain/scoring/matchLog';
import { TEAMS } from '../../../domain/scoring/types';
import { getAnnouncement, type Announcement } from '../../../format/liveScoreText';
import { TEAM_LABELS } from '../../../format/matchLabels';
import type { OpenMatch } from '../../../hooks/useLiveMatch';
import { useStores } from '../../../stores/StoresContext';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { GUTTER, radius } from '../../../theme/tokens';

/** One line of constant height: the announcement, else the unanswered serve question. */
export function AnnouncementLine({ log, score }: OpenMatch): ReactNode {
  const styles = useThemedStyles(createStyles);
  const announcement = getAnnouncement(score);

  function renderContent(): ReactNode {
    if (announcement) return <AnnouncementPill {...announcement} />;
    if (score.servingTeam === null) return <FirstServeQuestion hasPoints={log.points.length > 0} />;
    return <AppText color="secondaryText">Game {score.games.us + score.games.them + 1}</AppText>;
  }

  return (
    <Row justify="center" style={styles.line}>
      {renderContent()}
    </Row>
  );
}

function AnnouncementPill({ title, detail }: Announcement): ReactNode {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.pill}>
      <AppText numberOfLines={1} adjustsFontSizeToFit>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && ` · ${detail}`}
      </AppText>
    </View>
  );
}

function FirstServeQuestion({ hasPoints }: { hasPoints: boolean }): ReactNode {
  const { liveMatch } = useStores();

  return (
    <>
      <AppText color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        {hasPoints ? 'Who served first?' : 'Who serves first?'}
      </AppText>
      <Row>
        {TEAMS.map((team) => (
          <Chip
            key={team}
            label={TEAM_LABELS[team]}
            accessibilityLabel={`First serve: ${TEAM_LABELS[team]}`}
            onPress={() => liveMatch.editLog((log) => setFirstServingTeam(log, team))}
          />
        ))}
      </Row>
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    line: { minHeight: 50 },
    pill: {
      flexShrink: 1,
      paddingHorizontal: GUTTER,
      paddingVertical: 5,
      borderRadius: radius.full,
      backgroundColor: colors.raisedSurface,
    },
  });
