import type { ComponentType, ReactNode } from 'react';

import { accountRoutes } from './routes/accountRoutes';
import { courtRoutes } from './routes/courtRoutes';
import { matchRoutes } from './routes/matchRoutes';
import { preparationRoutes } from './routes/preparationRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { progressRoutes } from './routes/progressRoutes';
import { statsRoutes } from './routes/statsRoutes';
import { Stack } from './Stack';
import type { TabRootName } from './types';

/** Every tab can push every screen, so that Back always returns to where the player came from. */
export function createTabStack(rootName: TabRootName, RootScreen: ComponentType): ComponentType {
  return function TabStack(): ReactNode {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={rootName} component={RootScreen} />
        {matchRoutes}
        {statsRoutes}
        {courtRoutes}
        {progressRoutes}
        {preparationRoutes}
        {profileRoutes}
        {accountRoutes}
      </Stack.Navigator>
    );
  };
}
