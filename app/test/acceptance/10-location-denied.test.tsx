import { screen } from '@testing-library/react-native';

import { findListedClubNames, renderFindCourts, searchPostalCode } from '../courts';
import { createFakeLocation } from '../fakes/fakeLocation';

test('lists clubs by distance from a postal code when location is denied', async () => {
  await renderFindCourts({ location: createFakeLocation('denied') });

  await searchPostalCode('46001');

  expect(await screen.findByText('Near Valencia')).toBeOnTheScreen();
  expect((await findListedClubNames()).slice(0, 3)).toEqual([
    'Azahar Pádel Club',
    'Víbora Vallecas',
    'La Chiquita Indoor',
  ]);
});
