import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function RemindersScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Reminders" />}>{null}</Screen>;
}
