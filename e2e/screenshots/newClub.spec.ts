import { expect, type Page } from '@playwright/test';

import { createClub } from '../support/api';
import { getVisibleText, openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { chooseBookingDay, chooseFreeSlot, confirmBooking, waitForToast } from '../support/booking';
import { captureScreen } from '../support/captureScreen';
import { createProjectEmail, openManagerConsole } from '../support/signIn';

const CLUB_NAME = 'Real Club de Pádel Dehesa de Montecarmel';
const COURT_NAME = 'Pista Central Fernández de Córdoba Norte';

async function captureSetup(page: Page) {
  await expect(getVisibleText(page, 'Add Your Courts')).toBeVisible();
  for (const tab of ['Bookings', 'Hours', 'Courts']) {
    await pressByRole(page, 'tab', tab);
    await captureScreen(page, `manager-new-${tab.toLowerCase()}`, 1);
  }
  await pressButton(page, 'Add Court');
  await page.getByRole('textbox', { name: 'Name' }).fill(COURT_NAME);
  await pressButton(page, 'Save Court');
  await waitForToast(page, 'Court saved.');
  await captureScreen(page, 'manager-long-courts', 1);
  await pressButton(page, /Set hours for 1 court/);
  await captureScreen(page, 'manager-long-hours-editor', 1);
  await pressButton(page, 'Save Hours');
  await waitForToast(page, 'Hours saved.');
  await pressByRole(page, 'tab', 'Hours');
  await captureScreen(page, 'manager-long-hours', 2);
}

async function captureBooking(page: Page) {
  await openTab(page, 'Courts');
  for (const name of ['Pádel La Bandeja', 'Azotea Retiro Pádel', CLUB_NAME]) {
    await pressByRole(page, 'checkbox', `Compare ${name}`);
  }
  await getVisibleText(page, CLUB_NAME).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'courts-long-list', 1);
  await pressButton(page, 'Compare 3 Clubs');
  await captureScreen(page, 'courts-long-compare', 1);
  await pressButton(page, `${CLUB_NAME}, Madrid`);
  await chooseFreeSlot(page);
  await captureScreen(page, 'courts-long-confirm', 1);
  await confirmBooking(page);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /, yours$/ })).toBeVisible();
  await captureScreen(page, 'courts-long-club', 1);
  await openTab(page, 'Home');
  await captureScreen(page, 'courts-long-up-next', 1);
  await pressButton(page, /Up next/i);
  await captureScreen(page, 'courts-long-bookings', 1);
}

async function captureManagerDay(page: Page) {
  await openTab(page, 'Profile');
  await pressByRole(page, 'tab', 'Bookings');
  await chooseBookingDay(page);
  await expect(getVisibleText(page, '1 booked')).toBeVisible();
  await captureScreen(page, 'manager-long-bookings', 2);
  await pressButton(page, /^Cancel /);
  await captureScreen(page, 'manager-long-cancel', 1);
  await pressButton(page, 'Close');
}

/** The projects share one server, so the club must leave the top of their lists. */
async function moveClubOutOfMadrid(page: Page) {
  await pressByRole(page, 'tab', 'Club');
  await page.getByRole('textbox', { name: 'Club name' }).fill('Club Austral');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('-60');
  await pressButton(page, 'Save Profile');
  await expect(page.getByRole('button', { name: 'Save Profile' })).toBeDisabled();
}

test('a new club with 40-character names, on a 12-hour clock', async ({ page }) => {
  const managerEmail = createProjectEmail('maria.fernandez.de.cordoba');
  await createClub(CLUB_NAME, managerEmail);
  await openApp(page, { scenario: 'newPlayer', region: 'US' });
  await openManagerConsole(page, managerEmail);

  await captureSetup(page);
  await captureBooking(page);
  await captureManagerDay(page);
  await moveClubOutOfMadrid(page);
});
