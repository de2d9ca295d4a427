import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, getInputBoxStyle, type FieldProps } from './Field';

type PickerFieldProps = FieldProps & {
  /** `undefined` shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A field that shows a chosen value and opens a picker when pressed. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[getInputBoxStyle(colors, fieldProps.errorMessage !== undefined), styles.box]}
      >
        <AppText color={valueText === undefined ? 'secondaryText' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} size={18} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
