import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Circle } from '../../components/Circle';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { XP_SOURCE_ICONS } from '../../components/progress/xpSourceIcons';
import type { WeekDay } from '../../domain/progress/homeFigures';
import { formatWeekdayInitial } from '../../format/dates';
import { formatDayActivity } from '../../format/progressLabels';
import { useToday } from '../../hooks/useClock';
import type { Colors } from '../../theme/colors';
import { useThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

const DAY_SIZE = 32;

export function WeekStrip({ weekDays }: { weekDays: WeekDay[] }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const today = useToday();

  return (
    <Row gap={0} justify="space-between">
      {weekDays.map(({ date, kind }) => (
        <Column
          key={date}
          accessible
          role="img"
          aria-label={formatDayActivity(date, kind)}
          align="center"
          gap={spacing.xs}
        >
          <AppText
            variant={date === today ? 'captionStrong' : 'caption'}
            color={date === today ? 'text' : 'secondaryText'}
          >
            {formatWeekdayInitial(date)}
          </AppText>
          {kind === null ? (
            <Circle
              size={DAY_SIZE}
              color="surface"
              style={date === today ? styles.openDay : styles.emptyDay}
            />
          ) : (
            <Circle size={DAY_SIZE} color="accent">
              <Icon name={XP_SOURCE_ICONS[kind]} size={18} color="onAccent" />
            </Circle>
          )}
        </Column>
      ))}
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    emptyDay: { borderWidth: 1, borderColor: colors.border },
    openDay: { borderWidth: 2, borderColor: colors.accent },
  });
