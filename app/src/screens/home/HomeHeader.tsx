import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import type { Streak } from '../../domain/progress/streak';
import { formatLongDay } from '../../format/dates';
import { formatGreeting } from '../../format/playerLabels';
import { formatStreak } from '../../format/progressLabels';
import { useToday } from '../../hooks/useClock';
import { useTabNavigation } from '../../navigation/types';
import { useProfile } from '../../stores/profile';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

export function HomeHeader({ streak }: { streak: Streak }): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();
  const { displayName } = useProfile();

  return (
    <Row style={styles.header}>
      <Column fill gap={0}>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {formatLongDay(today)}
        </AppText>
        <AppText role="heading" variant="largeTitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {formatGreeting(displayName)}
        </AppText>
      </Column>
      <Touchable
        accessibilityHint="Opens Progress"
        onPress={() => navigation.navigate('Progress')}
        style={styles.streakTarget}
      >
        <Pill
          label={formatStreak(streak.dayCount)}
          icon={streak.isTodayActive ? 'flame' : 'flame-outline'}
          iconColor={streak.dayCount > 0 ? 'gold' : 'secondaryText'}
        />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  streakTarget: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, maxWidth: '50%' },
});
