import { useState } from 'react';

import { isActive } from '../../domain/reminders/reminderLists';
import {
  describeEmptyImport,
  describeImport,
  describeReadError,
  listAdditions,
} from '../../format/backupMessages';
import { useToday } from '../../hooks/useClock';
import { useEnableNotifications } from '../../hooks/useReminderSync';
import { useServices } from '../../services/ServicesContext';
import { applyImport, prepareImport, type ImportPlan } from '../../stores/backup';
import { useReloadStores, useStores } from '../../stores/StoresContext';
import { useShowToast } from '../Toast';

const WRITE_FAILURE_MESSAGE =
  'The import stopped because this phone could not save it. Free up space, then import the file again.';

const NO_PERMISSION_MESSAGE =
  'Backup imported · Notifications are off, so its reminders stay silent';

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
  const { clock, dialogs, files } = useServices();
  const today = useToday();
  const showToast = useShowToast();
  const enableNotifications = useEnableNotifications();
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

    // An import from the welcome screen skips the onboarding step that asks for the permission.
    const hasActiveReminder = plan.records.reminder.some((reminder) =>
      isActive(reminder, clock.getNow()),
    );
    const isPermissionMissing =
      hasActiveReminder && (await enableNotifications()).permission !== 'granted';
    await reloadStores();
    showToast({ message: isPermissionMissing ? NO_PERMISSION_MESSAGE : 'Backup imported' });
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
