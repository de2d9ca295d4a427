import { zodResolver } from '@hookform/resolvers/zod';
import type { Court, CourtInput } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../../../components/Button';
import { SegmentedField } from '../../../../components/form/SegmentedField';
import { SubmitButton } from '../../../../components/form/SubmitButton';
import { FormTextField } from '../../../../components/form/TextField';
import { Sheet } from '../../../../components/Sheet';
import { createCourtSchema, excludeCourt, upsertCourt } from '../../../../domain/manager/courts';
import { formatCourtType } from '../../../../format/bookingLabels';
import { useEditorSubmission } from '../../../../hooks/useEditorSubmission';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { useGuardedClose } from '../../../../hooks/useUnsavedChanges';
import { useServices } from '../../../../services/ServicesContext';

const TYPE_OPTIONS = [true, false].map((value) => ({ value, label: formatCourtType(value) }));

type CourtSheetProps = {
  /** A court without `id` is added. */
  court: CourtInput;
  courts: Court[];
  onClose: () => void;
};

export function CourtSheet({ court, courts, onClose }: CourtSheetProps): ReactNode {
  const { dialogs } = useServices();
  const { updateCourts } = useManagedClubActions();
  const { error, submitAndClose } = useEditorSubmission('Courts Not Changed', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCourtSchema(courts)),
    defaultValues: court,
  });
  const indoorField = useController({ control, name: 'indoor' }).field;
  const handleClose = useGuardedClose(formState.isDirty, onClose);
  const isNew = court.id === undefined;

  const saveCourt = handleSubmit((input) =>
    submitAndClose(
      () => updateCourts((currentCourts) => upsertCourt(currentCourts, input)),
      'Court saved.',
    ),
  );

  async function removeCourt(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${court.name}?`,
      message: 'Its hours are removed with it. Its past bookings are kept.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submitAndClose(
      () => updateCourts((currentCourts) => excludeCourt(currentCourts, court.id)),
      'Court removed.',
    );
  }

  return (
    <Sheet
      title={isNew ? 'New Court' : 'Edit Court'}
      onClose={handleClose}
      footer={<SubmitButton label="Save Court" error={error} onPress={saveCourt} />}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <SegmentedField
        label="Type"
        options={TYPE_OPTIONS}
        value={indoorField.value}
        onChange={indoorField.onChange}
      />
      {!isNew && <Button variant="danger" label="Remove Court" onPress={removeCourt} />}
    </Sheet>
  );
}
