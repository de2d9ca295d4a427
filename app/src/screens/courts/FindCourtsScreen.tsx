import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';

export function FindCourtsScreen(): ReactNode {
  return <Screen header={<LargeHeader title="FindCourts" />}>{null}</Screen>;
}
