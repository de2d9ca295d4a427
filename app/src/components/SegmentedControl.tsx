import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value> & { isDisabled?: boolean }): ReactNode {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'accent' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radius.sm,
      backgroundColor: colors.surface,
    },
    selectedSegment: { backgroundColor: colors.accentTint },
  });
