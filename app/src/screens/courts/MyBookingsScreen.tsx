import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MyBookingsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="MyBookings" />}>{null}</Screen>;
}
