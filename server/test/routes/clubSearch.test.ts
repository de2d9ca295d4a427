import type { Club } from '@tanteo/contract';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createClub, NO_FACILITIES } from '../../src/manager/ownership';
import { type Api, buildError, startApi } from '../support/api';
import { addClub, buildCourts, CLUB_PROFILE, setUpClub } from '../support/builders';

async function searchClubNames(api: Api, query: string) {
  const { body } = await api.sendRequest(`GET /clubs?${query}`);
  return body.clubs.map(({ name }: Club) => name);
}

function searchByPostalCode(country: string, postal: string) {
  return startApi().sendRequest(`GET /clubs?${new URLSearchParams({ postal, country })}`);
}

describe('GET /clubs by coordinates', () => {
  test('lists the nearest club first, with great-circle distances', async () => {
    const api = startApi();
    await addClub(api, { name: 'Far', lat: 42, lon: 0 });
    await addClub(api, { name: 'Near', lat: 41, lon: 0 });

    expect((await api.sendRequest('GET /clubs?lat=40&lon=0')).body).toMatchObject({
      origin: { lat: 40, lon: 0, placeName: null },
      clubs: [
        { name: 'Near', distanceKm: 111.19 },
        { name: 'Far', distanceKm: 222.39 },
      ],
    });
  });

  test('returns the profile and court counts, and nothing about the manager', async () => {
    const { api, club } = await setUpClub();

    expect((await api.sendRequest('GET /clubs?lat=40.42&lon=-3.7')).body.clubs).toEqual([
      { ...CLUB_PROFILE, id: club.id, indoorCourtCount: 1, outdoorCourtCount: 0, distanceKm: 0 },
    ]);
  });

  test('measures across the antimeridian', async () => {
    const api = startApi();
    await addClub(api, { name: 'Far', lat: -17, lon: 177 });
    await addClub(api, { name: 'Near', lat: -17, lon: -179.9 });

    expect(await searchClubNames(api, 'lat=-17&lon=179.9')).toEqual(['Near', 'Far']);
  });

  test('returns at most 50 clubs', async () => {
    const api = startApi();
    for (const index of range(51)) {
      await createClub(api.storage, CLUB_PROFILE, `manager${index}@clubs.test`);
    }

    expect(await searchClubNames(api, 'lat=0&lon=0')).toHaveLength(50);
  });

  test.each([
    ['courtType=indoor', ['Indoor', 'Mixed']],
    ['courtType=outdoor', ['Mixed']],
    ['minCourtCount=3', ['Mixed']],
    ['courtType=indoor&minCourtCount=2', ['Indoor']],
    ['parking=true', ['Indoor']],
    ['showers=true', ['Indoor']],
    ['shop=true', ['Mixed']],
    ['lighting=true', ['Mixed']],
    ['parking=true&shop=true', []],
    ['parking=false', ['Indoor', 'Mixed']],
  ])('filters by %s', async (filter, expectedNames) => {
    const api = startApi();
    await addClub(api, {
      name: 'Indoor',
      lat: 41,
      courts: buildCourts({ indoorCount: 2 }),
      facilities: { ...NO_FACILITIES, parking: true, showers: true },
    });
    await addClub(api, {
      name: 'Mixed',
      lat: 42,
      courts: buildCourts({ indoorCount: 1, outdoorCount: 2 }),
      facilities: { ...NO_FACILITIES, shop: true, lighting: true },
    });

    expect(await searchClubNames(api, `lat=40&lon=0&${filter}`)).toEqual(expectedNames);
  });
});

describe('GET /clubs by postal code', () => {
  test('sorts clubs by distance from that place', async () => {
    const { api } = await setUpClub();
    await addClub(api, { name: 'Barcelona', lat: 41.39, lon: 2.16 });

    expect(await searchClubNames(api, 'postal=08001&country=es')).toEqual(['Barcelona', 'Centro']);
  });

  test('returns the place as the origin', async () => {
    const { body } = await searchByPostalCode('ES', '28001');

    expect(body.origin).toEqual({ placeName: 'Madrid', lat: 40.42, lon: -3.7 });
  });

  test.each([
    ['ES', ' 28001 ', 'Madrid'],
    ['ES', '29001', 'Málaga'],
    ['ES', '29601', 'Marbella'],
    ['SE', '111 20', 'Stockholm'],
    ['SE', 'SE-411 01', 'Göteborg'],
    ['NL', '1012 AB', 'Amsterdam'],
    ['GB', 'sw1a 1aa', 'London'],
    ['GB', 'B1 1AA', 'Birmingham'],
    ['GB', 'ba1', 'Bath'],
    ['AR', 'C1425ABC', 'Buenos Aires'],
    ['DE', 'D-10117', 'Berlin'],
    ['US', '90012-1234', 'Los Angeles'],
    ['PT', '1000–001', 'Lisboa'],
    ['FR', '75008 Cedex 08', 'Paris'],
    ['IT', '00184', 'Roma'],
    ['BE', 'B-9000', 'Gent'],
    ['DK', 'DK-8000', 'Aarhus'],
    ['MX', 'C.P. 44100', 'Guadalajara'],
    ['ES', 'C.P. 28001', 'Madrid'],
    ['ES', '29001, Málaga', 'Málaga'],
    ['IT', 'CAP 00184', 'Roma'],
    ['AR', '(1425)', 'Buenos Aires'],
    ['PT', '1000-001 Lisboa', 'Lisboa'],
    ['NL', '1012 AB Amsterdam', 'Amsterdam'],
  ])('resolves %s "%s" to %s', async (country, postal, expectedPlaceName) => {
    const { body } = await searchByPostalCode(country, postal);

    expect(body.origin.placeName).toBe(expectedPlaceName);
  });

  test.each([
    ['ES', '99999', 'unknown_postal_code'],
    ['ES', '2800', 'unknown_postal_code'],
    ['ES', '280011', 'unknown_postal_code'],
    ['ES', 'D-10117', 'unknown_postal_code'],
    ['ES', '%', 'unknown_postal_code'],
    ['GB', 'BZ1 1AA', 'unknown_postal_code'],
    ['JP', '100-0001', 'unsupported_country'],
  ])('refuses %s "%s" with %s', async (country, postal, expectedCode) => {
    expect(await searchByPostalCode(country, postal)).toMatchObject(buildError(422, expectedCode));
  });
});

test('GET /clubs/:id returns the profile and courts, and nothing about the manager', async () => {
  const { api, club, courtId } = await setUpClub();

  expect((await api.sendRequest(`GET /clubs/${club.id}`)).body).toEqual({
    ...CLUB_PROFILE,
    id: club.id,
    indoorCourtCount: 1,
    outdoorCourtCount: 0,
    courts: [{ id: courtId, name: 'Court 1', indoor: true }],
  });
});
