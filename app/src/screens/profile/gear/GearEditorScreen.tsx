import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { createOptions } from '../../../components/option';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useShowToast } from '../../../components/Toast';
import { createGearFormSchema, EMPTY_GEAR_FORM_VALUES } from '../../../domain/gear/gearItems';
import { GEAR_CATEGORIES, type GearItem } from '../../../domain/gear/types';
import { GEAR_CATEGORY_LABELS } from '../../../format/gearLabels';
import { useToday } from '../../../hooks/useClock';
import { useInitialValue } from '../../../hooks/useInitialValue';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import type { TabScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useRecord, useStores } from '../../../stores/StoresContext';
import { spacing } from '../../../theme/tokens';
import { DeleteButton } from '../DeleteButton';
import { PurchaseDateField } from './PurchaseDateField';

const CATEGORY_OPTIONS = createOptions(GEAR_CATEGORIES, GEAR_CATEGORY_LABELS);

export function GearEditorScreen({ route }: TabScreenProps<'GearEditor'>): ReactNode {
  const stores = useStores();
  const showToast = useShowToast();
  const today = useToday();
  const { createId } = useServices();
  const params = useInitialValue(route.params);
  const [itemId] = useState(() => params?.itemId ?? createId());
  const item = useRecord('gearItem', params?.itemId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createGearFormSchema(today)),
    // The item can be edited in another tab; untouched fields follow that edit.
    values: item,
    defaultValues: item ?? EMPTY_GEAR_FORM_VALUES,
    resetOptions: { keepDirtyValues: true },
  });
  const closeEditor = useCloseEditor(formState.isDirty);

  const handleSave = handleSubmit((details) => {
    stores.gearItem.save({ id: itemId, ...details });
    closeEditor();
  });

  function handleDelete(savedItem: GearItem): void {
    stores.gearItem.remove(savedItem.id);
    showToast({
      message: `${savedItem.name} deleted`,
      onUndo: () => stores.gearItem.save(savedItem),
    });
    closeEditor();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={params ? 'Edit Gear' : 'New Gear'}>
          {item && <DeleteButton label="Delete Gear" onPress={() => handleDelete(item)} />}
        </ScreenHeader>
      }
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <Column gap={spacing.md}>
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <Field label="Category">
              <ChipGroup
                label="Category"
                options={CATEGORY_OPTIONS}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Brand and model"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="purchasedDate"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PurchaseDateField value={value} errorMessage={error?.message} onChange={onChange} />
          )}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes (optional)"
          placeholder="Weight, size, grip, how it plays"
          multiline
        />
      </Column>
    </Screen>
  );
}
