import { zodResolver } from '@hookform/resolvers/zod';
import { clubCancellationRequestSchema, type ClubBooking } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../../../components/form/SubmitButton';
import { FormTextField } from '../../../../components/form/TextField';
import { Sheet } from '../../../../components/Sheet';
import { formatBookingHolder } from '../../../../format/managerLabels';
import { useEditorSubmission } from '../../../../hooks/useEditorSubmission';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { useGuardedClose } from '../../../../hooks/useUnsavedChanges';
import { SlotRow } from './SlotRow';
import { SuggestionChips } from './SuggestionChips';

const SUGGESTED_REASONS = ['Rain', 'Court repairs', 'Club closed'];

type CancelBookingSheetProps = { booking: ClubBooking; onClose: () => void };

export function CancelBookingSheet({ booking, onClose }: CancelBookingSheetProps): ReactNode {
  const { cancelBooking } = useManagedClubActions();
  const { error, submitAndClose } = useEditorSubmission('Booking Not Cancelled', onClose);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(clubCancellationRequestSchema),
    defaultValues: { reason: '' },
  });
  const handleClose = useGuardedClose(formState.isDirty, onClose);
  const submitCancellation = handleSubmit((body) =>
    submitAndClose(() => cancelBooking(booking.id, body), 'Booking cancelled.'),
  );

  return (
    <Sheet
      title="Cancel This Booking"
      onClose={handleClose}
      footer={
        <SubmitButton
          variant="danger"
          label="Cancel Booking"
          error={error}
          onPress={submitCancellation}
        />
      }
    >
      <SlotRow slot={booking} subtitle={formatBookingHolder(booking)} />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="The player loses the court and gets this reason by email. The slot becomes free again."
      />
      <SuggestionChips
        suggestions={SUGGESTED_REASONS}
        onSelect={(reason) => setValue('reason', reason, { shouldValidate: true })}
      />
    </Sheet>
  );
}
