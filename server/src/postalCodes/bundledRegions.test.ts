import { uniq, uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listBundledRegions } from './bundledRegions';

test('covers the documented countries', () => {
  const countries = uniq(listBundledRegions().map(({ country }) => country));

  expect(countries.join(' ')).toBe('AR BE DE DK ES FR GB IT MX NL PT SE US');
});

test('lists each prefix of a country once', () => {
  const regions = listBundledRegions();

  expect(uniqBy(regions, ({ country, prefix }) => country + prefix)).toEqual(regions);
});
