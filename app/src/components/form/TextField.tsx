import type { ReactNode, Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { GUTTER, textVariants } from '../../theme/tokens';
import { Field, getInputBoxStyle, type FieldProps } from './Field';

type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        cursorColor={colors.accent}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        style={[
          getInputBoxStyle(colors, errorMessage !== undefined),
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to a react-hook-form field. A failed submit focuses the first error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: GUTTER, fontSize: textVariants.body.fontSize },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
});
