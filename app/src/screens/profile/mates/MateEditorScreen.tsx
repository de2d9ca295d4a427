import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { LevelField } from '../../../components/player/LevelField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { createMateFormSchema, toLevelText } from '../../../domain/players/playerForms';
import type { Mate } from '../../../domain/players/types';
import { useInitialValue } from '../../../hooks/useInitialValue';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import type { TabScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { deleteMate, saveMate } from '../../../stores/mates';
import { useRecord, useRecords, useStores } from '../../../stores/StoresContext';
import { spacing } from '../../../theme/tokens';
import { DeleteButton } from '../DeleteButton';

export function MateEditorScreen({ route }: TabScreenProps<'MateEditor'>): ReactNode {
  const stores = useStores();
  const { createId, dialogs } = useServices();
  const params = useInitialValue(route.params);
  const [mateId] = useState(() => params.mateId ?? createId());
  const mates = useRecords('mate');
  const mate = useRecord('mate', params.mateId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createMateFormSchema(mates, mateId)),
    defaultValues: {
      name: mate?.name ?? params.initialName ?? '',
      level: toLevelText(mate?.level ?? null),
      note: mate?.note ?? '',
    },
  });
  const closeEditor = useCloseEditor(formState.isDirty);

  const handleSave = handleSubmit((details) => {
    saveMate(stores, mateId, details);
    closeEditor();
  });

  async function handleDelete(savedMate: Mate): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${savedMate.name}?`,
      message: 'They leave your mates, and your note is deleted. Your matches keep their name.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMate(stores, savedMate);
    closeEditor();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={mate ? 'Edit Mate' : 'New Mate'}>
          {mate && <DeleteButton label="Delete Mate" onPress={() => handleDelete(mate)} />}
        </ScreenHeader>
      }
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <Column gap={spacing.md}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={!mate}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <LevelField
          control={control}
          name="level"
          hint="Your opponents' levels count towards your skill estimate."
        />
        <FormTextField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="Their side, their best shot, when they are free"
          multiline
        />
      </Column>
    </Screen>
  );
}
