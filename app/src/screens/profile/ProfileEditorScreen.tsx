import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ProfileFields } from '../../components/player/ProfileFields';
import { useProfileForm } from '../../components/player/useProfileForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLeaveGuard } from '../../hooks/useUnsavedChanges';
import type { TabScreenProps } from '../../navigation/types';
import { saveProfile, useProfile } from '../../stores/profile';
import { useStores } from '../../stores/StoresContext';

export function ProfileEditorScreen({ navigation }: TabScreenProps<'ProfileEditor'>): ReactNode {
  const stores = useStores();
  const profile = useProfile();
  const { control, formState, handleSubmit } = useProfileForm(profile);
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  const handleSave = handleSubmit((details) => {
    saveProfile(stores, { ...profile, ...details });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title="Edit Profile" />}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
