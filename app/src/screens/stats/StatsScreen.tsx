import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';

export function StatsScreen(): ReactNode {
  return <Screen header={<LargeHeader title="Stats" />}>{null}</Screen>;
}
