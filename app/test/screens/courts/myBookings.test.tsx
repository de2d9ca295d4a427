import { TEST_LOGINS } from '@tanteo/dev-server';
import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { buildBooking, buildBookingRecords } from '../../builders/bookings';
import { buildPlannedMatch } from '../../builders/matches';
import { buildReminder } from '../../builders/reminders';
import {
  completeSignIn,
  createBooking,
  openMyBookings,
  renderFindCourts,
  renderPlayerApp,
  startWithPlayer,
} from '../../courts';
import { readStoredRecords, renderApp } from '../../renderApp';
import { pressButton, pressByRole } from '../../userActions';

describe('My Bookings', () => {
  test('lists upcoming, then past bookings after sign-in', async () => {
    const { server } = await renderFindCourts();
    await pressButton('My Bookings');
    await pressButton('Sign In');

    await completeSignIn(server, TEST_LOGINS.player);

    const [upcoming, played, cancelled] = await screen.findAllByText(/Madrid time$/);
    expect(upcoming).toHaveTextContent(/^Sat 9 Jan/);
    expect(played).toHaveTextContent(/^Sat 2 Jan/);
    expect(cancelled).toHaveTextContent(/^Sat 26 Dec 2026/);
  });

  test('leads to Find Courts when there are no bookings', async () => {
    await renderPlayerApp((await startWithPlayer()).player);
    await openMyBookings();

    await pressButton('Find Courts');

    expect(await screen.findByText('Near You')).toBeOnTheScreen();
  });

  test("does not show another account's cached bookings", async () => {
    const { player } = await startWithPlayer();
    await renderApp({ records: { ...buildBookingRecords([buildBooking()]), ...player.records } });

    await openMyBookings();

    expect(await screen.findByText('Bookings Not Loaded')).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  async function renderLinkedBooking() {
    const { server, player } = await startWithPlayer();
    const { id: bookingId, start } = await createBooking(player);
    const services = await renderPlayerApp(player, {
      match: [buildPlannedMatch({ bookingId, startAt: start })],
      reminder: [buildReminder({ id: 'linked', bookingId }), buildReminder({ id: 'unlinked' })],
    });
    await openMyBookings();
    await screen.findByText('Match Created');
    return { server, services, bookingId };
  }

  async function cancelAsPlayer() {
    await pressButton('Cancel Booking');
  }

  async function cancelAsClub({ server, bookingId }) {
    const manager = await server.signIn(TEST_LOGINS.manager);
    await manager.api.cancelClubBooking(bookingId, { reason: 'Broken glass' });
    await returnToForeground();
  }

  test.each([
    ['player', cancelAsPlayer],
    ['club', cancelAsClub],
  ])('by the %s removes the reminder and unlinks the match', async (_party, cancelBooking) => {
    const context = await renderLinkedBooking();

    await cancelBooking(context);
    await screen.findByText(/^Cancelled by/);

    expect(readStoredRecords(context.services, 'reminder')).toMatchObject([{ id: 'unlinked' }]);
    expect(readStoredRecords(context.services, 'match')).toMatchObject([{ bookingId: null }]);
  });

  test('by the club shows its reason', async () => {
    await cancelAsClub(await renderLinkedBooking());

    expect(await screen.findByText('Cancelled by the club: Broken glass')).toBeOnTheScreen();
  });

  test('sends nothing when the player keeps the booking', async () => {
    const { server, services } = await renderLinkedBooking();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Cancel Booking');

    expect(server.appRequests.filter(({ method }) => method === 'POST')).toEqual([]);
  });
});

describe('Up next on Home', () => {
  test('shows a booking and its match as one', async () => {
    const booking = buildBooking();
    const match = buildPlannedMatch({ bookingId: booking.id, startAt: booking.start });

    await renderApp({ records: { ...buildBookingRecords([booking]), match: [match] } });

    expect(screen.getByRole('button', { name: /^Up next/ })).toHaveTextContent(
      /Up next · in 2 days.*Club Norte, Court 3.*10:30–12:00 · with Leo/,
    );
  });

  test('opens My Bookings for a booking without a match', async () => {
    await renderApp({ records: buildBookingRecords([buildBooking()]) });

    await pressButton(/^Up next/);

    expect(screen.getByRole('heading', { name: 'My Bookings' })).toBeOnTheScreen();
  });

  test('is absent when nothing is planned', async () => {
    await renderApp();

    expect(screen.queryByText(/^Up next/)).not.toBeOnTheScreen();
  });
});

describe('booking field in Match Editor', () => {
  test('shows the time of the chosen booking', async () => {
    await renderApp({ records: buildBookingRecords([buildBooking()]) });
    await pressButton('New Match');

    await pressButton('Booking: No booking');
    await pressByRole('radio', 'Club Norte, Court 3');

    expect(screen.getByText('Saturday 9 January · 10:30–12:00')).toBeOnTheScreen();
  });

  test('is absent when every booking is cancelled', async () => {
    await renderApp({ records: buildBookingRecords([buildBooking({ status: 'cancelled' })]) });

    await pressButton('New Match');

    expect(screen.queryByLabelText(/^Booking:/)).not.toBeOnTheScreen();
  });
});
