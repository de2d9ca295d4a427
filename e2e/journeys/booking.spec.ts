import { expect, type Page } from '@playwright/test';

import { stallRequests } from '../support/api';
import {
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  pressByRole,
  test,
  watchPage,
} from '../support/app';
import { bookCourt, chooseFreeSlot, openClub, signInToBook } from '../support/booking';
import { saveNewMatch } from '../support/matches';

async function prepareBooking(page: Page, email: string) {
  await openApp(page, { scenario: 'newPlayer' });
  await openClub(page, 'Azotea Retiro Pádel');
  await chooseFreeSlot(page);
  await signInToBook(page, email);
}

async function confirmAndReadOutcome(page: Page) {
  await pressButton(page, 'Confirm Booking');
  return getVisibleText(page, /^(Court Booked|Slot just taken)$/).innerText();
}

test('one of two players who confirm the same slot gets it', async ({ page, browser }) => {
  const secondPage = await browser.newPage();
  const secondPageErrors = watchPage(secondPage);
  await prepareBooking(page, 'first@tanteo.test');
  await prepareBooking(secondPage, 'second@tanteo.test');

  const outcomes = await Promise.all([page, secondPage].map(confirmAndReadOutcome));

  expect(outcomes.sort()).toEqual(['Court Booked', 'Slot just taken']);
  expect(secondPageErrors).toEqual([]);
  await secondPage.close();
});

test('a player signs in, books, creates the linked match and cancels', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await bookCourt(page, 'El Globo Alto', 'marta@tanteo.test');

  await pressButton(page, /^Create Match/);
  await saveNewMatch(page, { partner: 'Leo', opponents: ['Ana', 'Pablo'] });
  await openTab(page, 'Home');
  const upNextCard = page.getByRole('button', { name: /Up next/i });
  await expect(upNextCard).toContainText(/El Globo Alto, Court 1.*with Leo/);

  await openTab(page, 'Courts');
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await pressButton(page, 'Cancel Booking');
  await expect(getVisibleText(page, 'Cancelled by you')).toBeVisible();

  await openTab(page, 'Home');
  await expect(upNextCard).toContainText('Against Ana & Pablo');
});

test("a map pin scrolls the list to its club's card", async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Courts');

  await pressButton(page, 'Map pin: El Globo Alto');

  await expect(page.getByLabel('Book El Globo Alto')).toBeInViewport();
});

test('a search that gets no response times out and shows the saved clubs', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Courts');
  await expect(page.getByLabel('Book El Globo Alto')).toBeEnabled();
  await stallRequests(page);

  await pressButton(page, 'Filters');
  await pressByRole(page, 'radio', 'Indoor');
  await pressButton(page, 'Show Clubs');

  await expect(getVisibleText(page, 'Offline – showing saved clubs')).toBeVisible();
  await expect(page.getByLabel('Book El Globo Alto')).toBeDisabled();
});
