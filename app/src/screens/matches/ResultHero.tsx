import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import type { CompletedMatch } from '../../domain/matches/types';
import { listPlayedSets } from '../../domain/scoring/matchSets';
import { SETS_TO_WIN } from '../../domain/scoring/score';
import { formatSetScore } from '../../domain/scoring/scoreText';
import { RESULT_LABELS } from '../../format/matchLabels';
import { listResultFigures } from '../../format/resultFigures';
import { useTeamNames } from '../../hooks/useTeamNames';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/** The final score, as the one large figure of Match Summary. */
export function ResultHero({ match }: { match: CompletedMatch }): ReactNode {
  const { colors } = useTheme();
  const names = useTeamNames(match);
  const isWin = match.result === 'win';
  const playedSets = listPlayedSets(match);
  const displayedSets = playedSets.length > 0 ? playedSets : [{ us: 0, them: 0 }];

  return (
    <Card style={[styles.card, isWin && { borderColor: colors.accent }]}>
      {isWin && (
        <LinearGradient
          colors={[colors.accentTint, colors.surface]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Column align="center" gap={spacing.xs} accessible>
        <Pill
          label={RESULT_LABELS[match.result]}
          icon={isWin ? 'trophy' : undefined}
          tone={isWin ? 'accent' : undefined}
        />
        <Row wrap gap={0} justify="center">
          {displayedSets.map((set, setIndex) => (
            <AppText
              key={setIndex}
              variant="largeTitle"
              maxFontSizeMultiplier={1.2}
              style={[styles.set, displayedSets.length > SETS_TO_WIN && styles.smallSet]}
            >
              {formatSetScore(set)}
            </AppText>
          ))}
        </Row>
        <AppText variant="bodyStrong" align="center">
          against {names.them}
        </AppText>
        {names.partner !== null && (
          <AppText variant="caption" color="secondaryText" align="center">
            with {names.partner}
          </AppText>
        )}
      </Column>
      <Divider />
      <FigureRow figures={listResultFigures(match)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, gap: spacing.md },
  set: { fontSize: 40, marginHorizontal: spacing.sm },
  smallSet: { fontSize: 30 },
});
