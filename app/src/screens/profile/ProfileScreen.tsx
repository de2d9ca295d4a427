import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProfileCard } from '../../components/player/ProfileCard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useTabNavigation } from '../../navigation/types';
import { useAccount } from '../../stores/account';

export function ProfileScreen(): ReactNode {
  const navigation = useTabNavigation();
  const account = useAccount();

  return (
    <Screen
      header={
        <LargeHeader title="Profile">
          <IconButton
            icon="create-outline"
            label="Edit Profile"
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </LargeHeader>
      }
    >
      <ProfileCard />
      <SectionHeading title="Your Game" />
      <RowGroup>
        <ListRow
          icon="trophy"
          title="Progress"
          subtitle="Streak, XP and badges"
          onPress={() => navigation.navigate('Progress')}
        />
        <ListRow
          icon="book"
          title="Journal"
          subtitle="Tactics and key moments"
          onPress={() => navigation.navigate('Journal')}
        />
        <ListRow
          icon="bag-handle"
          title="Gear Locker"
          subtitle="Your kit and match checklist"
          onPress={() => navigation.navigate('GearLocker')}
        />
        <ListRow
          icon="alarm"
          title="Reminders"
          subtitle="Matches, training and rest"
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="people"
          title="Mates"
          subtitle="Partners and opponents"
          onPress={() => navigation.navigate('Mates')}
        />
      </RowGroup>
      <SectionHeading title="At the Club" />
      <RowGroup>
        <ListRow
          icon="calendar"
          title="My Bookings"
          subtitle="Upcoming and past courts"
          onPress={() => navigation.navigate('MyBookings')}
        />
        <ListRow
          icon="person"
          title="Account"
          subtitle={account?.email ?? 'Only needed to book a court'}
          onPress={() => navigation.navigate('Account')}
        />
        {account?.role === 'manager' && (
          <ListRow
            icon="business"
            title="Club Manager Console"
            subtitle={account.club?.name}
            onPress={() => navigation.navigate('ManagerConsole')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="settings"
          title="Settings"
          subtitle="Theme, backup and privacy"
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </Screen>
  );
}
