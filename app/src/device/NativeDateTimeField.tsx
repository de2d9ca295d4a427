import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Field } from '../components/form/Field';
import { PickerField } from '../components/form/PickerField';
import { toLocalDate } from '../domain/calendar/localDate';
import { formatDay } from '../format/dates';
import { useToday } from '../hooks/useClock';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { useServices } from '../services/ServicesContext';
import type { DateTimeFieldProps } from '../services/types';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE } from '../theme/tokens';

const MONDAY = 1;

function IosDateTimeField({
  label,
  errorMessage,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View style={styles.iosPicker}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="compact"
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_event, value) => onChange(value)}
        />
      </View>
    </Field>
  );
}

/** Android's picker is a dialog. Dismissing it leaves the value as it is. */
function AndroidDateTimeField({
  label,
  errorMessage,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { system } = useServices();
  const { formatTime } = useTimeFormat();
  const today = useToday();
  const { mode, value } = pickerProps;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: system.getRegionalSettings().uses24HourClock,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, newValue) => onChange(newValue),
    });
  }

  return (
    <PickerField
      label={label}
      errorMessage={errorMessage}
      valueText={mode === 'date' ? formatDay(toLocalDate(value), today) : formatTime(value)}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      onPress={openDialog}
    />
  );
}

export const NativeDateTimeField = Platform.OS === 'ios' ? IosDateTimeField : AndroidDateTimeField;

const styles = StyleSheet.create({
  iosPicker: { minHeight: MIN_TARGET_SIZE, alignItems: 'flex-start', justifyContent: 'center' },
});
