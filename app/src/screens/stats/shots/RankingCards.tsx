import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { InfoButton } from '../../../components/InfoButton';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import type { ShotType } from '../../../domain/scoring/types';
import { MIN_WEAKNESS_SHOT_COUNT, type ShotRanking } from '../../../domain/statistics/shotRanking';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatPercent } from '../../../format/numbers';
import { formatRateLabel, formatWinCount } from '../../../format/statsLabels';
import { GUTTER, MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';

const LISTS = {
  strengths: {
    title: 'Strengths',
    itemName: 'Strength',
    icon: 'trending-up',
    color: 'accent',
    explanation: `Your two most accurate shots, among those with at least ${MIN_SAMPLE_SIZE} winners or errors.`,
    emptyText: `None yet. Tag ${MIN_SAMPLE_SIZE} winners or errors with each shot.`,
  },
  weaknesses: {
    title: 'Weaknesses',
    itemName: 'Weakness',
    icon: 'trending-down',
    color: 'danger',
    explanation: `Your two least accurate shots, among those that you tagged at least ${MIN_WEAKNESS_SHOT_COUNT} times.`,
    emptyText: `None yet. Tag each shot at least ${MIN_WEAKNESS_SHOT_COUNT} times.`,
  },
} as const;

type RankingCardsProps = { ranking: ShotRanking; onOpenShot: (type: ShotType) => void };

export function RankingCards(props: RankingCardsProps): ReactNode {
  return (
    <Row wrap align="stretch" style={{ rowGap: GUTTER }}>
      <RankingCard listName="strengths" {...props} />
      <RankingCard listName="weaknesses" {...props} />
    </Row>
  );
}

function RankingCard({
  listName,
  ranking,
  onOpenShot,
}: RankingCardsProps & { listName: keyof ShotRanking }): ReactNode {
  const { title, itemName, icon, color, explanation, emptyText } = LISTS[listName];

  return (
    <Card style={styles.card}>
      <Row gap={spacing.xs}>
        <Icon name={icon} size={15} color={color} />
        <AppText
          role="heading"
          variant="overline"
          color={color}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </AppText>
        <InfoButton title={title} explanation={explanation} style={styles.infoButton} />
      </Row>
      {ranking[listName].map(({ type, accuracy }) => (
        <Touchable
          key={type}
          aria-label={formatRateLabel(`${itemName}, ${SHOT_TYPE_LABELS[type]}`, accuracy, 'shot')}
          onPress={() => onOpenShot(type)}
        >
          <Row style={styles.row}>
            <Column fill gap={0}>
              <AppText maxFontSizeMultiplier={1.3}>{SHOT_TYPE_LABELS[type]}</AppText>
              <AppText variant="footnote" color="secondaryText">
                {formatWinCount(accuracy)}
              </AppText>
            </Column>
            <AppText variant="headline" maxFontSizeMultiplier={1.3}>
              {formatPercent(accuracy.ratio)}
            </AppText>
          </Row>
        </Touchable>
      ))}
      {ranking[listName].length === 0 && (
        <AppText variant="caption" color="secondaryText">
          {emptyText}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 160, gap: 0, padding: GUTTER, paddingTop: 0 },
  title: { flex: 1 },
  infoButton: { marginHorizontal: -GUTTER },
  row: { minHeight: MIN_TARGET_SIZE },
});
