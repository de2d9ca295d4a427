import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { createFakeLocation } from '../../fakes/fakeLocation';
import { refuseConnections, UNREACHABLE_MESSAGE } from '../../networkFailures';
import { enterText, flushUpdates, openTab, pressButton, pressByRole } from '../../userActions';
import { openConsoleTab, renderConsole, startClub } from './managedClub';

const TEN_MINUTES_MS = 600_000;

async function renderProfile(serviceOverrides = {}) {
  const club = await startClub();
  return { ...club, services: await renderConsole(club.manager, 'Club', serviceOverrides) };
}

test('saves every field', async () => {
  const { manager } = await renderProfile();

  await enterText('Club name', 'Padel Tejo');
  await enterText('City', 'Lisboa');
  await pressButton('Country: Spain');
  await enterText('Search countries', 'Portugal');
  await pressByRole('radio', 'Portugal');
  await pressByRole('checkbox', 'Showers');
  await enterText('Latitude', '38,72');
  await enterText('Longitude', '−9.14');
  await enterText('Time zone', 'Europe/Lisbon');
  await pressButton('Save Profile');

  expect(await manager.api.getManagedClub()).toMatchObject({
    name: 'Padel Tejo',
    city: 'Lisboa',
    country: 'PT',
    facilities: { parking: false, showers: true },
    lat: 38.72,
    lon: -9.14,
    timeZone: 'Europe/Lisbon',
  });
});

test.each([
  ['Latitude', '', 'Enter a number'],
  ['Latitude', '91', 'Enter a latitude from -90 to 90'],
  ['Time zone', 'Madrid', 'Enter a time zone, such as Europe/Madrid'],
])('refuses %s "%s"', async (label, text, expectedMessage) => {
  await renderProfile();

  await enterText(label, text);
  await pressButton('Save Profile');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('says why the time zone cannot change while a booking is upcoming', async () => {
  const { player, fridaySlot } = await renderProfile();
  await player.api.createBooking(fridaySlot);

  await enterText('Time zone', 'Europe/Lisbon');
  await pressButton('Save Profile');

  expect(screen.getByText(/^That time zone would change the times of/)).toBeOnTheScreen();
});

test("takes the phone's position", async () => {
  await renderProfile();

  await pressButton("Use This Phone's Position");

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40.420312');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-3.705774');
});

test('explains a denied location permission', async () => {
  await renderProfile({ location: createFakeLocation('denied') });

  await pressButton("Use This Phone's Position");

  expect(screen.getByText(/^Location is off for Tanteo/)).toBeOnTheScreen();
});

test("takes the phone's time zone", async () => {
  await renderProfile();

  await pressButton("Use This Phone's Time Zone");

  expect(screen.getByLabelText('Time zone')).toHaveDisplayValue('America/Los_Angeles');
});

test("saves an edit made before a change of the console's tab", async () => {
  const { manager } = await renderProfile();
  await enterText('City', 'Getafe');

  await openConsoleTab('Courts');
  await openConsoleTab('Club');
  await pressButton('Save Profile');

  expect(await manager.api.getManagedClub()).toMatchObject({ city: 'Getafe' });
});

test('keeps an edit through ten minutes elsewhere in the app', async () => {
  await renderProfile();
  await enterText('City', 'Getafe');

  await openTab('Home');
  await flushUpdates(TEN_MINUTES_MS);
  await openTab('Profile');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Getafe');
});

test("merges an edit with another phone's change after a refresh", async () => {
  const { manager } = await renderProfile();
  await enterText('City', 'Getafe');
  await manager.api.updateClub({ ...(await manager.api.getManagedClub()), name: 'Club Sur' });

  await returnToForeground();
  await pressButton('Save Profile');

  expect(await manager.api.getManagedClub()).toMatchObject({ name: 'Club Sur', city: 'Getafe' });
});

test('keeps an edit when the save fails', async () => {
  const { server } = await renderProfile();
  await enterText('City', 'Getafe');
  refuseConnections(server);

  await pressButton('Save Profile');

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Getafe');
});

test('asks before leaving from another tab with an unsaved edit', async () => {
  const { services } = await renderProfile();
  services.dialogs.confirm.mockResolvedValue(false);
  await enterText('City', 'Getafe');
  await openConsoleTab('Hours');

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Club' })).toBeOnTheScreen();
});

test('leaves without asking after a save, and Account has the new name', async () => {
  const { services } = await renderProfile();
  await enterText('Club name', ' Club Sur ');
  await pressButton('Save Profile');

  await pressButton('Back');

  expect(services.dialogs.confirm).not.toHaveBeenCalled();
  expect(screen.getByText('Club Sur')).toBeOnTheScreen();
});
