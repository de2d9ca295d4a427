import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import type { MatchShots } from '../../../domain/statistics/matchShots';
import { formatPercent } from '../../../format/numbers';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatOutcomes } from '../../../format/statsLabels';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

/** One shot type's accuracy in a match, with the player's average marked on its bar. */
export function MatchShotRow({ stats }: { stats: MatchShots['shotTypes'][number] }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { ratio, totalCount } = stats.accuracy;
  const averageRatio = stats.averageAccuracy.ratio;
  const label = SHOT_TYPE_LABELS[stats.type];
  const counts = totalCount > 0 ? formatOutcomes(stats) : `${stats.inPlayCount} in play`;
  const average = averageRatio === null ? null : `Average ${formatPercent(averageRatio)}`;

  return (
    <Column
      gap={ratio === null ? 0 : spacing.xs}
      accessible
      aria-label={compact([label, ratio !== null && formatPercent(ratio), counts, average]).join(
        ', ',
      )}
    >
      <Row justify="space-between">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="bodyStrong">{formatPercent(ratio)}</AppText>
      </Row>
      {ratio !== null && (
        <View>
          <ProgressBar ratio={ratio} />
          {averageRatio !== null && (
            <View style={[styles.averageMark, { left: `${averageRatio * 100}%` }]} />
          )}
        </View>
      )}
      <Row justify="space-between" align="flex-start">
        <AppText variant="caption" color="secondaryText">
          {counts}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {average}
        </AppText>
      </Row>
    </Column>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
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
