import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function MatchDetailScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="MatchDetail" />}>{null}</Screen>;
}
