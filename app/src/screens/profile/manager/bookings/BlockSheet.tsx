import { zodResolver } from '@hookform/resolvers/zod';
import { blockRequestSchema, type Slot } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../../../components/form/SubmitButton';
import { FormTextField } from '../../../../components/form/TextField';
import { Sheet } from '../../../../components/Sheet';
import { formatLongDay } from '../../../../format/dates';
import { useEditorSubmission } from '../../../../hooks/useEditorSubmission';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { useGuardedClose } from '../../../../hooks/useUnsavedChanges';
import { SlotRow } from './SlotRow';
import { SuggestionChips } from './SuggestionChips';

const SUGGESTED_NOTES = ['Phone booking', 'Lesson', 'Repairs'];

export type SlotWithCourtName = Slot & { courtName: string };

export function BlockSheet({
  slot,
  onClose,
}: {
  slot: SlotWithCourtName;
  onClose: () => void;
}): ReactNode {
  const { createBlock } = useManagedClubActions();
  const { error, submitAndClose } = useEditorSubmission('Slot Not Blocked', onClose);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(blockRequestSchema.required()),
    defaultValues: { courtId: slot.courtId, start: slot.start, note: '' },
  });
  const handleClose = useGuardedClose(formState.isDirty, onClose);
  const submitBlock = handleSubmit((body) =>
    submitAndClose(() => createBlock(body), 'Slot blocked.'),
  );

  return (
    <Sheet
      title="Block This Slot"
      onClose={handleClose}
      footer={<SubmitButton label="Block Slot" error={error} onPress={submitBlock} />}
    >
      <SlotRow slot={slot} subtitle={formatLongDay(slot.localDate)} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        hint="Players see the slot as taken, and never the note."
      />
      <SuggestionChips
        suggestions={SUGGESTED_NOTES}
        onSelect={(note) => setValue('note', note, { shouldValidate: true })}
      />
    </Sheet>
  );
}
