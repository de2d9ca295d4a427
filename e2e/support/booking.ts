import { expect, type Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { getVisibleText, openTab, pressButton, pressByRole } from './app';
import { completeSignIn } from './signIn';

/** Computed once, so that every page of a test chooses the same day, also across midnight. */
const BOOKING_DAY_LABEL = format(addDays(new Date(), 3), 'EEEE d MMMM');

/** The Courts tab must be on Find Courts. */
export async function openClub(page: Page, clubName: string) {
  await openTab(page, 'Courts');
  await pressButton(page, `Book ${clubName}`);
}

export async function chooseBookingDay(page: Page) {
  await pressByRole(page, 'radio', BOOKING_DAY_LABEL);
}

export async function chooseFreeSlot(page: Page) {
  await chooseBookingDay(page);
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
  await chooseFreeSlot(page);
  await signInToBook(page, email);
  await confirmBooking(page);
}

/** The Courts tab must be on Find Courts. My Bookings refreshes each time that it opens. */
export async function openMyBookings(page: Page) {
  await openTab(page, 'Courts');
  await pressButton(page, 'My Bookings');
}

/** Waits until the toast has appeared and gone, so that it covers nothing in a screenshot. */
export async function waitForToast(page: Page, message: string) {
  await expect(getVisibleText(page, message)).not.toHaveCount(0);
  await expect(getVisibleText(page, message)).toHaveCount(0);
}
