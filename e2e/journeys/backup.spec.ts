import { expect } from '@playwright/test';

import { getVisibleText, openApp, openTab, pressButton, test } from '../support/app';
import { importBackup } from '../support/backup';

test('a player exports a season, erases the phone and imports the file', async ({ page }) => {
  await openApp(page, { scenario: 'season' });
  await openTab(page, 'Profile');
  await pressButton(page, /^Settings/);

  const download = page.waitForEvent('download');
  await pressButton(page, /^Export Backup/);
  const backupPath = await (await download).path();

  await pressButton(page, /^Erase All Data/);
  await expect(getVisibleText(page, 'Get Started')).toBeVisible();

  await importBackup(page, backupPath);
  await openTab(page, 'Profile');
  await expect(page.getByLabel('Matches: 150')).toBeVisible();
});
