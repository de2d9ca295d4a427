import { screen } from '@testing-library/react-native';

import { findListedClubNames, renderFindCourts, searchPostalCode } from '../../courts';
import { createFakeLocation } from '../../fakes/fakeLocation';
import { restartApp } from '../../renderApp';
import { enterText, openTab, pressButton, pressByRole } from '../../userActions';

function renderWithoutPermission() {
  return renderFindCourts({ location: createFakeLocation('denied') });
}

async function chooseCountry(searchText: string, countryName: string) {
  await pressButton(/^Country/);
  await enterText('Search countries', searchText);
  await pressByRole('radio', countryName);
}

test('sends the position rounded to 3 decimals', async () => {
  const { server } = await renderFindCourts();
  await findListedClubNames();

  expect(server.appRequests).toMatchObject([{ url: '/clubs?lat=40.42&lon=-3.706' }]);
});

test('asks for a postal code when the position is unavailable', async () => {
  await renderFindCourts({ location: createFakeLocation('granted', null) });

  expect(screen.getByLabelText('Postal code')).toBeOnTheScreen();
});

test('asks for permission on Use My Location', async () => {
  await renderFindCourts({ location: createFakeLocation('undetermined') });

  await pressButton('Use My Location');

  expect(await screen.findByText('Near You')).toBeOnTheScreen();
});

test('leads to the system settings when permission was refused', async () => {
  const { services } = await renderWithoutPermission();
  await pressButton('Use My Location');

  await pressButton('Settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

test('searches in a chosen country', async () => {
  await renderWithoutPermission();
  await chooseCountry('sverige', 'Sweden');

  await searchPostalCode(' 111 20 ');

  expect(await screen.findByText('Near Stockholm')).toBeOnTheScreen();
});

test('says that a postal code is unknown, and keeps what was typed', async () => {
  await renderWithoutPermission();

  await searchPostalCode('99999');

  expect(await screen.findByText(/^That postal code was not found/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('99999');
});

test('says that a country is not covered', async () => {
  await renderWithoutPermission();
  await chooseCountry('japan', 'Japan');

  await searchPostalCode('100-0001');

  expect(await screen.findByText(/does not cover that country/)).toBeOnTheScreen();
});

test('remembers a postal code that was chosen over the position', async () => {
  const { services } = await renderFindCourts();
  await pressButton('Near You');
  await searchPostalCode('08001');
  await screen.findByText('Near Barcelona');

  await restartApp(services);
  await openTab('Courts');

  expect(await screen.findByText('Near Barcelona')).toBeOnTheScreen();
});

test('returns from a postal code to the position', async () => {
  await renderFindCourts();
  await pressButton('Near You');
  await searchPostalCode('08001');
  await pressButton('Near Barcelona');

  await pressButton('Use My Location');

  expect(await screen.findByText('Near You')).toBeOnTheScreen();
});
