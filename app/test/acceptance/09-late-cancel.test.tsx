import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import {
  createBooking,
  FIRST_SLOT_START,
  openMyBookings,
  renderPlayerApp,
  startWithPlayer,
} from '../courts';
import { pressButton } from '../userActions';

async function renderBookingStartingIn(minuteCount: number) {
  const { player } = await startWithPlayer(subMinutes(FIRST_SLOT_START, minuteCount));
  await createBooking(player);
  await renderPlayerApp(player);
  await openMyBookings();
  return player;
}

test('blocks cancelling 90 minutes before the start, and names the 2 h limit', async () => {
  const player = await renderBookingStartingIn(90);

  await pressButton('Cancel Booking');

  expect(screen.getByText(/^Bookings can be cancelled up to 2 h before/)).toBeOnTheScreen();
  expect(await player.api.listBookings()).toMatchObject({ bookings: [{ status: 'confirmed' }] });
});

test('allows cancelling exactly 2 h before the start', async () => {
  await renderBookingStartingIn(120);

  await pressButton('Cancel Booking');

  expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
});
