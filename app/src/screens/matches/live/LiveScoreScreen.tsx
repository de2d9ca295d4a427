import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function LiveScoreScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="LiveScore" />}>{null}</Screen>;
}
