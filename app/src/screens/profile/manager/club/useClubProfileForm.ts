import { zodResolver } from '@hookform/resolvers/zod';
import type { Club, ClubProfile } from '@tanteo/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useShowToast } from '../../../../components/Toast';
import {
  clubProfileFormSchema,
  toClubProfileFormValues,
  type ClubProfileFormValues,
} from '../../../../domain/manager/clubProfileForm';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useLeaveGuard } from '../../../../hooks/useUnsavedChanges';

export type ClubProfileForm = UseFormReturn<ClubProfileFormValues, unknown, ClubProfile>;

type ClubProfileEditor = {
  form: ClubProfileForm;
  hasChanges: boolean;
  saveError: Error | null;
  saveProfile: () => Promise<void>;
};

/** A refreshed `club` updates the fields that have not been edited. */
export function useClubProfileForm(club: Club): ClubProfileEditor {
  const showToast = useShowToast();
  const { updateProfile } = useManagedClubActions();
  const { error: saveError, submitRequest } = useSubmission('Club Profile Not Saved');
  const form = useForm({
    resolver: zodResolver(clubProfileFormSchema),
    values: toClubProfileFormValues(club),
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = form.formState.isDirty;
  useLeaveGuard(hasChanges);

  const saveProfile = form.handleSubmit((profile) =>
    submitRequest(async () => {
      const savedClub = await updateProfile(profile);
      form.reset(toClubProfileFormValues(savedClub), { keepDirtyValues: false });
      showToast({ message: 'Club profile saved.' });
    }),
  );

  return { form, hasChanges, saveError, saveProfile };
}
