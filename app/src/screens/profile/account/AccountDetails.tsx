import type { Account } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { useShowToast } from '../../../components/Toast';
import { useAccountActions } from '../../../hooks/useAccountActions';
import { useSubmission } from '../../../hooks/useSubmission';
import { useTabNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import type { ConfirmOptions } from '../../../services/types';
import { signOut } from '../../../stores/account';
import { useStores } from '../../../stores/StoresContext';
import { PrivacyTip } from './PrivacyTip';
import { TransferClubSheet } from './TransferClubSheet';

const ROLE_LABELS: Record<Account['role'], string> = { player: 'Player', manager: 'Club manager' };

const DELETE_CONFIRMATION: ConfirmOptions = {
  title: 'Delete Your Account?',
  message:
    'Your account, your booking history and your upcoming bookings with their reminders are lost for good. Your matches, statistics, journal and gear stay on this phone.',
  confirmLabel: 'Delete Account',
  isDestructive: true,
};

export function AccountDetails({ account }: { account: Account }): ReactNode {
  const { email, role, club } = account;
  const navigation = useTabNavigation();
  const stores = useStores();
  const services = useServices();
  const showToast = useShowToast();
  const { deleteAccount } = useAccountActions(account);
  const { error, submitRequest } = useSubmission('Account Not Deleted');
  const [transfer, setTransfer] = useState<{ isForDeletion: boolean } | null>(null);

  async function handleDelete(): Promise<void> {
    if (club) {
      setTransfer({ isForDeletion: true });
    } else if (await services.dialogs.confirm(DELETE_CONFIRMATION)) {
      await submitRequest(async () => {
        await deleteAccount();
        showToast({ message: 'Your account was deleted.' });
      });
    }
  }

  return (
    <>
      <Card style={styles.identity}>
        <Avatar name={email} size={64} isHighlighted />
        <AppText variant="headline" align="center" style={styles.email}>
          {email}
        </AppText>
        <Pill label={ROLE_LABELS[role]} tone="accent" />
      </Card>
      <RowGroup>
        <ListRow
          icon="calendar"
          title="My Bookings"
          onPress={() => navigation.navigate('MyBookings')}
        />
        {club && (
          <ListRow
            icon="business"
            title="Club Manager Console"
            subtitle={club.name}
            onPress={() => navigation.navigate('ManagerConsole')}
          />
        )}
        {club && (
          <ListRow
            icon="swap-horizontal"
            title="Hand Over Club"
            onPress={() => setTransfer({ isForDeletion: false })}
          />
        )}
      </RowGroup>
      <PrivacyTip />
      <Button
        variant="neutral"
        icon="log-out-outline"
        label="Sign Out"
        onPress={() => signOut(stores, services)}
      />
      <SubmitButton variant="danger" label="Delete Account" error={error} onPress={handleDelete} />
      {club && transfer && (
        <TransferClubSheet
          account={account}
          clubName={club.name}
          isForDeletion={transfer.isForDeletion}
          onClose={() => setTransfer(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  // Stretching gives an address without spaces a width to wrap at.
  email: { alignSelf: 'stretch' },
});
