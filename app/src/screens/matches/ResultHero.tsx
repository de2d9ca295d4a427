import { compact } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow, type Figure } from '../../components/FigureRow';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import type { CompletedMatch } from '../../domain/matches/types';
import { countGames, listPlayedSets } from '../../domain/scoring/matchSets';
import { countSetsWon } from '../../domain/scoring/score';
import { formatCounts, formatSetScore } from '../../domain/scoring/scoreText';
import { countLost } from '../../domain/statistics/winCount';
import { formatDuration } from '../../format/dates';
import { RESULT_LABELS } from '../../format/matchLabels';
import { formatCount } from '../../format/numbers';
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
  const durationMs = match.summary?.durationMs;
  const details = compact([
    names.partner && `with ${names.partner}`,
    durationMs && formatDuration(durationMs),
  ]);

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
          iconColor="accent"
        />
        <Row wrap justify="center" style={styles.sets}>
          {displayedSets.map((set, setIndex) => (
            <AppText
              key={setIndex}
              variant="largeTitle"
              maxFontSizeMultiplier={1.2}
              style={styles.set}
            >
              {formatSetScore(set)}
            </AppText>
          ))}
        </Row>
        <AppText variant="bodyStrong" align="center">
          against {names.them}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="secondaryText" align="center">
            {details.join(' · ')}
          </AppText>
        )}
      </Column>
      <Divider />
      <FigureRow figures={listFigures(match)} />
    </Card>
  );
}

/** Returns the most detailed figures that the match has: shots, else points, else sets. */
function listFigures(match: CompletedMatch): Figure[] {
  const sets = { label: 'Sets', value: formatCounts(countSetsWon(match.sets)) };
  const games = { label: 'Games', value: formatCounts(countGames(match)) };
  if (!match.summary) return [sets, games];

  const { points: pointCount, accuracy } = match.summary;
  const points = {
    label: 'Points',
    value: formatCounts({ us: pointCount.wonCount, them: countLost(pointCount) }),
  };
  if (accuracy.totalCount === 0) return [games, points];
  return [
    points,
    { label: 'Winners', value: formatCount(accuracy.wonCount) },
    { label: 'Errors', value: formatCount(countLost(accuracy)) },
  ];
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderWidth: 1, gap: spacing.md },
  sets: { columnGap: spacing.md, rowGap: 0 },
  set: { fontSize: 44 },
});
