import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { GearItem } from '../../../domain/gear/types';
import { formatShortDate } from '../../../format/dates';
import { formatGearAge } from '../../../format/gearLabels';
import { GUTTER } from '../../../theme/tokens';
import { CategoryIcon } from './CategoryIcon';

type GearCardProps = { item: GearItem; today: LocalDate; onPress: () => void };

export function GearCard({ item, today, onPress }: GearCardProps): ReactNode {
  const { category, name, purchasedDate, notes } = item;

  return (
    <Card onPress={onPress} style={styles.card}>
      <CategoryIcon category={category} />
      <Column fill gap={2}>
        <AppText variant="bodyStrong">{name}</AppText>
        {purchasedDate !== null && (
          <AppText variant="caption" color="secondaryText">
            {formatGearAge(purchasedDate, today)} · {formatShortDate(purchasedDate, today)}
          </AppText>
        )}
        {notes !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {notes}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: GUTTER },
});
