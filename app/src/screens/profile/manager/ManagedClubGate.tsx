import type { ManagedClub } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useManagedClub } from '../../../hooks/useManagedClub';
import type { RecoveringQuery } from '../../../hooks/useRecoveringQuery';
import { useTabNavigation } from '../../../navigation/types';
import { useAccount } from '../../../stores/account';
import { QueryFallback } from './QueryFallback';

type ManagedClubGateProps = {
  title: string;
  children: (club: ManagedClub, clubQuery: RecoveringQuery<ManagedClub>) => ReactNode;
};

/** Renders `children` for a manager whose club has loaded, and else a screen that says why not. */
export function ManagedClubGate(props: ManagedClubGateProps): ReactNode {
  const navigation = useTabNavigation();
  const account = useAccount();
  if (account?.club) return <ClubLoader key={account.club.id} {...props} />;

  return (
    <Screen header={<ScreenHeader title={props.title} />}>
      {account ? (
        <EmptyState
          icon="business-outline"
          title="You No Longer Manage a Club"
          message="It was handed over to another account. Your own bookings are unchanged."
          action={{ label: 'Go Back', onPress: () => navigation.popToTop() }}
        />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="You Are Signed Out"
          message="Sign in with the manager's email to open the club."
          action={{ label: 'Sign In', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}

function ClubLoader({ title, children }: ManagedClubGateProps): ReactNode {
  const clubQuery = useManagedClub();
  if (clubQuery.data) return children(clubQuery.data, clubQuery);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback
        query={clubQuery}
        loadingLabel="Loading your club"
        errorTitle="Club Not Loaded"
      />
    </Screen>
  );
}
