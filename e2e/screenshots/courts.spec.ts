import { expect } from '@playwright/test';

import { abortRequests, API_URL, stallRequests } from '../support/api';
import { getVisibleText, openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import {
  chooseBookingDay,
  chooseFreeSlot,
  openClub,
  openMyBookings,
  signInToBook,
} from '../support/booking';
import { captureScreen } from '../support/captureScreen';
import { completeSignIn, createProjectEmail } from '../support/signIn';

const COMPARED_CLUB_NAMES = ['Pádel La Bandeja', 'Club Doble Pared'];

test('Find Courts and Compare', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Courts');
  await expect(getVisibleText(page, 'Near You')).toBeVisible();
  await captureScreen(page, 'courts-list', 1);

  await pressButton(page, 'Filters');
  await pressByRole(page, 'radio', 'Indoor');
  await pressByRole(page, 'checkbox', 'Showers');
  await captureScreen(page, 'courts-filters', 1);
  await pressButton(page, 'Reset');
  await pressButton(page, /^Show/);

  for (const name of COMPARED_CLUB_NAMES) await pressByRole(page, 'checkbox', `Compare ${name}`);
  await pressButton(page, 'Compare 2 Clubs');
  await captureScreen(page, 'courts-compare');

  await stallRequests(page);
  await pressButton(page, 'Club Doble Pared, Madrid');
  await captureScreen(page, 'courts-club-loading', 1);
});

test('Find Courts without a server', async ({ page }) => {
  await abortRequests(page);
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Courts');
  await captureScreen(page, 'courts-failure');

  await page.unrouteAll();
  await pressButton(page, 'Try Again');
  await expect(getVisibleText(page, 'Near You')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'courts-offline', 1);
  await pressButton(page, /^Pádel La Bandeja/);
  await captureScreen(page, 'courts-club-offline', 1);
});

test('loading states and empty results', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openMyBookings(page);
  await captureScreen(page, 'courts-bookings-signed-out');
  await pressButton(page, 'Sign In');
  await completeSignIn(page, createProjectEmail('pablo'));
  await expect(getVisibleText(page, 'No Bookings Yet')).toBeVisible();
  await captureScreen(page, 'courts-bookings-empty');

  await pressButton(page, 'Find Courts');
  await expect(getVisibleText(page, 'Near You')).toBeVisible();
  await stallRequests(page);
  await pressButton(page, 'Filters');
  await pressByRole(page, 'radio', 'Indoor');
  await pressButton(page, /^Show /);
  await captureScreen(page, 'courts-loading', 1);

  // Some sample club matches every combination of filters.
  await page.route(`${API_URL}/clubs?*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), clubs: [] } });
  });
  await pressButton(page, /^Filters/);
  await pressByRole(page, 'radio', '8+');
  await pressButton(page, 'Show 0 Clubs');
  await captureScreen(page, 'courts-no-match');
});

test('postal code search, with miles and a 12-hour clock', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer', location: 'denied', region: 'US' });
  await openTab(page, 'Courts');
  await captureScreen(page, 'courts-location');
  await pressButton(page, 'Use My Location');
  await pressButton(page, 'Find Clubs');
  await captureScreen(page, 'courts-location-errors', 1);

  await pressButton(page, /^Country/);
  await page.getByLabel('Search countries').fill('united');
  await captureScreen(page, 'courts-country', 1);
  await pressByRole(page, 'radio', 'United Kingdom');
  await page.getByLabel('Postal code').fill('n1 7gu');
  await pressButton(page, 'Find Clubs');
  await captureScreen(page, 'courts-postal', 1);
  await pressButton(page, 'Book Towpath Padel Yard');
  await chooseBookingDay(page);
  await captureScreen(page, 'courts-club-abroad', 1);
});

test('Club Detail and Booking Confirm', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openClub(page, 'Pádel La Bandeja');
  await chooseBookingDay(page);
  await captureScreen(page, 'courts-club', 1);
  await chooseFreeSlot(page);
  await captureScreen(page, 'courts-confirm');
  await signInToBook(page, createProjectEmail('leo'));

  await page.route(`${API_URL}/bookings`, (route) =>
    route.fulfill({ status: 409, json: { code: 'slot_taken', message: 'Slot just taken' } }),
  );
  await pressButton(page, 'Confirm Booking');
  await expect(getVisibleText(page, 'Slot just taken')).toBeVisible();
  await captureScreen(page, 'courts-slot-taken', 1);
  await pressButton(page, 'Choose Another Slot');
  await chooseFreeSlot(page);

  await abortRequests(page);
  await pressButton(page, 'Confirm Booking');
  await captureScreen(page, 'courts-unconfirmed', 1);
  await page.unrouteAll();
  await pressButton(page, 'Try Again');
  await expect(getVisibleText(page, 'Court Booked')).toBeVisible();
  await captureScreen(page, 'courts-booked');
});

test('My Bookings', async ({ page }) => {
  await openApp(page, { scenario: 'longNames' });
  await openMyBookings(page);
  await pressButton(page, 'Sign In');
  await completeSignIn(page, 'ana@tanteo.test');
  await captureScreen(page, 'courts-bookings');
  await pressButton(page, /^Create Match/);
  await pressButton(page, /^Booking:/);
  await captureScreen(page, 'courts-booking-field', 1);
});
