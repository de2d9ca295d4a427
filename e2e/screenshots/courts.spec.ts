import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/api';
import { getVisibleText, openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import {
  chooseSlotNextWeek,
  confirmBooking,
  openClub,
  openMyBookings,
  signInToBook,
} from '../support/booking';
import { captureScreen } from '../support/captureScreen';
import { completeSignIn } from '../support/signIn';

const COMPARED_CLUB_NAMES = ['Pádel La Bandeja', 'Azotea Retiro Pádel', 'Pistas del Manzanares'];

test('Find Courts and Compare', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Courts');
  await expect(getVisibleText(page, 'Near You')).toBeVisible();
  await captureScreen(page, 'courts-list', 2);

  await pressButton(page, 'Filters');
  await pressByRole(page, 'radio', 'Indoor');
  await pressByRole(page, 'checkbox', 'Showers');
  await captureScreen(page, 'courts-filters', 1);
  await pressButton(page, 'Reset');
  await pressButton(page, /^Show/);

  for (const name of COMPARED_CLUB_NAMES) await pressByRole(page, 'checkbox', `Compare ${name}`);
  await captureScreen(page, 'courts-selection', 1);
  await pressButton(page, 'Compare 3 Clubs');
  await captureScreen(page, 'courts-compare');
});

test('Find Courts without a server', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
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
  await pressButton(page, 'Next Week');
  await captureScreen(page, 'courts-club-abroad', 1);
});

test('Club Detail and Booking Confirm', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openClub(page, 'Pádel La Bandeja');
  await captureScreen(page, 'courts-club', 1);
  await chooseSlotNextWeek(page);
  await captureScreen(page, 'courts-confirm');
  await signInToBook(page, `${randomUUID()}@tanteo.test`);
  await page.route(`${API_URL}/bookings`, (route) => route.abort());
  await pressButton(page, 'Confirm Booking');
  await captureScreen(page, 'courts-confirm-failure', 1);
  await page.unrouteAll();
  await confirmBooking(page);
  await captureScreen(page, 'courts-booked');
  await openTab(page, 'Home');
  await captureScreen(page, 'courts-up-next', 1);
});

test('My Bookings', async ({ page }) => {
  await openApp(page, { scenario: 'longNames' });
  await openMyBookings(page);
  await captureScreen(page, 'courts-bookings-signed-out');
  await pressButton(page, 'Sign In');
  await completeSignIn(page, 'ana@tanteo.test');
  await captureScreen(page, 'courts-bookings');
  await pressButton(page, /^Create Match/);
  await pressButton(page, /^Booking:/);
  await captureScreen(page, 'courts-booking-field', 1);
});
