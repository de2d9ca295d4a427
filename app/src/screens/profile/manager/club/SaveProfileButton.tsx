import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { SubmitButton } from '../../../../components/form/SubmitButton';
import { useShowToast } from '../../../../components/Toast';
import { toClubProfileFormValues } from '../../../../domain/manager/clubProfileForm';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { useSubmission } from '../../../../hooks/useSubmission';
import type { ClubProfileForm } from './useClubProfileForm';

export function SaveProfileButton({ form }: { form: ClubProfileForm }): ReactNode {
  const showToast = useShowToast();
  const { updateProfile } = useManagedClubActions();
  const { error, submitRequest } = useSubmission();
  const { isDirty } = useFormState({ control: form.control });

  const saveProfile = form.handleSubmit((profile) =>
    submitRequest(async () => {
      const savedClub = await updateProfile(profile);
      form.reset(toClubProfileFormValues(savedClub), { keepDirtyValues: false });
      showToast({ message: 'Club profile saved.' });
    }),
  );

  return (
    <SubmitButton label="Save Profile" error={error} isDisabled={!isDirty} onPress={saveProfile} />
  );
}
