import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function JournalEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="JournalEditor" />}>{null}</Screen>;
}
