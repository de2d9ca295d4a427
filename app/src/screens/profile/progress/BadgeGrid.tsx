import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { Medal } from '../../../components/progress/Medal';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import type { BadgeStatus } from '../../../domain/progress/badges';
import { BADGE_LABELS, formatBadgeProgress } from '../../../format/badgeLabels';
import { formatShortDate } from '../../../format/dates';
import { useToday } from '../../../hooks/useClock';
import { spacing } from '../../../theme/tokens';
import { BadgeSheet } from './BadgeSheet';

export function BadgeGrid({ badges }: { badges: BadgeStatus[] }): ReactNode {
  const [selectedBadge, setSelectedBadge] = useState<BadgeStatus | null>(null);
  const [earnedBadges, lockedBadges] = partition(badges, (badge) => badge.earnedDate !== null);

  return (
    <>
      <SectionHeading title={`Badges · ${earnedBadges.length} of ${badges.length}`} />
      <Row wrap gap={0} align="flex-start" justify="space-evenly" style={styles.grid}>
        {[...earnedBadges, ...lockedBadges].map((badge) => (
          <BadgeTile key={badge.code} badge={badge} onPress={() => setSelectedBadge(badge)} />
        ))}
      </Row>
      {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedBadge(null)} />}
    </>
  );
}

function BadgeTile({ badge, onPress }: { badge: BadgeStatus; onPress: () => void }): ReactNode {
  const today = useToday();
  const { code, earnedDate } = badge;
  const { name } = BADGE_LABELS[code];
  const isEarned = earnedDate !== null;
  const caption = isEarned ? formatShortDate(earnedDate, today) : formatBadgeProgress(badge);

  return (
    <Touchable
      aria-label={`${name}, ${isEarned ? 'earned' : 'locked,'} ${caption}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Medal code={code} size={68} isEarned={isEarned} />
      <AppText
        variant="captionStrong"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="footnote" color="secondaryText" align="center">
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.sm },
  // Four tiles a row, or three where the names would touch.
  tile: { width: '25%', minWidth: 88, alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.xs },
});
