import { MateEditorScreen } from '../../screens/profile/mates/MateEditorScreen';
import { MatesScreen } from '../../screens/profile/mates/MatesScreen';
import { ProfileEditorScreen } from '../../screens/profile/ProfileEditorScreen';
import { SettingsScreen } from '../../screens/profile/settings/SettingsScreen';
import { Stack } from '../Stack';

export type ProfileRouteParams = {
  ProfileEditor: undefined;
  Mates: undefined;
  MateEditor: { mateId?: string; initialName?: string };
  Settings: undefined;
};

export const profileRoutes = (
  <>
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="Mates" component={MatesScreen} />
    <Stack.Screen name="MateEditor" component={MateEditorScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);
