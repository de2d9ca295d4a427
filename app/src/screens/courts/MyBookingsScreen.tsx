import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TabScreenProps } from '../../navigation/types';
import { useAccount } from '../../stores/account';
import { BookingList } from './bookings/BookingList';

export function MyBookingsScreen({ navigation }: TabScreenProps<'MyBookings'>): ReactNode {
  const account = useAccount();

  return (
    <Screen header={<ScreenHeader title="My Bookings" />} isScrollable={!account}>
      {account ? (
        <BookingList />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="Sign In to See Bookings"
          message="An account is only for booking courts. Your matches and statistics stay on this phone."
          action={{ label: 'Sign In', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
