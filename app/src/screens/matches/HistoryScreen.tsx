import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';

export function HistoryScreen(): ReactNode {
  return <Screen header={<LargeHeader title="History" />}>{null}</Screen>;
}
