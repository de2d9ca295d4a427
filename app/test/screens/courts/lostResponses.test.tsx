import { TEST_LOGINS } from '@tanteo/dev-server';
import { act, screen } from '@testing-library/react-native';

import { chooseFirstSlot, createBooking, renderPlayerApp, startWithPlayer } from '../../courts';
import { delayResponses, refuseConnections } from '../../networkFailures';
import { flushUpdates, pressButton } from '../../userActions';

const RETRY_INTERVAL_MS = 15_000;
const UNCONFIRMED_MESSAGE = /^No confirmation arrived, but the court may be booked/;

/** The server makes the booking, and the connection fails before its response arrives. */
async function confirmWithoutResponse({ isServerReachableAfter = false } = {}) {
  const { server, player } = await startWithPlayer();
  const services = await renderPlayerApp(player);
  await chooseFirstSlot();
  if (!isServerReachableAfter) refuseConnections(server);
  server.beforeAppRequest.mockImplementationOnce(async () => {
    await createBooking(player);
    throw new Error('Connection reset');
  });
  await pressButton('Confirm Booking');
  return { server, player, services };
}

describe('a booking whose response was lost', () => {
  test('is shown at once when the server is reachable', async () => {
    await confirmWithoutResponse({ isServerReachableAfter: true });

    expect(await screen.findByText('Court Booked')).toBeOnTheScreen();
  });

  test('is reported as unconfirmed, not as failed', async () => {
    await confirmWithoutResponse();

    expect(await screen.findByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
  });

  test('stays unconfirmed when the phone goes offline', async () => {
    const { services } = await confirmWithoutResponse();

    act(() => services.network.setOnline(false));

    expect(await screen.findByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
  });

  test('is shown without a tap when the server returns', async () => {
    const { server } = await confirmWithoutResponse();
    server.beforeAppRequest.mockReset();

    await flushUpdates(RETRY_INTERVAL_MS);

    expect(await screen.findByText('Court Booked')).toBeOnTheScreen();
  });

  test('is not made twice by Try Again', async () => {
    const { server, player } = await confirmWithoutResponse();
    server.beforeAppRequest.mockReset();

    await pressButton('Try Again');
    await screen.findByText('Court Booked');

    expect((await player.api.listBookings()).bookings).toHaveLength(1);
  });
});

test('a refusal that arrives after the player has gone back is shown in a dialog', async () => {
  const { server, player } = await startWithPlayer();
  const { apiConnection, releaseResponses } = delayResponses(player.services, '/bookings');
  const services = { ...player.services, apiConnection };
  const { dialogs } = await renderPlayerApp({ ...player, services });
  dialogs.confirm.mockResolvedValue(false);
  await chooseFirstSlot();
  await createBooking(await server.signIn(TEST_LOGINS.player));
  await pressButton('Confirm Booking');
  await pressButton('Back');

  await releaseResponses();

  expect(dialogs.confirm.mock.lastCall).toMatchObject([
    { title: 'Booking Not Confirmed', message: 'Slot just taken' },
  ]);
});
