import { useState, type ReactNode } from 'react';

import { BlockingProgress } from '../../../components/backup/BlockingProgress';
import { useBackupImport } from '../../../components/backup/useBackupImport';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/RowGroup';
import { useServices } from '../../../services/ServicesContext';
import { createBackupFile } from '../../../stores/backup';
import { useStores } from '../../../stores/StoresContext';
import { ActionRow } from './ActionRow';

const EXPORT_FAILURE_MESSAGE =
  'The backup could not be exported. Free up space on this phone, then try again.';

export function BackupActions(): ReactNode {
  const stores = useStores();
  const { clock, files } = useServices();
  const { importBackup, isWriting, errorMessage } = useBackupImport();
  const [hasExportFailed, setHasExportFailed] = useState(false);

  async function exportBackup(): Promise<void> {
    setHasExportFailed(false);
    try {
      const { fileName, json } = await createBackupFile(stores, clock.getNow());
      await files.shareJson(fileName, json);
    } catch {
      setHasExportFailed(true);
    }
  }

  return (
    <>
      {hasExportFailed && <Banner tone="danger" message={EXPORT_FAILURE_MESSAGE} />}
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <RowGroup>
        <ActionRow
          icon="share"
          title="Export Backup"
          subtitle="Save all your data as one file"
          onPress={exportBackup}
        />
        <ActionRow
          icon="download"
          title="Import Backup"
          subtitle="Add what this phone lacks"
          onPress={importBackup}
        />
      </RowGroup>
      {isWriting && <BlockingProgress title="Importing Backup" />}
    </>
  );
}
