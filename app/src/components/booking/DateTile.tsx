import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { parseLocalDate, type LocalDate } from '../../domain/calendar/localDate';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

const MAX_FONT_SCALE = 1.2;

type DateTileProps = {
  date: LocalDate;
  fill?: 'raisedSurface' | 'surface' | 'accent';
  style?: StyleProp<ViewStyle>;
};

/** A weekday above its day of the month. */
export function DateTile({ date, fill = 'raisedSurface', style }: DateTileProps): ReactNode {
  const { colors } = useTheme();
  const day = parseLocalDate(date);

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }, style]}>
      <AppText
        variant="overline"
        color={fill === 'accent' ? 'onAccent' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {format(day, 'EEE')}
      </AppText>
      <AppText
        variant="heading"
        color={fill === 'accent' ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {format(day, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    minWidth: 50,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
  },
});
