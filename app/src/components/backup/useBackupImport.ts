import { useState } from 'react';

import {
  describeEmptyImport,
  describeImport,
  describeReadError,
  listAdditions,
} from '../../format/backupMessages';
import { useToday } from '../../hooks/useClock';
import { useServices } from '../../services/ServicesContext';
import { applyImport, prepareImport, type ImportPlan } from '../../stores/backup';
import { useReloadStores, useStores } from '../../stores/StoresContext';
import { useShowToast } from '../Toast';

const WRITE_FAILURE_MESSAGE =
  'The import stopped because this phone could not save it. Free up space, then import the file again.';

type BackupImport = {
  /** Picks a file, validates it, asks, and adds its records. */
  importBackup: () => Promise<void>;
  /** The caller shows `BlockingProgress` meanwhile. */
  isWriting: boolean;
  errorMessage: string | null;
};

export function useBackupImport(): BackupImport {
  const stores = useStores();
  const reloadStores = useReloadStores();
  const { dialogs, files } = useServices();
  const today = useToday();
  const showToast = useShowToast();
  const [isWriting, setIsWriting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickPlan(): Promise<ImportPlan | null> {
    try {
      const file = await files.pickFile();
      return file && (await prepareImport(stores, file));
    } catch (error) {
      setErrorMessage(describeReadError(error));
      return null;
    }
  }

  async function writePlan(plan: ImportPlan): Promise<void> {
    setIsWriting(true);
    const isWritten = await applyImport(stores, plan);
    setIsWriting(false);
    if (!isWritten) return setErrorMessage(WRITE_FAILURE_MESSAGE);

    await reloadStores();
    showToast({ message: 'Backup imported.' });
  }

  async function importBackup(): Promise<void> {
    setErrorMessage(null);
    const plan = await pickPlan();
    if (!plan) return;
    if (listAdditions(plan).length === 0) return showToast({ message: describeEmptyImport(plan) });

    const isConfirmed = await dialogs.confirm({
      title: 'Import This Backup?',
      message: describeImport(plan, today),
      confirmLabel: 'Import',
    });
    if (isConfirmed) await writePlan(plan);
  }

  return { importBackup, isWriting, errorMessage };
}
