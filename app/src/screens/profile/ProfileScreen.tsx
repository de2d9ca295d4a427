import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ProfileCard } from '../../components/player/ProfileCard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useTabNavigation } from '../../navigation/types';
import { useAccount } from '../../stores/account';

/** The row that opens each route. */
const MENU_ROWS = {
  Progress: { icon: 'trophy', title: 'Progress', subtitle: 'Streak, XP and badges' },
  Journal: { icon: 'book', title: 'Journal', subtitle: 'Tactics and key moments' },
  GearLocker: { icon: 'bag-handle', title: 'Gear Locker', subtitle: 'Kit and match checklist' },
  Reminders: { icon: 'alarm', title: 'Reminders', subtitle: 'Matches, training and rest' },
  Mates: { icon: 'people', title: 'Mates', subtitle: 'Partners and opponents' },
  MyBookings: { icon: 'calendar', title: 'My Bookings', subtitle: 'Upcoming and past' },
  Account: { icon: 'person', title: 'Account' },
  ManagerConsole: { icon: 'business', title: 'Club Manager Console' },
  Settings: { icon: 'settings', title: 'Settings', subtitle: 'Theme, backup and privacy' },
} satisfies Record<string, ListRowProps>;

type MenuRowProps = { routeName: keyof typeof MENU_ROWS; subtitle?: string };

function MenuRow({ routeName, ...rowProps }: MenuRowProps): ReactNode {
  const navigation = useTabNavigation();

  return (
    <ListRow
      {...MENU_ROWS[routeName]}
      {...rowProps}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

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
        <MenuRow routeName="Progress" />
        <MenuRow routeName="Journal" />
        <MenuRow routeName="GearLocker" />
        <MenuRow routeName="Reminders" />
        <MenuRow routeName="Mates" />
      </RowGroup>
      <SectionHeading title="At the Club" />
      <RowGroup>
        <MenuRow routeName="MyBookings" />
        <MenuRow routeName="Account" subtitle={account?.email ?? 'Only needed to book a court'} />
        {account?.role === 'manager' && (
          <MenuRow routeName="ManagerConsole" subtitle={account.club?.name} />
        )}
      </RowGroup>
      <RowGroup>
        <MenuRow routeName="Settings" />
      </RowGroup>
    </Screen>
  );
}
