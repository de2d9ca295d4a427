import { expect, type Page } from '@playwright/test';

import { abortRequests } from '../support/api';
import { getVisibleText, openApp, pressButton, pressByRole, test } from '../support/app';
import { waitForToast } from '../support/booking';
import { captureScreen } from '../support/captureScreen';
import { createProjectEmail, openAccount, openManagerConsole } from '../support/signIn';

/** Manages a sample club with 8 courts. Four sign-ins, one a project, stay within the code limit. */
const BUSY_CLUB_MANAGER_EMAIL = 'manager4@tanteo.test';

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await captureScreen(page, name, 1);
  await pressButton(page, 'Close');
}

async function chooseSecondDay(page: Page) {
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();
}

test('Account and Sign In while signed out', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openAccount(page);
  await captureScreen(page, 'account-signed-out', 1);

  await pressButton(page, 'Sign In');
  await captureScreen(page, 'account-sign-in', 1);
  await page.getByRole('textbox', { name: 'Email' }).fill(createProjectEmail('marta'));
  await pressButton(page, 'Send Code');
  await expect(getVisibleText(page, 'Check Your Email')).toBeVisible();
  await captureScreen(page, 'account-code', 1);

  await abortRequests(page);
  await page.getByRole('textbox', { name: 'Code' }).fill('482 175');
  await expect(getVisibleText(page, /could not be reached/)).toBeVisible();
  await captureScreen(page, 'account-code-error', 1);
});

test('the console of a busy club', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openManagerConsole(page, BUSY_CLUB_MANAGER_EMAIL);
  await chooseSecondDay(page);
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
  await page.getByLabel('Closes').blur();
  await captureScreen(page, 'manager-hours-editor', 2);
  await pressButton(page, 'Replace Hours');
  await waitForToast(page, 'Hours saved.');
  await captureScreen(page, 'manager-hours', 1);

  await pressByRole(page, 'tab', 'Club');
  await captureScreen(page, 'manager-club', 3);

  await pressByRole(page, 'tab', 'Bookings');
  await pressButton(page, 'Next Week');
  await expect(getVisibleText(page, 'No Bookings on This Day')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'manager-offline', 2);
  await chooseSecondDay(page);
  await captureScreen(page, 'manager-error', 1);

  await pressButton(page, 'Back');
  await captureScreen(page, 'account-manager', 2);
  await captureSheet(page, 'Delete Account', 'account-hand-over');
});
