import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { buildPlannedMatch } from '../../builders/matches';
import { buildReminder } from '../../builders/reminders';
import { delayResponses, refuseConnections, UNREACHABLE_MESSAGE } from '../../networkFailures';
import { readStoredRecords } from '../../renderApp';
import { enterText, pressButton } from '../../userActions';
import { FRIDAY_SLOT_START, PLAYER_EMAIL, startClub } from '../manager/managedClub';
import { renderSettings } from '../profile/settingsActions';
import { renderAccount } from './accountActions';

/** Renders Account for a player with one upcoming booking, its match and its reminder. */
async function renderBookedPlayer() {
  const { server, player, fridaySlot } = await startClub();
  const { id: bookingId } = await player.api.createBooking(fridaySlot);
  const records = {
    ...player.records,
    match: [buildPlannedMatch({ bookingId })],
    reminder: [buildReminder({ fireAt: FRIDAY_SLOT_START, bookingId })],
  };
  return { server, player, services: await renderAccount({ ...player, records }) };
}

async function submitTransfer(email: string) {
  await enterText("New manager's email", email);
  await pressButton('Hand Over');
}

describe('signing out', () => {
  test('ends the session on the server', async () => {
    const { player } = await renderBookedPlayer();

    await pressButton('Sign Out');

    await expect(player.api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('through Erase All Data ends the session on the server', async () => {
    const { player } = await startClub();
    await renderSettings({ ...player.services, records: player.records });

    await pressButton(/^Erase All Data/);

    await expect(player.api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('clears the token and the cached bookings while offline', async () => {
    const { server, services } = await renderBookedPlayer();
    refuseConnections(server);

    await pressButton('Sign Out');

    expect(screen.getByText('You Are Signed Out')).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBeNull();
    expect(readStoredRecords(services, 'bookingCache')).toEqual([]);
  });

  test('is not undone by a late account response', async () => {
    const { player } = await startClub();
    const { apiConnection, releaseResponses } = delayResponses(player.services, '/account');
    await renderAccount(player, { apiConnection });
    await pressButton('Sign Out');

    await releaseResponses();

    expect(screen.getByText('You Are Signed Out')).toBeOnTheScreen();
  });

  test('follows a 401, and keeps the personal records', async () => {
    const { player, services } = await renderBookedPlayer();
    await player.api.signOut();

    await returnToForeground();

    expect(screen.getByText('You Are Signed Out')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'match')).toHaveLength(1);
    expect(readStoredRecords(services, 'reminder')).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  test('removes it from the server and signs out', async () => {
    const { player } = await renderBookedPlayer();

    await pressButton('Delete Account');

    expect(screen.getByText('You Are Signed Out')).toBeOnTheScreen();
    await expect(player.api.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('keeps the personal records, with the match unlinked', async () => {
    const { services } = await renderBookedPlayer();

    await pressButton('Delete Account');

    expect(readStoredRecords(services, 'match')).toEqual([buildPlannedMatch({ bookingId: null })]);
    expect(readStoredRecords(services, 'mate')).toHaveLength(3);
    expect(readStoredRecords(services, 'profile')).toHaveLength(1);
  });

  test("removes an upcoming booking's reminder", async () => {
    const { services } = await renderBookedPlayer();

    await pressButton('Delete Account');

    expect(readStoredRecords(services, 'reminder')).toEqual([]);
  });

  test('does nothing when the confirmation is declined', async () => {
    const { player, services } = await renderBookedPlayer();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Delete Account');

    expect(await player.api.getAccount()).toMatchObject({ email: PLAYER_EMAIL });
  });

  test('shows the error and keeps the reminder when the server is down', async () => {
    const { server, services } = await renderBookedPlayer();
    refuseConnections(server);

    await pressButton('Delete Account');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(readStoredRecords(services, 'reminder')).toHaveLength(1);
  });

  test('offers the hand-over for a club that the phone did not know of', async () => {
    const { manager, player } = await startClub();
    await renderAccount(player);
    await manager.api.transferClub({ email: PLAYER_EMAIL });

    await pressButton('Delete Account');

    expect(screen.getByText(/^Hand your club over/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hand Over Club' })).toBeOnTheScreen();
  });
});

describe('handing a club over', () => {
  test('lets its owner delete the account afterwards', async () => {
    const { manager, player } = await startClub();
    await renderAccount(manager);
    await pressButton('Delete Account');
    await submitTransfer(PLAYER_EMAIL);

    await pressButton('Delete Account');

    expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
    expect(await player.api.getAccount()).toMatchObject({ club: { name: 'Club Norte' } });
  });

  test.each([
    ['nobody@example.test', /^No account uses that email/],
    ['Owner@example.test', /^That is your own address/],
  ])('explains why %s cannot take it', async (email, expectedMessage) => {
    const { manager } = await startClub();
    await renderAccount(manager);
    await pressButton('Hand Over Club');

    await submitTransfer(email);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not undone by a late account response', async () => {
    const { manager } = await startClub();
    const { apiConnection, releaseResponses } = delayResponses(manager.services, '/account');
    await renderAccount(manager, { apiConnection });
    await pressButton('Hand Over Club');
    await submitTransfer(PLAYER_EMAIL);

    await releaseResponses();

    expect(screen.getByText('Player')).toBeOnTheScreen();
  });

  test('shows the new role when only its response was lost', async () => {
    const { server, manager } = await startClub();
    await renderAccount(manager);
    await pressButton('Hand Over Club');
    server.beforeAppRequest.mockImplementationOnce(async () => {
      await manager.api.transferClub({ email: PLAYER_EMAIL });
      throw new Error('Connection reset');
    });

    await submitTransfer(PLAYER_EMAIL);

    expect(await screen.findByText('Player')).toBeOnTheScreen();
  });

  test('gives the new manager the console at the next start', async () => {
    const { manager, player } = await startClub();
    await manager.api.transferClub({ email: PLAYER_EMAIL });

    await renderAccount(player);

    expect(screen.getByText('Club Manager Console')).toBeOnTheScreen();
  });

  test("removes the console from the former manager's other phone on foreground", async () => {
    const { manager } = await startClub();
    await renderAccount(manager);
    await manager.api.transferClub({ email: PLAYER_EMAIL });

    await returnToForeground();

    expect(screen.queryByText('Club Manager Console')).not.toBeOnTheScreen();
  });
});
