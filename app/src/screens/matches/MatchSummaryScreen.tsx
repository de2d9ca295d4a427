import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MatchSummaryScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="MatchSummary" />}>{null}</Screen>;
}
