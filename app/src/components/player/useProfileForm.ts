import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  profileFormSchema,
  toLevelText,
  type ProfileDetails,
  type ProfileFormValues,
} from '../../domain/players/playerForms';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileDetails>;

export function useProfileForm({ displayName, hand, selfLevel }: ProfileDetails): ProfileForm {
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, hand, selfLevel: toLevelText(selfLevel) },
  });
}
