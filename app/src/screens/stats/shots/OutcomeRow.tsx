import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { useIsNarrowScreen } from '../../../components/stats/useIsNarrowScreen';
import { Touchable } from '../../../components/Touchable';
import type { ShotTypeStats } from '../../../domain/statistics/shotTypeStats';
import { formatCount, formatPercent } from '../../../format/numbers';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatOutcomes } from '../../../format/statsLabels';
import { useTheme } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

const DIGIT_WIDTH = 7;

/** `maxCount` is the count that fills half of the row. */
type OutcomeRowProps = { stats: ShotTypeStats; maxCount: number; onPress: () => void };

export function OutcomeRow({ stats, maxCount, onPress }: OutcomeRowProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const label = SHOT_TYPE_LABELS[stats.type];
  const percent = formatPercent(stats.accuracy.ratio);
  const bars = (
    <>
      <OutcomeBar outcome="error" count={stats.errorCount} maxCount={maxCount} />
      <OutcomeBar outcome="winner" count={stats.winnerCount} maxCount={maxCount} />
    </>
  );

  return (
    <Touchable
      aria-label={`${label}: ${percent}, ${formatOutcomes(stats)}`}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={2}>
        <AppText style={isNarrow ? styles.wideLabel : styles.label}>{label}</AppText>
        {!isNarrow && bars}
        <AppText variant="bodyStrong" align="right" style={styles.percent}>
          {percent}
        </AppText>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </Row>
      {isNarrow && <Row gap={2}>{bars}</Row>}
    </Touchable>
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
  row: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.xs },
  label: { minWidth: 80 },
  wideLabel: { flex: 1 },
  percent: { minWidth: 44 },
  half: { flex: 1, alignItems: 'center' },
  bar: { height: 10, borderRadius: radius.full },
  count: { flexShrink: 0, marginHorizontal: 3 },
});
