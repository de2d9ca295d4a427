import type { ClubProfile, CourtInput, Facilities, SlotTemplate } from '@tanteo/contract';
import { range } from 'es-toolkit';

import { TEST_LOGINS } from './testLogins';

type Hours = Pick<SlotTemplate, 'open' | 'close' | 'lengthMin'>;
type City = Pick<ClubProfile, 'city' | 'country' | 'timeZone'>;
type ClubTuple = [
  name: string,
  city: City,
  lat: number,
  lon: number,
  indoorCourtCount: number,
  outdoorCourtCount: number,
  hours: Hours,
  facilities: Facilities,
];

export type SampleClub = {
  profile: ClubProfile;
  managerEmail: string;
  courts: CourtInput[];
  hours: Hours;
};

export const MADRID: City = { city: 'Madrid', country: 'ES', timeZone: 'Europe/Madrid' };
const ALCOBENDAS: City = { ...MADRID, city: 'Alcobendas' };
const GETAFE: City = { ...MADRID, city: 'Getafe' };
const POZUELO: City = { ...MADRID, city: 'Pozuelo de Alarcón' };
const BARCELONA: City = { ...MADRID, city: 'Barcelona' };
const VALENCIA: City = { ...MADRID, city: 'Valencia' };
const STOCKHOLM: City = { city: 'Stockholm', country: 'SE', timeZone: 'Europe/Stockholm' };
const MILAN: City = { city: 'Milano', country: 'IT', timeZone: 'Europe/Rome' };
const LONDON: City = { city: 'London', country: 'GB', timeZone: 'Europe/London' };
const ROSARIO: City = { city: 'Rosario', country: 'AR', timeZone: 'America/Argentina/Cordoba' };
const AUCKLAND: City = { city: 'Auckland', country: 'NZ', timeZone: 'Pacific/Auckland' };

const STANDARD: Hours = { open: '09:00', close: '22:30', lengthMin: 90 };
const HOURLY: Hours = { open: '08:00', close: '22:00', lengthMin: 60 };
const DAYTIME: Hours = { open: '09:00', close: '19:30', lengthMin: 90 };
const LATE: Hours = { open: '10:30', close: '01:30', lengthMin: 90 };

const ALL: Facilities = { parking: true, showers: true, shop: true, lighting: true };
const NO_PARKING: Facilities = { ...ALL, parking: false };
const NO_SHOP: Facilities = { ...ALL, shop: false };
const LIGHTING_ONLY: Facilities = { parking: false, showers: false, shop: false, lighting: true };
const PARKING_ONLY: Facilities = { parking: true, showers: false, shop: false, lighting: false };

/** All names are invented. */
const CLUB_TUPLES: ClubTuple[] = [
  ['Pádel La Bandeja', MADRID, 40.428, -3.704, 4, 2, STANDARD, ALL],
  ['Azotea Retiro Pádel', MADRID, 40.411, -3.678, 0, 3, HOURLY, LIGHTING_ONLY],
  ['Club Doble Pared', MADRID, 40.396, -3.701, 5, 0, LATE, NO_PARKING],
  ['El Globo Alto', MADRID, 40.458, -3.689, 2, 6, STANDARD, ALL],
  ['Pistas del Manzanares', MADRID, 40.404, -3.742, 0, 2, DAYTIME, PARKING_ONLY],
  ['La Chiquita Indoor', MADRID, 40.436, -3.641, 6, 0, HOURLY, NO_SHOP],
  ['Víbora Vallecas', MADRID, 40.383, -3.648, 2, 2, STANDARD, NO_PARKING],
  ['Contrapared Hortaleza', MADRID, 40.474, -3.642, 0, 4, STANDARD, NO_SHOP],
  ['Cristal y Reja', MADRID, 40.377, -3.746, 3, 1, LATE, LIGHTING_ONLY],
  ['Encinar Racket Club', POZUELO, 40.437, -3.812, 4, 8, STANDARD, ALL],
  ['Por Tres Norte', ALCOBENDAS, 40.538, -3.637, 8, 0, HOURLY, ALL],
  ['Nave Sur Pádel', GETAFE, 40.309, -3.728, 4, 0, STANDARD, NO_SHOP],
  ['Pàdel Tramuntana', BARCELONA, 41.403, 2.198, 2, 4, STANDARD, NO_PARKING],
  ['Club La Deixada', BARCELONA, 41.384, 2.121, 0, 5, HOURLY, ALL],
  ['Azahar Pádel Club', VALENCIA, 39.468, -0.352, 0, 6, LATE, NO_SHOP],
  ['Norrsken Padelhall', STOCKHOLM, 59.344, 18.049, 7, 0, HOURLY, ALL],
  ['Circolo Pallonetto', MILAN, 45.452, 9.171, 3, 2, STANDARD, NO_SHOP],
  ['Towpath Padel Yard', LONDON, 51.537, -0.078, 2, 1, HOURLY, NO_PARKING],
  ['La Dormilona Pádel', ROSARIO, -32.944, -60.651, 3, 3, LATE, ALL],
  ['Pōhutukawa Padel', AUCKLAND, -36.853, 174.764, 0, 4, HOURLY, NO_SHOP],
];

export const SAMPLE_CLUBS: SampleClub[] = CLUB_TUPLES.map(
  ([name, city, lat, lon, indoorCourtCount, outdoorCourtCount, hours, facilities], clubIndex) => ({
    profile: { name, ...city, lat, lon, facilities },
    managerEmail: clubIndex === 0 ? TEST_LOGINS.manager : `manager${clubIndex + 1}@tanteo.test`,
    courts: range(indoorCourtCount + outdoorCourtCount).map((courtIndex) => ({
      name: `Court ${courtIndex + 1}`,
      indoor: courtIndex < indoorCourtCount,
    })),
    hours,
  }),
);
