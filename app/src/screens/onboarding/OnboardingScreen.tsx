import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';

export function OnboardingScreen(): ReactNode {
  return <Screen header={<LargeHeader title="Onboarding" />}>{null}</Screen>;
}
