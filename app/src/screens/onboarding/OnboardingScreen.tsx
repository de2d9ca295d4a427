import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useProfileForm } from '../../components/player/useProfileForm';
import { useServices } from '../../services/ServicesContext';
import { saveProfile } from '../../stores/profile';
import { useStores } from '../../stores/StoresContext';
import { DetailsStep } from './DetailsStep';
import { LOCATION_PROMPT, NOTIFICATION_PROMPT } from './permissionPrompts';
import { PermissionStep } from './PermissionStep';
import { WelcomeStep } from './WelcomeStep';

type StepName = 'Welcome' | 'Details' | 'Location' | 'Notifications';

const Steps = createNativeStackNavigator<Record<StepName, undefined>>();

/** The form outlives the steps, so Back loses no input. Saving the profile opens the tabs. */
export function OnboardingScreen(): ReactNode {
  const stores = useStores();
  const { clock, location, notifier } = useServices();
  const form = useProfileForm({ displayName: '', hand: 'right', selfLevel: null });

  const handleFinish = form.handleSubmit((details) =>
    saveProfile(stores, { ...details, createdAt: clock.getNow().toISOString() }),
  );

  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="Welcome">
        {({ navigation }) => <WelcomeStep onContinue={() => navigation.navigate('Details')} />}
      </Steps.Screen>
      <Steps.Screen name="Details">
        {({ navigation }) => (
          <DetailsStep form={form} onContinue={() => navigation.navigate('Location')} />
        )}
      </Steps.Screen>
      <Steps.Screen name="Location">
        {({ navigation }) => (
          <PermissionStep
            prompt={LOCATION_PROMPT}
            requestPermission={() => location.requestPermission()}
            onContinue={() => navigation.navigate('Notifications')}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="Notifications">
        {() => (
          <PermissionStep
            prompt={NOTIFICATION_PROMPT}
            requestPermission={() => notifier.requestPermission()}
            onContinue={handleFinish}
          />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
