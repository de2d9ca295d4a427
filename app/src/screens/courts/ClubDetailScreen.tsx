import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ClubDetailScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ClubDetail" />}>{null}</Screen>;
}
