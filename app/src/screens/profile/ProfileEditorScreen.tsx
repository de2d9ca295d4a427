import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ProfileEditorScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ProfileEditor" />}>{null}</Screen>;
}
