import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Divider } from '../../../components/Divider';
import { FigureRow } from '../../../components/FigureRow';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { TipCard } from '../../../components/TipCard';
import type { CompletedMatch } from '../../../domain/matches/types';
import { computeMatchShots, type MatchShots } from '../../../domain/statistics/matchShots';
import { formatCount, formatPercent, formatQuantity } from '../../../format/numbers';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

export function MatchShotsCard({ match }: { match: CompletedMatch }): ReactNode {
  const history = usePlayerHistory();
  const shots = useMemo(() => computeMatchShots(history, match), [history, match]);

  if (!shots) {
    return (
      <TipCard
        icon="pricetag-outline"
        title="No shots tagged"
        message="Tag your winners and errors while you score to see which shots decide your matches."
      />
    );
  }

  const { totals, average, shotTypes } = shots;
  return (
    <Card>
      <CardHeader
        title="Your Shots"
        explanation="Accuracy is your winners out of your winners and errors, once there are 5, and the mark on each bar is your average in your other matches."
      />
      <FigureRow
        figures={[
          { label: 'Winners', value: formatCount(totals.winnerCount) },
          { label: 'Errors', value: formatCount(totals.errorCount) },
          { label: 'Accuracy', value: formatPercent(totals.accuracy.ratio) },
        ]}
      />
      {average && (
        <AppText variant="caption" color="secondaryText" align="center">
          Your average: {formatQuantity(Math.round(average.winnersPerMatch), 'winner')},{' '}
          {formatQuantity(Math.round(average.errorsPerMatch), 'error')}
          {average.accuracy.ratio !== null && `, ${formatPercent(average.accuracy.ratio)}`}
        </AppText>
      )}
      <Divider />
      {shotTypes.map((stats) => (
        <ShotTypeRow key={stats.type} stats={stats} />
      ))}
    </Card>
  );
}

function ShotTypeRow({ stats }: { stats: MatchShots['shotTypes'][number] }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const averageRatio = stats.averageAccuracy.ratio;

  return (
    <Column gap={spacing.xs} accessible>
      <Row justify="space-between">
        <AppText variant="bodyStrong">{SHOT_TYPE_LABELS[stats.type]}</AppText>
        <AppText variant="bodyStrong">{formatPercent(stats.accuracy.ratio)}</AppText>
      </Row>
      <View>
        <ProgressBar ratio={stats.accuracy.ratio} />
        {averageRatio !== null && (
          <View style={[styles.averageMark, { left: `${averageRatio * 100}%` }]} />
        )}
      </View>
      <Row justify="space-between" align="flex-start">
        <AppText variant="caption" color="secondaryText" style={styles.counts}>
          {formatQuantity(stats.winnerCount, 'winner')}, {formatQuantity(stats.errorCount, 'error')}
          {stats.accuracy.ratio === null && ` · needs ${stats.accuracy.missingCount} more`}
        </AppText>
        {averageRatio !== null && (
          <AppText variant="caption" color="secondaryText">
            Average {formatPercent(averageRatio)}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    counts: { flex: 1 },
    averageMark: {
      position: 'absolute',
      top: -3,
      bottom: -3,
      width: 2,
      marginLeft: -1,
      borderRadius: radius.full,
      backgroundColor: colors.text,
    },
  });
