import type { TemplateGroup } from '../../domain/manager/templateGroups';
import { AccountScreen } from '../../screens/profile/account/AccountScreen';
import { TemplateEditorScreen } from '../../screens/profile/manager/hours/TemplateEditorScreen';
import { ManagerConsoleScreen } from '../../screens/profile/manager/ManagerConsoleScreen';
import { Stack } from '../Stack';

export type AccountRouteParams = {
  Account: undefined;
  ManagerConsole: undefined;
  TemplateEditor: { group: TemplateGroup } | undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ManagerConsole" component={ManagerConsoleScreen} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
  </>
);
