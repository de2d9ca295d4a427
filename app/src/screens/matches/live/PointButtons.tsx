import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import type { Match } from '../../../domain/matches/types';
import { countSetsWon, type Score } from '../../../domain/scoring/score';
import { getPointLabel } from '../../../domain/scoring/scoreText';
import { TEAMS, type Team } from '../../../domain/scoring/types';
import { TEAM_LABELS } from '../../../format/matchLabels';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { TEAM_COLORS } from '../../../theme/teamColors';
import { useTheme } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

const MIN_HEIGHT = 128;
const MIN_HEIGHT_WITH_NAMES = 200;
const MAX_FONT_SCALE = 1.2;
const UNMEASURED_SIZE = { width: 288, height: MIN_HEIGHT_WITH_NAMES };
/** The largest font size, relative to both buttons together, at which `AD` still fits. */
const FIGURE_SIZE_RATIOS = { width: 0.28, height: 0.42 };

type PointButtonsProps = { match: Match; score: Score };

/** The two tap areas. Once the match is decided they are disabled and show the sets won. */
export function PointButtons({ match, score }: PointButtonsProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { liveMatch } = useStores();
  const names = useTeamNames(match);
  const [{ width, height }, setSize] = useState(UNMEASURED_SIZE);
  const figureSize = Math.min(width * FIGURE_SIZE_RATIOS.width, height * FIGURE_SIZE_RATIOS.height);

  function scorePoint(team: Team): void {
    liveMatch.scorePoint(team);
    if (liveMatch.isInProgress()) haptics.playImpact();
    else haptics.playSuccess();
  }

  return (
    <Row
      align="stretch"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.row}
    >
      {TEAMS.map((team) => {
        const color = TEAM_COLORS[team];
        const figure = getFigure(score, team);
        const status = getStatus(score, team);
        return (
          <Touchable
            key={team}
            aria-label={`Point for ${TEAM_LABELS[team]}`}
            aria-valuetext={status ? `${figure}, ${status.label}` : figure}
            disabled={score.matchWinner !== null}
            onPress={() => scorePoint(team)}
            style={[
              styles.button,
              { borderColor: colors[color], backgroundColor: colors[`${color}Tint`] },
            ]}
          >
            <Column gap={2}>
              <AppText
                variant="heading"
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {TEAM_LABELS[team]}
              </AppText>
              {height >= MIN_HEIGHT_WITH_NAMES && (
                <AppText variant="caption" color="secondaryText" align="center" numberOfLines={1}>
                  {names[team]}
                </AppText>
              )}
            </Column>
            <AppText
              variant="largeTitle"
              align="center"
              allowFontScaling={false}
              style={{ fontSize: figureSize, includeFontPadding: false }}
            >
              {figure}
            </AppText>
            <Row gap={spacing.xs} justify="center" style={styles.status}>
              {status && <Icon name={status.icon} size={18} color={color} />}
              <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {status?.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

function getFigure(score: Score, team: Team): string {
  return score.matchWinner ? String(countSetsWon(score.sets)[team]) : getPointLabel(score, team);
}

function getStatus(score: Score, team: Team): { label: string; icon: IconName } | null {
  if (score.matchWinner) {
    return score.matchWinner === team ? { label: 'Won', icon: 'trophy' } : null;
  }
  return score.servingTeam === team ? { label: 'Serving', icon: 'tennisball' } : null;
}

const styles = StyleSheet.create({
  // With `minHeight`, the figure would keep the row from shrinking again.
  row: { height: MIN_HEIGHT, flexGrow: 1 },
  button: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    // The final score stays at full contrast while the button is disabled.
    opacity: 1,
  },
  status: { minHeight: 24 },
});
