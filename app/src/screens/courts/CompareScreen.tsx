import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CompareScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Compare" />}>{null}</Screen>;
}
