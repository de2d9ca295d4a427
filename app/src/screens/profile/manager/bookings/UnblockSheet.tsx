import type { ClubBooking } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { SubmitButton } from '../../../../components/form/SubmitButton';
import { Sheet } from '../../../../components/Sheet';
import { formatBookingHolder } from '../../../../format/managerLabels';
import { useEditorSubmission } from '../../../../hooks/useEditorSubmission';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { SlotRow } from './SlotRow';

type UnblockSheetProps = { booking: ClubBooking; onClose: () => void };

export function UnblockSheet({ booking, onClose }: UnblockSheetProps): ReactNode {
  const { deleteBlock } = useManagedClubActions();
  const { error, submitAndClose } = useEditorSubmission('Slot Not Unblocked', onClose);

  return (
    <Sheet
      title="Unblock This Slot"
      onClose={onClose}
      footer={
        <SubmitButton
          label="Unblock Slot"
          error={error}
          onPress={() => submitAndClose(() => deleteBlock(booking.id), 'Slot unblocked.')}
        />
      }
    >
      <SlotRow slot={booking} subtitle={formatBookingHolder(booking)} />
      <AppText color="secondaryText">Players will be able to book this slot again.</AppText>
    </Sheet>
  );
}
