import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';

export function HomeScreen(): ReactNode {
  return <Screen header={<LargeHeader title="Home" />}>{null}</Screen>;
}
