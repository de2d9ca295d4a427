import { TEST_LOGINS } from '@tanteo/dev-server';
import { screen } from '@testing-library/react-native';

import { startBookingServer } from './bookingServer';
import { createFakeClock, TEST_NOW } from './fakes/fakeServices';
import { renderApp } from './renderApp';
import { enterText, openTab, pressButton, pressByRole } from './userActions';

/** The sample club nearest to the fake position. */
export const CLUB_NAME = 'Pádel La Bandeja';

/** Friday 8 January, 09:00 in Madrid: the club's first slot after `TEST_NOW`. */
export const FIRST_SLOT_START = '2027-01-08T08:00:00.000Z';

/** Opens Find Courts, signed out, against a server with the sample clubs. */
export async function renderFindCourts(serviceOverrides = {}) {
  const server = await startBookingServer();
  const services = await renderApp({ ...server.services, ...serviceOverrides });
  await openTab('Courts');
  return { server, services };
}

export async function findListedClubNames() {
  const bookButtons = await screen.findAllByLabelText(/^Book /);
  return bookButtons.map(({ props }) => props.accessibilityLabel.replace('Book ', ''));
}

export async function searchPostalCode(postalCode: string) {
  await enterText('Postal code', postalCode);
  await pressButton('Find Clubs');
}

/** Starts a server and signs in a player who has no bookings. */
export async function startWithPlayer(now = TEST_NOW) {
  const server = await startBookingServer({ clock: createFakeClock(now) });
  return { server, player: await server.signIn(TEST_LOGINS.secondPlayer) };
}

export function renderPlayerApp(player, records = {}) {
  return renderApp({ ...player.services, records: { ...player.records, ...records } });
}

/** Books Court 1 of `CLUB_NAME` without the app. */
export async function createBooking({ api }, start = FIRST_SLOT_START) {
  const { clubs } = await api.searchClubs({ postal: '28001', country: 'ES' });
  const { courts } = await api.getClub(clubs.find(({ name }) => name === CLUB_NAME).id);
  return api.createBooking({ courtId: courts[0].id, start });
}

/** Opens Booking Confirm for Court 1 at `FIRST_SLOT_START`. */
export async function chooseFirstSlot() {
  await openTab('Courts');
  await pressButton(`Book ${CLUB_NAME}`);
  await pressButton('Court 1, 09:00, free');
}

export async function openMyBookings() {
  await openTab('Courts');
  await pressButton('My Bookings');
}

/** Completes the open Sign In screen. */
export async function completeSignIn(server, email: string) {
  await enterText('Email', email);
  await pressButton('Send Code');
  await screen.findByLabelText('Code');
  await enterText('Code', server.getSignInCode(email));
}

/** Takes the offer of a match for a booking, and returns to the screen that made it. */
export async function saveLinkedMatch() {
  await pressButton('Create Match');
  await pressButton(/^Opponent 1:/);
  await pressByRole('radio', 'Ana');
  await pressButton(/^Opponent 2:/);
  await pressByRole('radio', 'Pablo');
  await pressButton('Save Match');
  await pressButton('Back');
}
