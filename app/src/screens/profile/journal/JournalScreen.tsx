import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function JournalScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Journal" />}>{null}</Screen>;
}
