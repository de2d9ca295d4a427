import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Legend, type LegendEntry } from '../../../components/charts/Legend';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { StatCard, StatRows } from '../../../components/stats/StatCard';
import { Touchable } from '../../../components/Touchable';
import type { ShotType } from '../../../domain/scoring/types';
import type { ShotTypeStats } from '../../../domain/statistics/shotTypeStats';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatCount, formatPercent } from '../../../format/numbers';
import { formatOutcomes } from '../../../format/statsLabels';
import { useTheme } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

const DIGIT_WIDTH = 7;
const MISSING_ACCURACY_NOTE = `Accuracy needs ${MIN_SAMPLE_SIZE} winners or errors with a shot.`;
const LEGEND: LegendEntry[] = [
  { label: 'Errors', color: 'danger', swatch: 'bar' },
  { label: 'Winners', color: 'accent', swatch: 'bar' },
];

type OutcomesCardProps = { shotTypes: ShotTypeStats[]; onOpenShot: (type: ShotType) => void };

export function OutcomesCard({ shotTypes, onOpenShot }: OutcomesCardProps): ReactNode {
  const rows = orderBy(shotTypes, [({ accuracy }) => accuracy.ratio ?? -1, 'shotCount'], ['desc']);
  const maxCount = Math.max(1, ...rows.flatMap((row) => [row.winnerCount, row.errorCount]));
  const hasMissingAccuracy = rows.some(({ accuracy }) => accuracy.ratio === null);

  return (
    <StatCard
      title="Errors and Winners"
      explanation="Each shot’s errors to the left and winners to the right, followed by the accuracy they add up to."
      footnote={hasMissingAccuracy ? MISSING_ACCURACY_NOTE : undefined}
    >
      <StatRows>
        {rows.map((row) => {
          const label = SHOT_TYPE_LABELS[row.type];
          const percent = formatPercent(row.accuracy.ratio);
          return (
            <Touchable
              key={row.type}
              aria-label={`${label}: ${percent}, ${formatOutcomes(row)}`}
              onPress={() => onOpenShot(row.type)}
            >
              <Row gap={2} style={styles.row}>
                <AppText
                  maxFontSizeMultiplier={1.3}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {label}
                </AppText>
                <OutcomeBar outcome="error" count={row.errorCount} maxCount={maxCount} />
                <OutcomeBar outcome="winner" count={row.winnerCount} maxCount={maxCount} />
                <AppText
                  variant="bodyStrong"
                  align="right"
                  maxFontSizeMultiplier={1.3}
                  style={styles.percent}
                >
                  {percent}
                </AppText>
                <Icon name="chevron-forward" size={16} color="secondaryText" />
              </Row>
            </Touchable>
          );
        })}
      </StatRows>
      <Legend entries={LEGEND} />
    </StatCard>
  );
}

type OutcomeBarProps = { outcome: 'error' | 'winner'; count: number; maxCount: number };

/** Grows outwards from the middle of the row. All counts get one width, so bars share a scale. */
function OutcomeBar({ outcome, count, maxCount }: OutcomeBarProps): ReactNode {
  const { colors } = useTheme();
  const isError = outcome === 'error';
  const backgroundColor = isError ? colors.danger : colors.accent;

  return (
    <View style={[styles.half, { flexDirection: isError ? 'row-reverse' : 'row' }]}>
      <View style={[styles.bar, { flexGrow: count, backgroundColor }]} />
      <AppText
        variant="footnote"
        color="secondaryText"
        align={isError ? 'right' : 'left'}
        allowFontScaling={false}
        style={[styles.count, { minWidth: formatCount(maxCount).length * DIGIT_WIDTH }]}
      >
        {formatCount(count)}
      </AppText>
      <View style={{ flexGrow: maxCount - count }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, marginRight: -spacing.xs },
  label: { width: 72 },
  percent: { minWidth: 40 },
  half: { flex: 1, alignItems: 'center' },
  bar: { height: 10, borderRadius: radius.full },
  count: { flexShrink: 0, marginHorizontal: 3 },
});
