import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function MatesScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Mates" />}>{null}</Screen>;
}
