import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './app';

/** Presses Import Backup, on the welcome or in Settings, and picks `file`. */
export async function importBackup(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import Backup/);
  await (await fileChooser).setFiles(file);
}
