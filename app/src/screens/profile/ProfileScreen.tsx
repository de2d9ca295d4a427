import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';

export function ProfileScreen(): ReactNode {
  return <Screen header={<LargeHeader title="Profile" />}>{null}</Screen>;
}
