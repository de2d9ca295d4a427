import { TEST_LOGINS } from '@tanteo/dev-server';
import { screen } from '@testing-library/react-native';

import { chooseFirstSlot, createBooking, renderPlayerApp, startWithPlayer } from '../courts';
import { pressButton } from '../userActions';

async function renderContestedSlot() {
  const { server, player } = await startWithPlayer();
  const otherPlayer = await server.signIn(TEST_LOGINS.player);
  await renderPlayerApp(player);
  await chooseFirstSlot();
  return { player, otherPlayer };
}

test('gives the slot to the first of two players who confirm it', async () => {
  const { otherPlayer } = await renderContestedSlot();

  await pressButton('Confirm Booking');

  expect(await screen.findByText('Court Booked')).toBeOnTheScreen();
  await expect(createBooking(otherPlayer)).rejects.toThrow('Slot just taken');
});

test('shows "Slot just taken" to the second of two players who confirm it', async () => {
  const { player, otherPlayer } = await renderContestedSlot();
  await createBooking(otherPlayer);

  await pressButton('Confirm Booking');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await player.api.listBookings()).toEqual({ bookings: [] });
});

test('returns the second player to a grid in which the slot is taken', async () => {
  const { otherPlayer } = await renderContestedSlot();
  await createBooking(otherPlayer);
  await pressButton('Confirm Booking');

  await pressButton('Choose Another Slot');

  expect(await screen.findByLabelText('Court 1, 09:00, taken')).toBeDisabled();
});
