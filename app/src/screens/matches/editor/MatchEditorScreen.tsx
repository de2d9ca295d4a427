import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function MatchEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="MatchEditor" />}>{null}</Screen>;
}
