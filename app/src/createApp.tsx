import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from './api/QueryProvider';
import { FailureScreen } from './components/FailureScreen';
import { ToastProvider } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import type { AppServices } from './services/types';
import { useSettings } from './stores/settings';
import { StoresProvider } from './StoresProvider';
import { Synchronizers } from './Synchronizers';
import { ThemeProvider } from './theme/ThemeContext';

export function createApp(services: AppServices): ComponentType {
  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {/* The theme of a failure to load, when the player's own is not known. */}
            <ThemeProvider mode="system" accentName="lime">
              <StoresProvider>
                <LoadedApp />
              </StoresProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}

/** The error boundary is inside the stores, so that unsaved changes survive a render error. */
function LoadedApp(): ReactNode {
  const { themeMode, accentName } = useSettings();

  return (
    <ThemeProvider mode={themeMode} accentName={accentName}>
      <ErrorBoundary FallbackComponent={RenderFailure}>
        <QueryProvider>
          <ToastProvider>
            <Synchronizers />
            <RootNavigator />
          </ToastProvider>
        </QueryProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FailureScreen
      title="This Screen Stopped Working"
      message="Your matches and notes are safe. Try again to return to Home."
      onRetry={resetErrorBoundary}
    />
  );
}
