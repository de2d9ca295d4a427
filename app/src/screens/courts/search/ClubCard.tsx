import type { NearbyClub } from '@tanteo/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { formatCourtCounts } from '../../../format/bookingLabels';
import { useTabNavigation } from '../../../navigation/types';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { GUTTER, MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { ClubSummary } from '../club/ClubSummary';
import { FacilityList } from './FacilityList';

type ClubCardProps = {
  club: NearbyClub;
  isHighlighted: boolean;
  isCompared: boolean;
  isComparisonFull: boolean;
  canBook: boolean;
  onToggleCompared: (clubId: string) => void;
};

export const ClubCard = memo(function ClubCard({
  club,
  isHighlighted,
  isCompared,
  isComparisonFull,
  canBook,
  onToggleCompared,
}: ClubCardProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const navigation = useTabNavigation();
  const openClub = (): void => navigation.navigate('ClubDetail', { clubId: club.id });

  return (
    <Card style={[styles.card, isHighlighted && styles.highlightedCard]}>
      <Touchable onPress={openClub} style={styles.details}>
        <ClubSummary
          title={club.name}
          subtitle={`${club.city} · ${formatCourtCounts(club)}`}
          distanceKm={club.distanceKm}
        />
        <FacilityList facilities={club.facilities} />
      </Touchable>
      <Row justify="space-between">
        <Touchable
          role="checkbox"
          aria-label={`Compare ${club.name}`}
          aria-checked={isCompared}
          disabled={isComparisonFull && !isCompared}
          onPress={() => onToggleCompared(club.id)}
          style={styles.checkbox}
        >
          <Icon
            name={isCompared ? 'checkbox' : 'square-outline'}
            size={22}
            color={isCompared ? 'accent' : 'fieldBorder'}
          />
          <AppText color={isCompared ? 'text' : 'secondaryText'}>Compare</AppText>
        </Touchable>
        <Button
          variant="secondary"
          label="Book"
          accessibilityLabel={`Book ${club.name}`}
          isDisabled={!canBook}
          onPress={openClub}
          style={styles.bookButton}
        />
      </Row>
    </Card>
  );
});

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingBottom: GUTTER },
    highlightedCard: { borderColor: colors.accent },
    details: { gap: spacing.sm },
    checkbox: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: spacing.sm,
      minHeight: MIN_TARGET_SIZE,
    },
    bookButton: { minWidth: 96 },
  });
