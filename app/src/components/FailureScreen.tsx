import { useEffect, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme/ThemeContext';
import { EmptyState } from './EmptyState';
import { ScrollArea } from './ScrollArea';

type FailureScreenProps = { title: string; message: string; onRetry: () => unknown };

/** A full-screen failure. Unlike `Screen`, it needs neither the stores nor a navigator. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const { colors } = useTheme();
  const { system } = useServices();

  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollArea>
        <EmptyState
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={{ label: 'Try Again', onPress: onRetry }}
        />
      </ScrollArea>
    </SafeAreaView>
  );
}
