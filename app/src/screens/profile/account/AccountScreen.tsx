import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function AccountScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Account" />}>{null}</Screen>;
}
