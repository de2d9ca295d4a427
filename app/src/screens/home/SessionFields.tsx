import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field } from '../../components/form/Field';
import { XP_SOURCE_ICONS } from '../../components/progress/xpSourceIcons';
import { RowGroup } from '../../components/RowGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { parseLocalDate, toLocalDate } from '../../domain/calendar/localDate';
import type { SessionFormValues } from '../../domain/progress/sessionForm';
import { LOGGED_SESSION_KINDS, type LoggedSessionKind } from '../../domain/progress/types';
import { XP_POINTS } from '../../domain/progress/xp';
import { formatXpGain, XP_SOURCE_LABELS } from '../../format/progressLabels';
import { useCurrentMinute } from '../../hooks/useClock';
import { useServices } from '../../services/ServicesContext';

const KIND_DESCRIPTIONS: Record<LoggedSessionKind, string> = {
  training: 'A lesson, drills or the gym',
  recovery: 'Rest, stretching or physio',
};

export function SessionFields({ control }: { control: Control<SessionFormValues> }): ReactNode {
  const { DateTimeField } = useServices();
  const now = useCurrentMinute();
  const kindController = useController({ control, name: 'kind' });
  const dateController = useController({ control, name: 'date', rules: { deps: 'kind' } });

  return (
    <>
      <Field label="Type" errorMessage={kindController.fieldState.error?.message}>
        <RowGroup>
          {LOGGED_SESSION_KINDS.map((kind) => (
            <SelectionRow
              key={kind}
              role="radio"
              icon={XP_SOURCE_ICONS[kind]}
              title={XP_SOURCE_LABELS[kind]}
              subtitle={`${formatXpGain(XP_POINTS[kind])} · ${KIND_DESCRIPTIONS[kind]}`}
              isSelected={kind === kindController.field.value}
              onPress={() => kindController.field.onChange(kind)}
            />
          ))}
        </RowGroup>
      </Field>
      <DateTimeField
        label="Date"
        mode="date"
        value={parseLocalDate(dateController.field.value)}
        maximumDate={now}
        errorMessage={dateController.fieldState.error?.message}
        onChange={(date) => dateController.field.onChange(toLocalDate(date))}
      />
    </>
  );
}
