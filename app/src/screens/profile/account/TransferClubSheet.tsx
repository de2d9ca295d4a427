import { zodResolver } from '@hookform/resolvers/zod';
import { transferRequestSchema, type Account } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ERROR_MESSAGES } from '../../../api/errorMessages';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Sheet } from '../../../components/Sheet';
import { useAccountActions } from '../../../hooks/useAccountActions';
import { useEditorSubmission } from '../../../hooks/useEditorSubmission';
import { useGuardedClose } from '../../../hooks/useUnsavedChanges';
import { useServices } from '../../../services/ServicesContext';
import { EmailField } from './EmailField';

type TransferClubSheetProps = {
  account: Account;
  clubName: string;
  /** The manager asked to delete the account, which the transfer has to precede. */
  isForDeletion: boolean;
  onClose: () => void;
};

export function TransferClubSheet({
  account,
  clubName,
  isForDeletion,
  onClose,
}: TransferClubSheetProps): ReactNode {
  const { dialogs } = useServices();
  const { transferClub } = useAccountActions(account);
  const { error, submitAndClose } = useEditorSubmission('Club Not Handed Over', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      transferRequestSchema.refine(({ email }) => email !== account.email, {
        path: ['email'],
        message: "That is your own address. Enter the new manager's",
      }),
    ),
    defaultValues: { email: '' },
  });
  const handleClose = useGuardedClose(formState.isDirty, onClose);

  const submitTransfer = handleSubmit(async (body) => {
    const isConfirmed = await dialogs.confirm({
      title: `Hand Over ${clubName}?`,
      message: `You lose access to the club at once. Only ${body.email} can hand it back.`,
      confirmLabel: 'Hand Over',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const nextStep = isForDeletion ? ' You can now delete your account.' : '';
    await submitAndClose(
      () => transferClub(body),
      `${body.email} now manages the club.${nextStep}`,
    );
  });

  return (
    <Sheet
      title="Hand Over Club"
      onClose={handleClose}
      footer={<SubmitButton label="Hand Over" error={error} onPress={submitTransfer} />}
    >
      {isForDeletion && <Banner message={ERROR_MESSAGES.account_owns_club} />}
      <EmailField
        control={control}
        label="New manager's email"
        hint="They need to have signed in to Tanteo once."
        autoComplete="off"
      />
      <AppText color="secondaryText">
        The new manager takes over {clubName} with its courts, hours and bookings.
      </AppText>
    </Sheet>
  );
}
