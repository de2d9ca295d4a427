import { TEST_LOGINS } from '@tanteo/dev-server';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, subMinutes } from 'date-fns';

import { returnToForeground } from '../../appState';
import {
  chooseFirstSlot,
  CLUB_NAME,
  completeSignIn,
  createBooking,
  FIRST_SLOT_START,
  renderFindCourts,
  renderPlayerApp,
  saveLinkedMatch,
  startWithPlayer,
} from '../../courts';
import { readStoredRecords } from '../../renderApp';
import { pressButton, pressByRole } from '../../userActions';

describe('Club Detail', () => {
  async function renderClubDetail(clubName = CLUB_NAME) {
    await renderFindCourts();
    await pressButton(`Book ${clubName}`);
  }

  test('opens on the first day that has a free slot', async () => {
    await renderClubDetail();

    expect(await screen.findByLabelText('Friday 8 January')).toBeChecked();
  });

  test('says which facilities the club has', async () => {
    await renderClubDetail('Azotea Retiro Pádel');

    expect(screen.getByLabelText('Lighting: yes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Showers: no')).toBeOnTheScreen();
  });

  test('says so when a day has no slots left', async () => {
    await renderClubDetail();

    await pressByRole('radio', 'Thursday 7 January');

    expect(screen.getByText('No Slots on This Day')).toBeOnTheScreen();
  });

  test('pages to the end of the 14-day window and no further', async () => {
    await renderClubDetail();

    await pressButton('Next Week');
    await pressButton('Next Week');

    expect(await screen.findByLabelText('Court 1, 21:00, free')).toBeEnabled();
    expect(screen.getByLabelText('Thursday 21 January')).toBeChecked();
    expect(screen.getByLabelText('Friday 22 January')).toBeDisabled();
    expect(screen.getByLabelText('Next Week')).toBeDisabled();
  });

  test('shows Friday morning at a club in Auckland while it is Thursday noon on the phone', async () => {
    await renderClubDetail('Pōhutukawa Padel');

    const [firstSlot] = await screen.findAllByLabelText(/^Court 1, /);

    expect(firstSlot).toHaveTextContent('10:00');
    expect(screen.getByLabelText('Friday 8 January')).toBeChecked();
    expect(screen.getByText('Times are local to Auckland.')).toBeOnTheScreen();
  });
});

describe('Booking Confirm', () => {
  async function renderBookingConfirm(now?: Date) {
    const { server, player } = await startWithPlayer(now);
    const services = await renderPlayerApp(player);
    await chooseFirstSlot();
    return { server, player, services };
  }

  test("shows the court, and the slot in the club's time", async () => {
    await renderBookingConfirm();

    expect(screen.getByText('Pádel La Bandeja, Court 1')).toBeOnTheScreen();
    expect(screen.getByText('09:00–10:30')).toBeOnTheScreen();
    expect(screen.getByText('Fri 8 Jan · Indoor · Madrid time')).toBeOnTheScreen();
  });

  test('states the terms', async () => {
    await renderBookingConfirm();

    expect(screen.getByText('payment at club')).toBeOnTheScreen();
    expect(screen.getByText('Up to 2 h before the start')).toBeOnTheScreen();
    expect(screen.getByText('The club sees your email')).toBeOnTheScreen();
  });

  test('warns that a slot within 2 h cannot be cancelled', async () => {
    await renderBookingConfirm(subMinutes(FIRST_SLOT_START, 119.5));

    expect(screen.getByText(/within 2 h, so the booking cannot be cancelled/)).toBeOnTheScreen();
  });

  test('returns to the chosen slot after sign-in', async () => {
    const { server } = await renderFindCourts();
    await chooseFirstSlot();
    await pressButton('Sign In to Book');

    await completeSignIn(server, TEST_LOGINS.secondPlayer);

    expect(await screen.findByLabelText('Confirm Booking')).toBeEnabled();
    expect(screen.getByText('09:00–10:30')).toBeOnTheScreen();
  });

  test('sends one request for a double tap on Confirm', async () => {
    const { server } = await renderBookingConfirm();
    const confirmButton = screen.getByLabelText('Confirm Booking');

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await screen.findByText('Court Booked');

    expect(server.appRequests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });

  test('names the limit when a fourth booking is refused', async () => {
    const { player } = await renderBookingConfirm();
    for (const dayCount of [1, 2, 3]) {
      await createBooking(player, addDays(FIRST_SLOT_START, dayCount).toISOString());
    }

    await pressButton('Confirm Booking');

    expect(await screen.findByText(/^You can hold 3 upcoming bookings/)).toBeOnTheScreen();
  });

  test('asks for sign-in again when the session has ended', async () => {
    const { player } = await renderBookingConfirm();
    await player.api.signOut();

    await pressButton('Confirm Booking');

    expect(await screen.findByLabelText('Sign In to Book')).toBeEnabled();
  });

  test('does not report a cached booking that the club has cancelled as booked', async () => {
    const { server, player } = await startWithPlayer();
    const booking = await createBooking(player);
    await renderPlayerApp(player);
    await screen.findByText('Pádel La Bandeja, Court 1');
    const manager = await server.signIn(TEST_LOGINS.manager);
    await manager.api.cancelClubBooking(booking.id, { reason: 'Rain' });

    await chooseFirstSlot();

    expect(screen.getByLabelText('Confirm Booking')).toBeEnabled();
  });

  test('lets the player take both the match and the reminder that it offers', async () => {
    const { player, services } = await renderBookingConfirm();
    await pressButton('Confirm Booking');

    await saveLinkedMatch();
    await pressButton('Set Reminder');
    await pressButton(/^Save/);

    const [{ id: bookingId }] = (await player.api.listBookings()).bookings;
    expect(readStoredRecords(services, 'match')).toMatchObject([
      { bookingId, startAt: FIRST_SLOT_START },
    ]);
    expect(readStoredRecords(services, 'reminder')).toMatchObject([
      { bookingId, fireAt: FIRST_SLOT_START },
    ]);
  });

  test("marks the slot as the player's own in the grid", async () => {
    await renderBookingConfirm();
    await pressButton('Confirm Booking');

    await pressButton('Back');

    expect(await screen.findByLabelText('Court 1, 09:00, yours')).toBeDisabled();
  });

  test('shows the reason when the club cancels the booking that it just made', async () => {
    const { server, player } = await renderBookingConfirm();
    await pressButton('Confirm Booking');
    const [booking] = (await player.api.listBookings()).bookings;
    const manager = await server.signIn(TEST_LOGINS.manager);
    await manager.api.cancelClubBooking(booking.id, { reason: 'Rain' });

    await returnToForeground();

    expect(await screen.findByText('Cancelled by the club: Rain')).toBeOnTheScreen();
  });

  test('leads to My Bookings on Done', async () => {
    await renderBookingConfirm();
    await pressButton('Confirm Booking');

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'My Bookings' })).toBeOnTheScreen();
    expect(screen.getByText('Pádel La Bandeja, Court 1')).toBeOnTheScreen();
  });
});
