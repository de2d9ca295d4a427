import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ProgressScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Progress" />}>{null}</Screen>;
}
