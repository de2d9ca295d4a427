import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ManagerConsoleScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ManagerConsole" />}>{null}</Screen>;
}
