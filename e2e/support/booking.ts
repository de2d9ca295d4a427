import { expect, type Page } from '@playwright/test';

import { getVisibleText, openTab, pressButton } from './app';
import { completeSignIn } from './signIn';

/** The Courts tab must be on Find Courts. */
export async function openClub(page: Page, clubName: string) {
  await openTab(page, 'Courts');
  await pressButton(page, `Book ${clubName}`);
}

/** Chooses the first free slot a week from today, which can be cancelled at any time of day. */
export async function chooseSlotNextWeek(page: Page) {
  await pressButton(page, 'Next Week');
  await page
    .getByRole('button', { name: /, free$/ })
    .first()
    .click();
}

export async function signInToBook(page: Page, email: string) {
  await pressButton(page, 'Sign In to Book');
  await completeSignIn(page, email);
}

export async function confirmBooking(page: Page) {
  await pressButton(page, 'Confirm Booking');
  await expect(getVisibleText(page, 'Court Booked')).toBeVisible();
}

/** Starts signed out, and ends on "Court Booked", whose Done button opens My Bookings. */
export async function bookCourt(page: Page, clubName: string, email: string) {
  await openClub(page, clubName);
  await chooseSlotNextWeek(page);
  await signInToBook(page, email);
  await confirmBooking(page);
}

/** The Courts tab must be on Find Courts. My Bookings refreshes each time that it opens. */
export async function openMyBookings(page: Page) {
  await openTab(page, 'Courts');
  await pressButton(page, 'My Bookings');
}
