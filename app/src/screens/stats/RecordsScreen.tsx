import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RecordsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Records" />}>{null}</Screen>;
}
