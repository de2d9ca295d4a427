import type { ReactNode } from 'react';

import { BlockingProgress } from '../../../components/backup/BlockingProgress';
import { useBackupImport } from '../../../components/backup/useBackupImport';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/RowGroup';
import { useFileShare } from '../../../hooks/useFileShare';
import { useServices } from '../../../services/ServicesContext';
import { createBackupFile } from '../../../stores/backup';
import { useStores } from '../../../stores/StoresContext';
import { ActionRow } from './ActionRow';

const EXPORT_FAILURE_MESSAGE =
  'The backup could not be exported. Free up space on this phone, then try again.';

export function BackupActions(): ReactNode {
  const stores = useStores();
  const { clock } = useServices();
  const { importBackup, isWriting, errorMessage } = useBackupImport();
  const { shareFile: exportBackup, hasFailed: hasExportFailed } = useFileShare(async (files) => {
    const { fileName, json } = await createBackupFile(stores, clock.getNow());
    await files.shareJson(fileName, json);
  });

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
          subtitle="Restore from a saved file"
          onPress={importBackup}
        />
      </RowGroup>
      {isWriting && <BlockingProgress title="Importing Backup" />}
    </>
  );
}
