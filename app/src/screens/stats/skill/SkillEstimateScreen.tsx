import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function SkillEstimateScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="SkillEstimate" />}>{null}</Screen>;
}
