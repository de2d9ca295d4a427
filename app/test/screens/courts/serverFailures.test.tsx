import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { buildCompletedMatch, buildPlannedMatch } from '../../builders/matches';
import {
  chooseFirstSlot,
  CLUB_NAME,
  createBooking,
  findListedClubNames,
  openMyBookings,
  renderFindCourts,
  renderPlayerApp,
  startWithPlayer,
} from '../../courts';
import { createFakeLocation } from '../../fakes/fakeLocation';
import { createFakeNetwork, TEST_NOW } from '../../fakes/fakeServices';
import { readPointScore, scorePoints } from '../../liveMatch';
import { refuseConnections } from '../../networkFailures';
import { renderApp, restartApp } from '../../renderApp';
import { flushUpdates, openTab, pressButton } from '../../userActions';

const RETRY_INTERVAL_MS = 15_000;

function stallRequests(server) {
  server.beforeAppRequest.mockImplementation(() => new Promise(noop));
}

describe('Find Courts', () => {
  async function renderSavedClubs() {
    const { server, services } = await renderFindCourts();
    await findListedClubNames();
    refuseConnections(server);
    await restartApp(services);
    await openTab('Courts');
    await screen.findByText('Offline – showing saved clubs');
    return { server, services };
  }

  test('disables Book on the saved clubs when the search fails', async () => {
    await renderSavedClubs();

    expect(screen.getByLabelText(`Book ${CLUB_NAME}`)).toBeDisabled();
  });

  test('recovers by itself when the server returns', async () => {
    const { server } = await renderSavedClubs();
    server.beforeAppRequest.mockReset();

    await flushUpdates(RETRY_INTERVAL_MS);

    await waitFor(() => expect(screen.getByLabelText(`Book ${CLUB_NAME}`)).toBeEnabled());
  });

  test('recovers at once when the network returns', async () => {
    const { server, services } = await renderSavedClubs();
    act(() => services.network.setOnline(false));
    server.beforeAppRequest.mockReset();

    act(() => services.network.setOnline(true));

    await waitFor(() => expect(screen.getByLabelText(`Book ${CLUB_NAME}`)).toBeEnabled());
  });

  test('keeps the saved clubs during a slow retry', async () => {
    const { server } = await renderSavedClubs();
    stallRequests(server);

    await pressButton('Retry');

    expect(screen.getByText('Offline – showing saved clubs')).toBeOnTheScreen();
  });

  test("opens a saved club's facilities without its slots", async () => {
    await renderSavedClubs();

    await pressButton(/^Pádel La Bandeja/);

    expect(await screen.findByText('Slots Not Loaded')).toBeOnTheScreen();
    expect(screen.getByText('4 indoor · 2 outdoor courts')).toBeOnTheScreen();
  });

  test('asks for a postal code on reconnection when there is no location to search from', async () => {
    const network = createFakeNetwork(false);
    await renderApp({ network, location: createFakeLocation('denied') });
    await openTab('Courts');
    await pressButton('Try Again');

    act(() => network.setOnline(true));

    expect(await screen.findByLabelText('Postal code')).toBeOnTheScreen();
  });

  test('reports the failure when no clubs are saved', async () => {
    await renderApp();

    await openTab('Courts');

    expect(await screen.findByText('Clubs Not Loaded')).toBeOnTheScreen();
  });
});

test('Confirm Booking is disabled while the phone is offline', async () => {
  const { player } = await startWithPlayer();
  const { network } = await renderPlayerApp(player);
  await chooseFirstSlot();

  act(() => network.setOnline(false));

  expect(screen.getByLabelText('Confirm Booking')).toBeDisabled();
});

test('My Bookings shows the saved bookings when the server is unreachable', async () => {
  const { server, player } = await startWithPlayer();
  await createBooking(player);
  const services = await renderPlayerApp(player);
  await screen.findByText('Pádel La Bandeja, Court 1');
  refuseConnections(server);
  await restartApp(services);

  await openMyBookings();

  expect(await screen.findByText('Offline – showing saved bookings')).toBeOnTheScreen();
  expect(screen.getByText('Pádel La Bandeja, Court 1')).toBeOnTheScreen();
});

describe.each([
  ['slow', stallRequests],
  ['stopped', refuseConnections],
])('with a %s server', (_condition, disruptServer) => {
  async function renderWithFailingRequests() {
    const { server, player } = await startWithPlayer();
    disruptServer(server);
    const plannedMatch = buildPlannedMatch({ id: 'planned', startAt: TEST_NOW.toISOString() });
    await renderPlayerApp(player, { match: [buildCompletedMatch(), plannedMatch] });
    await openTab('Courts');
  }

  test('a match can be scored', async () => {
    await renderWithFailingRequests();
    await openTab('Home');
    await pressButton(/^Up next/);
    await pressButton('Start Scoring');

    await scorePoints('uut');

    expect(readPointScore()).toBe('30–15');
  });

  test('Stats opens', async () => {
    await renderWithFailingRequests();

    await openTab('Stats');

    expect(screen.getByText('1 won · 0 lost')).toBeOnTheScreen();
  });
});
