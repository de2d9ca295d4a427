import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MateDetailScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="MateDetail" />}>{null}</Screen>;
}
