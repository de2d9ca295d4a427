import { AccountScreen } from '../../screens/profile/account/AccountScreen';
import { ManagerConsoleScreen } from '../../screens/profile/manager/ManagerConsoleScreen';
import { Stack } from '../Stack';

export type AccountRouteParams = {
  Account: undefined;
  ManagerConsole: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ManagerConsole" component={ManagerConsoleScreen} />
  </>
);
