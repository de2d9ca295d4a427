import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';

import { LiveScoreScreen } from '../screens/matches/live/LiveScoreScreen';
import { MatchSummaryScreen } from '../screens/matches/MatchSummaryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SignInScreen } from '../screens/profile/account/SignInScreen';
import { useServices } from '../services/ServicesContext';
import { useHasProfile } from '../stores/profile';
import { useSettings } from '../stores/settings';
import type { Colors, ColorScheme } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const RootStack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(scheme: ColorScheme, colors: Colors): Theme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactNode {
  const { system } = useServices();
  const { scheme, colors } = useTheme();
  const { themeMode } = useSettings();
  const hasProfile = useHasProfile();
  const navigationTheme = useMemo(() => createNavigationTheme(scheme, colors), [scheme, colors]);

  useEffect(
    () => system.applyAppearance(themeMode, colors.background),
    [system, themeMode, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} onReady={system.hideSplashScreen}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {hasProfile ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            <RootStack.Screen
              name="LiveScore"
              component={LiveScoreScreen}
              // A hurried tap on a score area must not be taken for a back swipe.
              options={{
                animation: 'slide_from_bottom',
                animationDuration: MOTION_DURATION_MS,
                gestureEnabled: false,
              }}
            />
            <RootStack.Screen name="MatchSummary" component={MatchSummaryScreen} />
            <RootStack.Screen name="SignIn" component={SignInScreen} />
          </>
        ) : (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
