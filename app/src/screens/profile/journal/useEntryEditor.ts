import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useShowToast } from '../../../components/Toast';
import {
  createEmptyFormValues,
  entryFormSchema,
  getFormValues,
  type EntryContent,
  type EntryFormValues,
} from '../../../domain/journal/entryForm';
import { formatXpGain } from '../../../format/progressLabels';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useTabNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import type { ConfirmOptions } from '../../../services/types';
import { saveJournalEntry } from '../../../stores/journal';
import { useRecord, useStores } from '../../../stores/StoresContext';

const DELETE_CONFIRMATION: ConfirmOptions = {
  title: 'Delete Entry?',
  message: 'Its text, its tags and the XP it earned will be lost. A linked match stays.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export type EntryControl = Control<EntryFormValues, unknown, EntryContent>;

type EntryEditor = {
  control: EntryControl;
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
};

/** Without `entryId`, edits a new entry that starts linked to `initialMatchId`. */
export function useEntryEditor(
  entryId: string | undefined,
  initialMatchId: string | null,
): EntryEditor {
  const navigation = useTabNavigation();
  const stores = useStores();
  const showToast = useShowToast();
  const { clock, createId, dialogs } = useServices();
  const [id] = useState(() => entryId ?? createId());
  const entry = useRecord('journalEntry', entryId);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(entryFormSchema),
    // The entry can be opened a second time through its match; untouched fields follow that edit.
    values: entry ? getFormValues(entry) : undefined,
    defaultValues: entry ? getFormValues(entry) : createEmptyFormValues(initialMatchId),
    resetOptions: { keepDirtyValues: true },
  });
  const closeEditor = useCloseEditor(formState.isDirty);
  const hasNotes = useWatch({ control, name: 'notes', compute: (notes) => notes.trim() !== '' });

  // The title's error depends on the notes, and the form revalidates only the changed field.
  useEffect(() => {
    if (formState.isSubmitted) void trigger('title');
  }, [hasNotes, formState.isSubmitted, trigger]);

  function saveContent(content: EntryContent): void {
    // A second press would count as an edit, and its toast would hide the XP gain.
    if (!navigation.isFocused()) return;
    const { gainedXp } = saveJournalEntry(stores, id, content, clock.getNow());
    showToast({
      message: gainedXp > 0 ? `Entry saved · ${formatXpGain(gainedXp)}` : 'Entry saved',
    });
    closeEditor();
  }

  async function deleteEntry(): Promise<void> {
    if (!(await dialogs.confirm(DELETE_CONFIRMATION))) return;
    stores.journalEntry.remove(id);
    showToast({ message: 'Entry deleted' });
    closeEditor();
  }

  return { control, saveEntry: handleSubmit(saveContent), deleteEntry };
}
