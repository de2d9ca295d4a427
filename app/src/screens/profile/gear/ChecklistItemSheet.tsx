import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { createChecklistItemFormSchema } from '../../../domain/gear/checklist';
import type { ChecklistItem } from '../../../domain/gear/types';
import { useGuardedClose } from '../../../hooks/useUnsavedChanges';
import { useChecklistItems } from '../../../stores/checklist';
import { useStores } from '../../../stores/StoresContext';

type ChecklistItemSheetProps = { item: ChecklistItem; onClose: () => void };

export function ChecklistItemSheet({ item, onClose }: ChecklistItemSheetProps): ReactNode {
  const stores = useStores();
  const items = useChecklistItems();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createChecklistItemFormSchema(items, item.id)),
    defaultValues: { label: item.label },
  });
  const handleClose = useGuardedClose(formState.isDirty, onClose);

  const handleSave = handleSubmit(({ label }) => {
    stores.checklistItem.save({ ...item, label });
    onClose();
  });

  return (
    <Sheet
      title={item.label === '' ? 'New Item' : 'Rename Item'}
      onClose={handleClose}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="label"
        label="Name"
        placeholder="Wristbands, a snack, a cap"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => handleSave()}
      />
    </Sheet>
  );
}
