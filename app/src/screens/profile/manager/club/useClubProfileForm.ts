import { zodResolver } from '@hookform/resolvers/zod';
import type { Club, ClubProfile } from '@tanteo/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  clubProfileFormSchema,
  toClubProfileFormValues,
  type ClubProfileFormValues,
} from '../../../../domain/manager/clubProfileForm';
import { useLeaveGuard } from '../../../../hooks/useUnsavedChanges';

export type ClubProfileForm = UseFormReturn<ClubProfileFormValues, unknown, ClubProfile>;

/** A refreshed `club` updates the fields that have not been edited. */
export function useClubProfileForm(club: Club): ClubProfileForm {
  const form = useForm({
    resolver: zodResolver(clubProfileFormSchema),
    values: toClubProfileFormValues(club),
    resetOptions: { keepDirtyValues: true },
  });
  useLeaveGuard(form.formState.isDirty);
  return form;
}
