import { compact, unionBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { PickerField } from '../../../components/form/PickerField';
import type { MatchForm, MatchFormValues } from '../../../domain/matches/matchForm';
import { useRecords } from '../../../stores/StoresContext';
import { MatePickerSheet } from './MatePickerSheet';

const PLAYER_FIELD_NAMES = ['partner', 'firstOpponent', 'secondOpponent'] as const;
type PlayerFieldName = (typeof PLAYER_FIELD_NAMES)[number];

const LABELS: Record<PlayerFieldName, string> = {
  partner: 'Partner',
  firstOpponent: 'Opponent 1',
  secondOpponent: 'Opponent 2',
};

type PlayerFieldsProps = { control: Control<MatchFormValues, unknown, MatchForm> };

export function PlayerFields({ control }: PlayerFieldsProps): ReactNode {
  return PLAYER_FIELD_NAMES.map((name) => <PlayerField key={name} control={control} name={name} />);
}

function PlayerField({ control, name }: PlayerFieldsProps & { name: PlayerFieldName }): ReactNode {
  const storedMates = useRecords('mate');
  const players = useWatch({ control, name: PLAYER_FIELD_NAMES });
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: [...PLAYER_FIELD_NAMES] },
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getRoleLabel(mateId: string): string | undefined {
    const fieldName = PLAYER_FIELD_NAMES.find((_name, index) => players[index]?.id === mateId);
    return fieldName && LABELS[fieldName];
  }

  return (
    <>
      <PickerField
        label={LABELS[name]}
        valueText={field.value?.name}
        placeholder={name === 'partner' ? 'Optional' : 'Choose or add a player'}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MatePickerSheet
          title={LABELS[name]}
          mates={unionBy(storedMates, compact(players), (mate) => mate.id)}
          selectedMate={field.value}
          isOptional={name === 'partner'}
          getRoleLabel={getRoleLabel}
          onSelect={(mate) => {
            field.onChange(mate);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
