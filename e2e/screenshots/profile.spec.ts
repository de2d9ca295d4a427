import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { importBackup } from '../support/backup';
import { captureScreen } from '../support/captureScreen';

const FOREIGN_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') };

test('onboarding', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'onboarding-welcome');
  await importBackup(page, FOREIGN_FILE);
  await captureScreen(page, 'onboarding-import-error', 1);

  await pressButton(page, 'Get Started');
  await captureScreen(page, 'onboarding-details', 1);
  await page.getByLabel('Your name').fill('Marta');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-location');
  await pressButton(page, 'Not Now');
  await captureScreen(page, 'onboarding-notifications');
});

for (const scenario of ['newPlayer', 'season', 'longNames']) {
  test(`profile and mates: ${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    await openTab(page, 'Profile');
    await captureScreen(page, `profile-${scenario}`, scenario === 'season' ? 3 : 1);
    await pressButton(page, /^Mates/);
    await captureScreen(page, `mates-${scenario}`, 1);
  });
}

test('profile editor and mate editor', async ({ page }) => {
  await openApp(page, { scenario: 'season' });
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit Profile');
  await captureScreen(page, 'profile-editor');

  await pressButton(page, 'Back');
  await pressButton(page, /^Mates/);
  await pressButton(page, /^Edit Ana/);
  await page.getByLabel('Name', { exact: true }).fill('leo');
  await pressButton(page, 'Save');
  await captureScreen(page, 'mates-editor', 1);

  await pressButton(page, 'Back');
  await page.getByLabel('Search mates').fill('Zoe');
  await captureScreen(page, 'mates-no-results', 1);
});

test('settings', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Profile');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings', 2);

  await pressByRole(page, 'radio', 'Blue');
  await importBackup(page, FOREIGN_FILE);
  await captureScreen(page, 'settings-import-error', 1);
});
