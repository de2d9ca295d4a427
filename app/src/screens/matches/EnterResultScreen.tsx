import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function EnterResultScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="EnterResult" />}>{null}</Screen>;
}
