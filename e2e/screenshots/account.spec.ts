import { expect, type Page } from '@playwright/test';

import { API_URL, createClub } from '../support/api';
import { getVisibleText, openApp, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openAccount, openManagerConsole } from '../support/signIn';

/** Manages a sample club with 8 courts. Four sign-ins, one a project, stay within the code limit. */
const BUSY_CLUB_MANAGER_EMAIL = 'manager4@tanteo.test';

function createEmail(name: string) {
  return `${name}.${test.info().project.name}@tanteo.test`;
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await captureScreen(page, name, 1);
  await pressButton(page, 'Close');
}

async function saveHours(page: Page, buttonName: string) {
  const toast = page.getByRole('alert').filter({ hasText: 'Hours saved.' });
  await pressButton(page, buttonName);
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
}

test('Account and Sign In while signed out', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openAccount(page);
  await captureScreen(page, 'account-signed-out', 1);

  await pressButton(page, 'Sign In');
  await captureScreen(page, 'account-sign-in', 1);
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmail('marta'));
  await pressButton(page, 'Send Code');
  await page.getByRole('textbox', { name: 'Code' }).fill('4821');
  await captureScreen(page, 'account-code', 1);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('textbox', { name: 'Code' }).fill('482 175');
  await expect(getVisibleText(page, /could not be reached/)).toBeVisible();
  await captureScreen(page, 'account-code-error', 1);
});

test('the console of a busy club', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openManagerConsole(page, BUSY_CLUB_MANAGER_EMAIL);
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();
  await expect(getVisibleText(page, 'Occupancy')).toBeVisible();
  await captureScreen(page, 'manager-bookings', 2);
  await captureSheet(page, /^Cancel /, 'manager-cancel');
  await captureSheet(page, /^Unblock /, 'manager-unblock');
  await pressByRole(page, 'radio', 'Block a Slot');
  await captureScreen(page, 'manager-free-slots', 1);
  await captureSheet(page, /, free$/, 'manager-block');

  await pressByRole(page, 'tab', 'Courts');
  await captureScreen(page, 'manager-courts', 1);
  await captureSheet(page, /^Court 1,/, 'manager-court-editor');

  await pressByRole(page, 'tab', 'Hours');
  await pressButton(page, 'Add Hours');
  for (const name of ['All Courts', 'All Days', 'Sat', 'Sun']) {
    await pressByRole(page, 'checkbox', name);
  }
  await page.getByLabel('Opens').fill('10:30');
  await page.getByLabel('Closes').fill('01:00');
  await captureScreen(page, 'manager-hours-editor', 2);
  await saveHours(page, 'Replace Hours');
  await captureScreen(page, 'manager-hours', 1);

  await pressByRole(page, 'tab', 'Club');
  await captureScreen(page, 'manager-club', 3);

  await pressButton(page, 'Back');
  await captureScreen(page, 'account-manager', 2);
  await captureSheet(page, 'Delete Account', 'account-hand-over');
});

test('the console of a new club with long names and a 12-hour clock', async ({ page }) => {
  const managerEmail = createEmail('maria.fernandez.de.cordoba');
  await createClub('Real Club de Pádel de la Dehesa del Rey', managerEmail);
  await openApp(page, { scenario: 'newPlayer', region: 'US' });
  await openManagerConsole(page, managerEmail);
  await expect(getVisibleText(page, 'Add Your Courts')).toBeVisible();
  for (const tab of ['Bookings', 'Hours', 'Courts']) {
    await pressByRole(page, 'tab', tab);
    await captureScreen(page, `manager-new-${tab.toLowerCase()}`, 1);
  }

  await pressButton(page, 'Add Court');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Pista Central Fernández de Córdoba Norte');
  await pressButton(page, 'Save Court');
  await expect(getVisibleText(page, 'Set hours for 1 court')).toBeVisible();
  await captureScreen(page, 'manager-long-courts', 1);
  await pressButton(page, /Set hours for 1 court/);
  await captureScreen(page, 'manager-long-hours-editor', 1);
  await saveHours(page, 'Save Hours');
  await pressByRole(page, 'tab', 'Hours');
  await captureScreen(page, 'manager-long-hours', 2);

  await pressByRole(page, 'tab', 'Bookings');
  await expect(getVisibleText(page, 'Occupancy')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'manager-offline', 1);
  await pressButton(page, 'Next Week');
  await captureScreen(page, 'manager-error', 1);
});
