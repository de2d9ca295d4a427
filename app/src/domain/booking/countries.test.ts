import { searchCountries } from './countries';

test.each(['Spain', ' SPAIN ', 'España', 'espana'])('finds Spain for "%s"', (searchText) => {
  expect(searchCountries(searchText)).toMatchObject([{ code: 'ES' }]);
});
