import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function LogSessionScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="LogSession" />}>{null}</Screen>;
}
