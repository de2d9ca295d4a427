import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useShowToast } from '../../../components/Toast';
import { createChecklistItem } from '../../../domain/gear/checklist';
import type { ChecklistItem } from '../../../domain/gear/types';
import { useServices } from '../../../services/ServicesContext';
import { moveChecklistItem, useChecklistItems } from '../../../stores/checklist';
import { useStores } from '../../../stores/StoresContext';
import { ChecklistEditorRow } from './ChecklistEditorRow';
import { ChecklistItemSheet } from './ChecklistItemSheet';
import { EmptyChecklist } from './EmptyChecklist';

export function ChecklistEditorScreen(): ReactNode {
  const stores = useStores();
  const showToast = useShowToast();
  const { createId } = useServices();
  const items = useChecklistItems();
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);

  function handleAdd(): void {
    setEditedItem(createChecklistItem(createId(), items));
  }

  function handleRemove(item: ChecklistItem): void {
    stores.checklistItem.save({ ...item, isDeleted: true });
    showToast({ message: `${item.label} removed`, onUndo: () => stores.checklistItem.save(item) });
  }

  return (
    <Screen
      header={<ScreenHeader title="Edit Checklist" />}
      footer={<Button icon="add" label="Add Item" onPress={handleAdd} />}
    >
      {items.length === 0 ? (
        <EmptyChecklist />
      ) : (
        <>
          <AppText variant="caption" color="secondaryText">
            Used for every match. Tap a name to edit it.
          </AppText>
          <RowGroup>
            {items.map((item, index) => (
              <ChecklistEditorRow
                key={item.id}
                label={item.label}
                isFirst={index === 0}
                isLast={index === items.length - 1}
                onRename={() => setEditedItem(item)}
                onMove={(offset) => moveChecklistItem(stores, index, index + offset)}
                onRemove={() => handleRemove(item)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {editedItem && <ChecklistItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  );
}
