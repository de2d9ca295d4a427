import { createEmptyClub } from '@tanteo/dev-server';
import { fireEvent, screen } from '@testing-library/react-native';

import { startBookingServer } from '../../bookingServer';
import { CLUB_NAME, findListedClubNames, renderFindCourts } from '../../courts';
import { createFakeServices } from '../../fakes/fakeServices';
import { renderApp } from '../../renderApp';
import { openTab, pressButton, pressByRole } from '../../userActions';

describe('list and map', () => {
  test('lists the clubs nearest first', async () => {
    await renderFindCourts();

    expect((await findListedClubNames()).slice(0, 3)).toEqual([
      'Pádel La Bandeja',
      'Azotea Retiro Pádel',
      'Club Doble Pared',
    ]);
  });

  test('shows miles on a phone that uses them', async () => {
    const getRegionalSettings = () => ({ distanceUnit: 'mi' });
    await renderFindCourts({ system: { ...createFakeServices().system, getRegionalSettings } });

    expect(await screen.findByText('0.6 mi')).toBeOnTheScreen();
  });

  test('shows the list alone in a build without a map', async () => {
    await renderFindCourts({ ClubMap: null });

    expect(await findListedClubNames()).toHaveLength(20);
  });

  test('selects a pressed pin', async () => {
    await renderFindCourts();

    await pressButton('Map pin: El Globo Alto');

    expect(screen.getByLabelText('Map pin: El Globo Alto')).toBeSelected();
  });

  test('selects the pin of the club that is scrolled into view', async () => {
    await renderFindCourts();
    const list = await screen.findByLabelText('Clubs, nearest first');

    fireEvent(list, 'viewableItemsChanged', { viewableItems: [{ key: list.props.data[2].id }] });

    expect(screen.getByLabelText('Map pin: Club Doble Pared')).toBeSelected();
  });

  test('says so when the service has no clubs', async () => {
    await renderApp((await startBookingServer({ hasSampleData: false })).services);

    await openTab('Courts');

    expect(await screen.findByText('No Clubs Yet')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function applyFilter(role: string, name: string) {
    await pressButton('Filters');
    await pressByRole(role, name);
    await pressButton(/^Show \d+ Club/);
  }

  async function renderClubWithoutFacilities() {
    const { storage, services } = await startBookingServer({ hasSampleData: false });
    await createEmptyClub(storage, { name: 'Club Norte', managerEmail: 'norte@example.com' });
    await renderApp(services);
    await openTab('Courts');
  }

  test.each([
    { role: 'radio', name: 'Indoor', clubCount: 14 },
    { role: 'radio', name: 'Outdoor', clubCount: 15 },
    { role: 'radio', name: '8+', clubCount: 3 },
    { role: 'checkbox', name: 'Parking', clubCount: 14 },
    { role: 'checkbox', name: 'Showers', clubCount: 17 },
    { role: 'checkbox', name: 'Shop', clubCount: 11 },
    { role: 'checkbox', name: 'Lighting', clubCount: 19 },
  ])('$name leaves $clubCount of the 20 clubs', async ({ role, name, clubCount }) => {
    await renderFindCourts();

    await applyFilter(role, name);

    expect(await findListedClubNames()).toHaveLength(clubCount);
  });

  test('says so when no club matches', async () => {
    await renderClubWithoutFacilities();

    await applyFilter('checkbox', 'Shop');

    expect(screen.getByText('No Clubs Match')).toBeOnTheScreen();
  });

  test('lists every club again after Clear Filters', async () => {
    await renderClubWithoutFacilities();
    await applyFilter('checkbox', 'Shop');

    await pressButton('Clear Filters');

    expect(await findListedClubNames()).toEqual(['Club Norte']);
  });
});

describe('Compare', () => {
  async function renderWithCheckedClubs(...clubNames: string[]) {
    await renderFindCourts();
    for (const clubName of clubNames) await pressByRole('checkbox', `Compare ${clubName}`);
  }

  test('needs a second club', async () => {
    await renderWithCheckedClubs(CLUB_NAME);

    expect(screen.getByLabelText('Pick Another Club')).toBeDisabled();
  });

  test('takes no fourth club', async () => {
    await renderWithCheckedClubs(CLUB_NAME, 'Azotea Retiro Pádel', 'Club Doble Pared');

    expect(screen.getByLabelText('Compare El Globo Alto')).toBeDisabled();
  });

  test("shows each club's distance, court counts and facilities", async () => {
    await renderWithCheckedClubs(CLUB_NAME, 'Club Doble Pared');

    await pressButton('Compare 2 Clubs');

    const cells = screen.getAllByLabelText(/^(Distance|Outdoor|Parking), /);
    expect(cells.map(({ props }) => props['aria-label'])).toEqual([
      'Distance, Pádel La Bandeja: 0.9 km',
      'Distance, Club Doble Pared: 2.7 km',
      'Outdoor, Pádel La Bandeja: 2',
      'Outdoor, Club Doble Pared: 0',
      'Parking, Pádel La Bandeja: yes',
      'Parking, Club Doble Pared: no',
    ]);
  });
});
