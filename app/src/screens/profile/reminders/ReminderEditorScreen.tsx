import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function ReminderEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ReminderEditor" />}>{null}</Screen>;
}
