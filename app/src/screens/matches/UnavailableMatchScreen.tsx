import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

type UnavailableMatchScreenProps = { title?: string; message?: string };

/** Replaces a screen whose match was deleted, or changed its status, while the screen was open. */
export function UnavailableMatchScreen({
  title = 'Match Deleted',
  message = 'This match is no longer on this phone.',
}: UnavailableMatchScreenProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title="Match" />}>
      <EmptyState
        icon="tennisball-outline"
        title={title}
        message={message}
        action={{ label: 'Go Back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
