import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { LevelBar } from '../../components/progress/LevelBar';
import { Touchable } from '../../components/Touchable';
import type { HomeFigures } from '../../domain/progress/homeFigures';
import type { EarnedBadge } from '../../domain/progress/types';
import { BADGE_LABELS } from '../../format/badgeLabels';
import { formatShortDate } from '../../format/dates';
import { formatStreakState } from '../../format/progressLabels';
import { useToday } from '../../hooks/useClock';
import { useTabNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { WeekStrip } from './WeekStrip';

export function WeekCard({ figures }: { figures: HomeFigures }): ReactNode {
  const navigation = useTabNavigation();

  return (
    <Card>
      <CardHeader title="This Week">
        <Button
          variant="link"
          label="Log Session"
          onPress={() => navigation.navigate('LogSession')}
        />
      </CardHeader>
      <WeekStrip weekDays={figures.weekDays} />
      <AppText variant="caption" color="secondaryText">
        {formatStreakState(figures.streak)}
      </AppText>
      <Divider />
      <Touchable
        accessibilityHint="Opens Progress"
        onPress={() => navigation.navigate('Progress')}
        style={styles.level}
      >
        <LevelBar {...figures.levelProgress} />
        <LastBadge badge={figures.lastBadge} />
      </Touchable>
    </Card>
  );
}

function LastBadge({ badge }: { badge: EarnedBadge | null }): ReactNode {
  const today = useToday();

  return (
    <Row gap={spacing.xs}>
      <Icon name="ribbon" size={16} color={badge ? 'gold' : 'secondaryText'} />
      <AppText variant="caption" color="secondaryText" style={styles.badgeCaption}>
        {badge && (
          <AppText variant="captionStrong" color="gold">
            {BADGE_LABELS[badge.id].name}
          </AppText>
        )}
        {badge ? ` · earned ${formatShortDate(badge.earnedDate, today)}` : 'No badges yet'}
      </AppText>
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Row>
  );
}

const styles = StyleSheet.create({
  level: { gap: spacing.sm },
  badgeCaption: { flex: 1 },
});
