import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function SignInScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="SignIn" />}>{null}</Screen>;
}
