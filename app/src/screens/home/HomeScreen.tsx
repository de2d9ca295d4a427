import type { ReactNode } from 'react';

import { UpNextCard } from '../../components/booking/UpNextCard';
import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';
import { useProfile } from '../../stores/profile';
import { QuickActions } from './QuickActions';

export function HomeScreen(): ReactNode {
  const { displayName } = useProfile();

  return (
    <Screen header={<LargeHeader title={`Hi, ${displayName}`} />}>
      <QuickActions />
      <UpNextCard />
    </Screen>
  );
}
