import { searchCountries } from './countries';

test.each(['Spain', ' SPAIN ', 'España', 'espana', 'espa'])(
  'finds Spain for "%s"',
  (searchText) => {
    expect(searchCountries(searchText)).toMatchObject([{ code: 'ES' }]);
  },
);

test.each([
  ['UK', 'GB'],
  ['usa', 'US'],
  ['es', 'ES'],
  ['Holland', 'NL'],
  ['united s', 'US'],
])('lists first for "%s" the country %s', (searchText, expectedCode) => {
  expect(searchCountries(searchText)[0].code).toBe(expectedCode);
});
