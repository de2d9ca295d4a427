import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { BlockingProgress } from '../../../components/backup/BlockingProgress';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/RowGroup';
import { useServices } from '../../../services/ServicesContext';
import type { ConfirmOptions } from '../../../services/types';
import { eraseData } from '../../../stores/eraseData';
import { useReloadStores, useStores } from '../../../stores/StoresContext';
import { ActionRow } from './ActionRow';

const ERASE_CONFIRMATION: ConfirmOptions = {
  title: 'Erase All Data?',
  message:
    'Your profile, mates, matches, progress, journal, gear and reminders are deleted from this phone. Only a backup can bring them back.\n\nYou are also signed out. Your account and your court bookings are not deleted.',
  confirmLabel: 'Erase',
  isDestructive: true,
};

const ERASE_FAILURE_MESSAGE =
  "Some data is still here because this phone's storage did not respond. Try again.";

export function EraseAction(): ReactNode {
  const stores = useStores();
  const reloadStores = useReloadStores();
  const services = useServices();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');

  async function handleErase(): Promise<void> {
    if (!(await services.dialogs.confirm(ERASE_CONFIRMATION))) return;

    setStatus('erasing');
    try {
      await eraseData(stores, services);
    } catch {
      return setStatus('failed');
    }
    setStatus('idle');
    await reloadStores();
    queryClient.clear();
  }

  return (
    <>
      {status === 'failed' && <Banner tone="danger" message={ERASE_FAILURE_MESSAGE} />}
      <RowGroup>
        <ActionRow
          icon="trash"
          title="Erase All Data"
          subtitle="Start again on this phone"
          isDestructive
          onPress={handleErase}
        />
      </RowGroup>
      {status === 'erasing' && <BlockingProgress title="Erasing Your Data" />}
    </>
  );
}
