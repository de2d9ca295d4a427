import { Field, getInputBoxStyle } from '@tanteo/app/src/components/form/Field';
import type { DateTimeFieldProps } from '@tanteo/app/src/services/types';
import { useTheme } from '@tanteo/app/src/theme/ThemeContext';
import { format, isValid, parseISO } from 'date-fns';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function HtmlDateTimeField({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  errorMessage,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };

  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && mode === 'date' ? format(limit, PATTERNS.date) : undefined;
  }

  function handleChange(text: string): void {
    const newParts = { ...parts, [mode]: text };
    const newValue = parseISO(`${newParts.date}T${newParts.time}`);
    if (text !== '' && isValid(newValue)) onChange(newValue);
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View style={getInputBoxStyle(colors, errorMessage !== undefined)}>
        <input
          aria-label={label}
          type={mode}
          value={parts[mode]}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          onChange={(event) => handleChange(event.target.value)}
          style={{ ...inputStyle, color: colors.text, colorScheme: scheme }}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  width: '100%',
  padding: 0,
  border: 0,
  background: 'transparent',
  font: '15px -apple-system, "Segoe UI", Roboto, sans-serif',
};
