import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ProfileFields } from '../../components/player/ProfileFields';
import { useProfileForm } from '../../components/player/useProfileForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { saveProfile, useProfile } from '../../stores/profile';
import { useStores } from '../../stores/StoresContext';

export function ProfileEditorScreen(): ReactNode {
  const stores = useStores();
  const profile = useProfile();
  const { control, formState, handleSubmit } = useProfileForm(profile);
  const closeEditor = useCloseEditor(formState.isDirty);

  const handleSave = handleSubmit((details) => {
    saveProfile(stores, { ...profile, ...details });
    closeEditor();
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
