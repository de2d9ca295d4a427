import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { GUTTER, MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The touch target is taller than the drawn chip, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isSelected = false,
  isDisabled,
  style,
}: ChipProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
}

/** A single choice among chips that wrap. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    target: {
      flexShrink: 1,
      justifyContent: 'center',
      minWidth: MIN_TARGET_SIZE,
      paddingVertical: spacing.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: MIN_TARGET_SIZE - 2 * spacing.xs,
      paddingHorizontal: GUTTER,
      borderRadius: radius.sm,
      backgroundColor: colors.raisedSurface,
    },
    selectedChip: { backgroundColor: colors.accent },
  });
