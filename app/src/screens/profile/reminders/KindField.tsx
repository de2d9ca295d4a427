import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import type { ReminderFormValues } from '../../../domain/reminders/reminderForm';
import { REMINDER_KINDS } from '../../../domain/reminders/types';
import { REMINDER_KIND_LABELS } from '../../../format/reminderLabels';
import { REMINDER_KIND_ICONS } from './kindIcons';

export function KindField({ control }: { control: Control<ReminderFormValues> }): ReactNode {
  const { field } = useController({ control, name: 'kind' });

  return (
    <Field label="Type">
      <View role="radiogroup" aria-label="Type">
        <ChipRow>
          {REMINDER_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              icon={REMINDER_KIND_ICONS[kind]}
              label={REMINDER_KIND_LABELS[kind]}
              isSelected={kind === field.value}
              onPress={() => field.onChange(kind)}
              style={styles.chip}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexBasis: '40%', flexGrow: 1 },
});
