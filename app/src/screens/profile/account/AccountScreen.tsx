import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { TabScreenProps } from '../../../navigation/types';
import { useAccount } from '../../../stores/account';
import { AccountBenefits } from './AccountBenefits';
import { AccountDetails } from './AccountDetails';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactNode {
  const account = useAccount();

  return (
    <Screen
      header={<ScreenHeader title="Account" />}
      footer={!account && <Button label="Sign In" onPress={() => navigation.navigate('SignIn')} />}
    >
      {account ? <AccountDetails account={account} /> : <AccountBenefits />}
    </Screen>
  );
}
