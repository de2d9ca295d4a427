import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function GearLockerScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="GearLocker" />}>{null}</Screen>;
}
