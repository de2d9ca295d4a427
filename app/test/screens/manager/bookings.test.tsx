import { createEmptyClub } from '@tanteo/dev-server';
import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { delayResponses, refuseConnections } from '../../networkFailures';
import { enterText, flushUpdates, pressButton, pressByRole } from '../../userActions';
import { renderAccount, requestCode } from '../account/accountActions';
import { PLAYER_EMAIL, renderConsole, startClub } from './managedClub';

const REFETCH_INTERVAL_MS = 60_000;

async function renderFriday(manager, serviceOverrides = {}) {
  const services = await renderConsole(manager, 'Bookings', serviceOverrides);
  await pressByRole('radio', 'Friday 8 January');
  return services;
}

async function renderBookedFriday() {
  const club = await startClub();
  await club.player.api.createBooking(club.fridaySlot);
  await renderFriday(club.manager);
  return club;
}

describe('the day', () => {
  test("shows a booking at the club's time, with the player's email", async () => {
    await renderBookedFriday();

    expect(screen.getByText('18:00–19:30')).toBeOnTheScreen();
    expect(screen.getByText(PLAYER_EMAIL)).toBeOnTheScreen();
  });

  test('shows its occupancy', async () => {
    await renderBookedFriday();

    expect(screen.getByText('1 of 18 slots')).toBeOnTheScreen();
    expect(screen.getByLabelText('Occupancy: 6%')).toBeOnTheScreen();
  });

  test('gains a new booking within a minute', async () => {
    const { manager, player, fridaySlot } = await startClub();
    await renderFriday(manager);
    await player.api.createBooking(fridaySlot);

    await flushUpdates(REFETCH_INTERVAL_MS);

    expect(await screen.findByText(PLAYER_EMAIL)).toBeOnTheScreen();
  });

  test("shows an earlier week's booking, which cannot be cancelled", async () => {
    const { server, manager, player, fridaySlot } = await startClub();
    await player.api.createBooking(fridaySlot);
    server.services.clock.now = new Date('2027-01-15T10:00:00Z');
    await renderConsole(manager, 'Bookings');

    await pressButton('Previous Week');

    expect(screen.getByText(PLAYER_EMAIL)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Cancel/ })).not.toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('gives the player the reason', async () => {
    const { player } = await renderBookedFriday();
    await pressButton('Cancel Court 1, 18:00–19:30');

    await pressButton('Rain');
    await pressButton('Cancel Booking');

    expect(await screen.findByText('Cancelled by the club: Rain')).toBeOnTheScreen();
    expect((await player.api.listBookings()).bookings).toMatchObject([
      { cancellationReason: 'Rain' },
    ]);
  });

  test('needs a reason', async () => {
    await renderBookedFriday();
    await pressButton('Cancel Court 1, 18:00–19:30');

    await pressButton('Cancel Booking');

    expect(screen.getByText('Give the player a reason')).toBeOnTheScreen();
  });
});

describe('a sheet that is closed during its request', () => {
  async function closeSheetDuringCancellation({ isRefused }) {
    const { server, manager, player, fridaySlot } = await startClub();
    const { id } = await player.api.createBooking(fridaySlot);
    const { apiConnection, releaseResponses } = delayResponses(
      manager.services,
      `/club/bookings/${id}/cancel`,
    );
    const { dialogs } = await renderFriday(manager, { apiConnection });
    await pressButton('Cancel Court 1, 18:00–19:30');
    await pressButton('Rain');
    if (isRefused) server.beforeAppRequest.mockRejectedValueOnce(new Error('Connection refused'));
    await pressButton('Cancel Booking');
    await pressButton('Close');
    return { dialogs, releaseResponses };
  }

  test('reports success in a toast', async () => {
    const { releaseResponses } = await closeSheetDuringCancellation({ isRefused: false });

    await releaseResponses();

    expect(screen.getByText('Booking cancelled.')).toBeOnTheScreen();
  });

  test('reports a failure in a dialog', async () => {
    const { dialogs, releaseResponses } = await closeSheetDuringCancellation({ isRefused: true });
    dialogs.confirm.mockResolvedValue(false);

    await releaseResponses();

    expect(dialogs.confirm.mock.lastCall).toMatchObject([{ title: 'Booking Not Cancelled' }]);
  });

  test("sends the same values again on the dialog's Try Again", async () => {
    const { releaseResponses } = await closeSheetDuringCancellation({ isRefused: true });

    await releaseResponses();

    expect(await screen.findByText('Cancelled by the club: Rain')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test('holds a free slot with a note', async () => {
    const { manager } = await startClub();
    await renderFriday(manager);
    await pressByRole('radio', 'Block a Slot');
    await pressButton('Court 2, 10:30, free');

    await enterText('Note', 'Junior lesson');
    await pressButton('Block Slot');
    await pressByRole('radio', 'Schedule');

    expect(screen.getByText('Blocked: Junior lesson')).toBeOnTheScreen();
  });

  test('says when a player took the slot first', async () => {
    const { manager, player, fridaySlot } = await startClub();
    await renderFriday(manager);
    await pressByRole('radio', 'Block a Slot');
    await pressButton('Court 1, 18:00, free');
    await player.api.createBooking(fridaySlot);

    await pressButton('Block Slot');

    expect(screen.getByText('Slot just taken')).toBeOnTheScreen();
  });

  test('can be undone, which lets a player book', async () => {
    const { manager, player, fridaySlot } = await startClub();
    await manager.api.createBlock(fridaySlot);
    await renderFriday(manager);

    await pressButton('Unblock Court 1, 18:00–19:30');
    await pressButton('Unblock Slot');

    expect(await screen.findByText('No Bookings on This Day')).toBeOnTheScreen();
    expect(await player.api.createBooking(fridaySlot)).toMatchObject({ status: 'confirmed' });
  });
});

describe('the console', () => {
  test('loads on a second attempt after the server was down', async () => {
    const { server, manager } = await startClub();
    await renderAccount(manager);
    server.beforeAppRequest.mockRejectedValueOnce(new Error('Connection refused'));
    await pressButton(/^Club Manager Console/);

    await pressButton('Try Again');

    expect(screen.getByRole('tab', { name: 'Bookings' })).toBeOnTheScreen();
  });

  test('keeps the loaded day under a banner when the server stops', async () => {
    const { server } = await renderBookedFriday();
    refuseConnections(server);

    await returnToForeground();

    expect(screen.getByText('Offline – this may be out of date')).toBeOnTheScreen();
    expect(screen.getByText(PLAYER_EMAIL)).toBeOnTheScreen();
  });

  test('closes when the server reports that the club was handed over', async () => {
    const { manager } = await renderBookedFriday();
    await manager.api.transferClub({ email: PLAYER_EMAIL });

    await pressButton('Next Week');

    expect(await screen.findByText('You No Longer Manage a Club')).toBeOnTheScreen();
  });

  test("does not show one manager's cached club to the next", async () => {
    const { server } = await renderBookedFriday();
    const managerEmail = 'sur@example.test';
    await createEmptyClub(server.storage, { name: 'Club Sur', managerEmail });
    await pressButton('Back');
    await pressButton('Sign Out');
    await requestCode(managerEmail);
    await enterText('Code', server.getSignInCode(managerEmail));
    refuseConnections(server);

    await pressButton(/^Club Manager Console/);

    expect(screen.getByText('Club Not Loaded')).toBeOnTheScreen();
  });
});
