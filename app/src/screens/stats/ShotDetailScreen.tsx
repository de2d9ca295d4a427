import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ShotDetailScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ShotDetail" />}>{null}</Screen>;
}
