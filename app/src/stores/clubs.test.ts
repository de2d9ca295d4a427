import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { saveClubSearch } from './clubs';
import { loadStores } from './loadStores';

const NOW = new Date('2027-01-07T20:00:00Z');

test('takes only the postal code from a search that found no clubs', async () => {
  const stores = await loadStores({ storage: createMemoryStorage() });
  const madridResult = { origin: { placeName: 'Madrid' }, clubs: [{ name: 'Club Norte' }] };
  const postalLocation = { postal: '46001', country: 'ES' };
  saveClubSearch(stores, madridResult, null, NOW);

  saveClubSearch(stores, { origin: { placeName: 'Valencia' }, clubs: [] }, postalLocation, NOW);

  expect(stores.clubCache.getAll()).toMatchObject([{ ...madridResult, postalLocation }]);
});
