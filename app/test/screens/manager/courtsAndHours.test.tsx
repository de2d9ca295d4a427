import { screen } from '@testing-library/react-native';

import { refuseConnections, UNREACHABLE_MESSAGE } from '../../networkFailures';
import { enterText, pickDateTime, pressButton, pressByRole } from '../../userActions';
import { renderConsole, startClub } from './managedClub';

async function listCourtNames(manager) {
  const { courts } = await manager.api.getManagedClub();
  return courts.map(({ name }) => name);
}

async function toggleChips(...labels: string[]) {
  for (const label of labels) await pressByRole('checkbox', label);
}

function pickTime(label: string, clockTime: string) {
  return pickDateTime(label, new Date(`2027-01-01T${clockTime}`));
}

describe('courts', () => {
  test('are the first step in setting up a new club', async () => {
    const { manager } = await startClub({ courtCount: 0 });
    await renderConsole(manager, 'Bookings');

    await pressButton(/^Add Your Courts/);
    await pressButton('Add Court');
    await pressButton('Save Court');

    expect(screen.getByText('Set hours for 1 court')).toBeOnTheScreen();
  });

  test('keep their hours through a change of name and type', async () => {
    const { manager } = await startClub();
    await renderConsole(manager, 'Courts');
    await pressButton(/^Court 1,/);

    await enterText('Name', 'Central');
    await pressByRole('radio', 'Outdoor');
    await pressButton('Save Court');

    expect(screen.getByLabelText('Central, Outdoor · 63 slots a week')).toBeOnTheScreen();
  });

  test('cannot share a name', async () => {
    const { manager } = await startClub();
    await renderConsole(manager, 'Courts');
    await pressButton('Add Court');

    await enterText('Name', ' court 1 ');
    await pressButton('Save Court');

    expect(screen.getByText('Another court has this name')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const { manager } = await startClub();
    await renderConsole(manager, 'Courts');
    await pressButton(/^Court 1,/);

    await pressButton('Remove Court');

    expect(await listCourtNames(manager)).toEqual(['Court 2']);
  });

  test('with an upcoming booking say why they cannot be removed', async () => {
    const { manager, player, fridaySlot } = await startClub();
    await player.api.createBooking(fridaySlot);
    await renderConsole(manager, 'Courts');
    await pressButton(/^Court 1,/);

    await pressButton('Remove Court');

    expect(screen.getByText(/^That court has upcoming bookings/)).toBeOnTheScreen();
  });

  test('added on another phone survive a save on this one', async () => {
    const { manager, courts } = await startClub();
    await renderConsole(manager, 'Courts');
    await pressButton('Add Court');
    await manager.api.replaceCourts({ courts: [...courts, { name: 'Terrace', indoor: false }] });

    await pressButton('Save Court');

    expect(await listCourtNames(manager)).toEqual(['Court 1', 'Court 2', 'Terrace', 'Court 3']);
  });
});

describe('hours', () => {
  async function renderNewHours(clubOptions) {
    const club = await startClub(clubOptions);
    const services = await renderConsole(club.manager, 'Hours');
    await pressButton('Add Hours');
    return { ...club, services };
  }

  test('go to 6 courts on all 7 days in one form', async () => {
    const { manager } = await renderNewHours({ courtCount: 6, hasHours: false });

    await pickTime('Opens', '08:00');
    await pickTime('Closes', '23:00');
    await pressByRole('radio', '60 min');
    await pressButton('Save Hours');

    expect(screen.getByLabelText('Every day · 08:00–23:00, 60 min · All courts')).toBeOnTheScreen();
    expect((await manager.api.getManagedClub()).slotTemplates).toHaveLength(42);
  });

  test('past midnight say that they close the next day', async () => {
    await renderNewHours({ hasHours: false });

    await pickTime('Closes', '01:30');

    expect(screen.getByText(/^Closes at 01:30 the next day/)).toBeOnTheScreen();
  });

  test('need a court', async () => {
    await renderNewHours({ hasHours: false });

    await toggleChips('All Courts');
    await pressButton('Save Hours');

    expect(screen.getByText('Choose at least one court')).toBeOnTheScreen();
  });

  test('need room for one slot', async () => {
    await renderNewHours({ hasHours: false });

    await pickTime('Closes', '10:00');
    await pressButton('Save Hours');

    expect(screen.getByText('Stay open for at least one 90-minute slot')).toBeOnTheScreen();
  });

  test('lose their error when a shorter slot fits', async () => {
    await renderNewHours({ hasHours: false });
    await pickTime('Closes', '10:00');
    await pressButton('Save Hours');

    await pressByRole('radio', '60 min');

    expect(screen.queryByText(/^Stay open/)).not.toBeOnTheScreen();
  });

  test('name the hours that they overlap', async () => {
    await renderNewHours({ hasHours: true });

    await toggleChips('Court 2', 'All Days', 'Sat', 'Sun');

    expect(screen.getByText(/Sat, Sun · 09:00–22:30 · 90 min · Court 2$/)).toBeOnTheScreen();
  });

  test('replace only the hours that they overlap', async () => {
    await renderNewHours({ hasHours: true });
    await toggleChips('All Courts', 'All Days', 'Sat', 'Sun');
    await pickTime('Closes', '01:30');

    await pressButton('Replace Hours');

    expect(screen.getByText('Mon–Fri · 09:00–22:30')).toBeOnTheScreen();
    expect(screen.getByText('Sat, Sun · 09:00–01:30')).toBeOnTheScreen();
  });

  test('replace nothing when the confirmation is declined', async () => {
    const { server, services } = await renderNewHours({ hasHours: true });
    services.dialogs.confirm.mockResolvedValue(false);
    await toggleChips('All Courts');

    await pressButton('Replace Hours');

    expect(server.appRequests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  test('stay in the form when the save fails', async () => {
    const { server } = await renderNewHours({ hasHours: false });
    await toggleChips('Sun');
    refuseConnections(server);

    await pressButton('Save Hours');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sun' })).not.toBeChecked();
  });

  test('are edited as a group', async () => {
    const { manager } = await startClub({ courtCount: 5 });
    await renderConsole(manager, 'Hours');
    await pressButton(/^Every day/);

    await toggleChips('Court 5', 'Sat', 'Sun');
    await pressButton('Save Hours');

    expect(screen.getByLabelText('Mon–Fri · 09:00–22:30, 90 min · Courts 1–4')).toBeOnTheScreen();
    expect(screen.getByText('180 slots a week')).toBeOnTheScreen();
  });

  test('are removed as a group', async () => {
    const { manager } = await startClub();
    await renderConsole(manager, 'Hours');
    await pressButton(/^Every day/);

    await pressButton('Remove Hours');

    expect(screen.getByText('No Hours Yet')).toBeOnTheScreen();
  });
});
