import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import type { Mate } from '../../../domain/players/types';
import { formatLevel, formatQuantity } from '../../../format/numbers';
import { GUTTER, spacing } from '../../../theme/tokens';

type MateCardProps = {
  mate: Mate;
  matchCount: number;
  onEdit: () => void;
  onOpenStatistics: () => void;
};

export function MateCard({ mate, matchCount, onEdit, onOpenStatistics }: MateCardProps): ReactNode {
  const levelText = mate.level === null ? 'Not rated' : `Level ${formatLevel(mate.level)}`;
  const matchText =
    matchCount === 0 ? 'No matches yet' : formatQuantity(matchCount, 'match', 'matches');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Edit ${mate.name}, ${levelText}, ${matchText}`}
        onPress={onEdit}
        style={styles.details}
      >
        <Row gap={GUTTER}>
          <Avatar name={mate.name} />
          <Column fill gap={0}>
            <AppText variant="bodyStrong">{mate.name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {levelText} · {matchText}
            </AppText>
            {mate.note !== '' && (
              <AppText variant="caption" numberOfLines={2} style={styles.note}>
                {mate.note}
              </AppText>
            )}
          </Column>
        </Row>
      </Touchable>
      {matchCount > 0 && (
        <IconButton
          icon="stats-chart"
          label={`Stats for ${mate.name}`}
          size={20}
          color="accent"
          onPress={onOpenStatistics}
          style={styles.statisticsButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  details: { flex: 1, padding: GUTTER },
  note: { marginTop: spacing.xs },
  statisticsButton: { marginRight: spacing.sm },
});
