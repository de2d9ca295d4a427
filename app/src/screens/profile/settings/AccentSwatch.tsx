import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Circle } from '../../../components/Circle';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { AccentName } from '../../../domain/settings/types';
import { ThemeProvider, useTheme } from '../../../theme/ThemeContext';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';

const ACCENT_LABELS: Record<AccentName, string> = {
  lime: 'Lime',
  blue: 'Blue',
  teal: 'Teal',
  pink: 'Pink',
};

type AccentSwatchProps = { accentName: AccentName; isSelected: boolean; onPress: () => void };

export function AccentSwatch({ accentName, isSelected, onPress }: AccentSwatchProps): ReactNode {
  const { scheme } = useTheme();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <ThemeProvider mode={scheme} accentName={accentName}>
        <Circle size={MIN_TARGET_SIZE} color="accent">
          {isSelected && <Icon name="checkmark" size={24} color="onAccent" />}
        </Circle>
      </ThemeProvider>
      <AppText variant="captionStrong" color={isSelected ? 'text' : 'secondaryText'}>
        {ACCENT_LABELS[accentName]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
});
