import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Circle } from '../../../components/Circle';
import { Touchable } from '../../../components/Touchable';
import { parseLocalDate, type LocalDate } from '../../../domain/calendar/localDate';
import type { SessionKind } from '../../../domain/progress/types';
import { formatDayActivity } from '../../../format/progressLabels';
import type { Colors } from '../../../theme/colors';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';

const DAY_SIZE = 32;
const SELECTION_SIZE = 40;

const APPEARANCES = {
  active: { fill: 'accent', color: 'onAccent', variant: 'captionStrong' },
  today: { fill: 'accentTint', color: 'accent', variant: 'captionStrong' },
  inactive: { fill: 'surface', color: 'secondaryText', variant: 'caption' },
} as const;

type CalendarDayProps = {
  date: LocalDate;
  today: LocalDate;
  kind: SessionKind | null;
  isSelected: boolean;
  onPress: () => void;
};

export function CalendarDay({
  date,
  today,
  kind,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const emptyAppearance = date === today ? APPEARANCES.today : APPEARANCES.inactive;
  const { fill, color, variant } = kind === null ? emptyAppearance : APPEARANCES.active;

  return (
    <Touchable
      aria-label={formatDayActivity(date, kind)}
      aria-selected={isSelected}
      disabled={date > today && kind === null}
      onPress={onPress}
      style={styles.target}
    >
      <Circle size={SELECTION_SIZE} color="surface" style={isSelected && styles.selection}>
        <Circle size={DAY_SIZE} color={fill}>
          <AppText variant={variant} color={color} maxFontSizeMultiplier={1.4}>
            {parseLocalDate(date).getDate()}
          </AppText>
        </Circle>
      </Circle>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    selection: { borderWidth: 2, borderColor: colors.text },
  });
