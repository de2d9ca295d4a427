import { expect, type Page } from '@playwright/test';

import { createClub, readLatestMail } from '../support/api';
import { getVisibleText, openApp, pressButton, pressByRole, test, watchPage } from '../support/app';
import { bookCourt, chooseBookingDay } from '../support/booking';
import { openManagerConsole } from '../support/signIn';

const CLUB_NAME = 'Pádel Las Vistillas';
const MANAGER_EMAIL = 'vistillas-manager@tanteo.test';
const PLAYER_EMAIL = 'vistillas-player@tanteo.test';

async function setUpClub(page: Page) {
  await pressButton(page, /^Add Your Courts/);
  for (const courtName of ['Court 1', 'Court 2']) {
    await pressButton(page, 'Add Court');
    await pressButton(page, 'Save Court');
    await expect(getVisibleText(page, courtName)).toBeVisible();
  }
  await pressButton(page, /Set hours for 2 courts/);
  await pressButton(page, 'Save Hours');
  await expect(getVisibleText(page, 'Indoor · 63 slots a week')).toHaveCount(2);
}

async function cancelFirstBooking(page: Page, reason: string) {
  await pressByRole(page, 'tab', 'Bookings');
  await chooseBookingDay(page);
  await expect(getVisibleText(page, PLAYER_EMAIL)).toBeVisible();
  await pressButton(page, 'Cancel Court 1, 09:00–10:30');
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await pressButton(page, 'Cancel Booking');
  await expect(getVisibleText(page, `Cancelled by the club: ${reason}`)).toBeVisible();
}

test("a player sees why a new club's manager cancelled the booking", async ({ page, browser }) => {
  await createClub(CLUB_NAME, MANAGER_EMAIL);
  await openApp(page, { scenario: 'newPlayer' });
  await openManagerConsole(page, MANAGER_EMAIL);
  await setUpClub(page);

  const playerPage = await browser.newPage();
  const playerErrors = watchPage(playerPage);
  await openApp(playerPage, { scenario: 'newPlayer' });
  await bookCourt(playerPage, CLUB_NAME, PLAYER_EMAIL);

  await cancelFirstBooking(page, 'A glass wall is cracked');

  await pressButton(playerPage, 'Done');
  await expect(
    getVisibleText(playerPage, 'Cancelled by the club: A glass wall is cracked'),
  ).toBeVisible();
  expect((await readLatestMail(PLAYER_EMAIL)).text).toContain('A glass wall is cracked');
  expect(playerErrors).toEqual([]);
  await playerPage.close();
});
