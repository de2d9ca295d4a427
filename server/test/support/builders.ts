import type { ClubProfile, Court, CourtInput, Slot } from '@tanteo/contract';
import { range } from 'es-toolkit';

import { createClub, NO_FACILITIES } from '../../src/manager/ownership';
import { type Api, startApi } from './api';

/** 18:00 in Madrid, on the day after the initial time of the clock. */
export const TUESDAY_18H = '2027-06-08T16:00:00.000Z';

export const CLUB_PROFILE: ClubProfile = {
  name: 'Centro',
  city: 'Madrid',
  country: 'ES',
  lat: 40.42,
  lon: -3.7,
  timeZone: 'Europe/Madrid',
  facilities: NO_FACILITIES,
};

export const DEFAULT_HOURS = { open: '09:00', close: '22:30', lengthMin: 90 };

type ClubOptions = Partial<ClubProfile> & {
  courts?: CourtInput[];
  hours?: typeof DEFAULT_HOURS;
  weekdays?: number[];
};

export function buildCourts({ indoorCount = 0, outdoorCount = 0 }) {
  return range(indoorCount + outdoorCount).map((index) => ({
    name: `Court ${index + 1}`,
    indoor: index < indoorCount,
  }));
}

/** The manager's email is the club's name in lower case, at clubs.test. */
export async function addClub(api: Api, options: ClubOptions = {}) {
  const {
    courts = buildCourts({ indoorCount: 1 }),
    hours = DEFAULT_HOURS,
    weekdays = range(7),
    ...profileFields
  } = options;
  const profile = { ...CLUB_PROFILE, ...profileFields };
  const managerEmail = `${profile.name.toLowerCase()}@clubs.test`;
  const { id } = await createClub(api.storage, profile, managerEmail);
  const manager = await api.signIn(managerEmail);
  const savedCourts: Court[] = (await manager.sendRequest('PUT /courts', { courts })).body.courts;

  function setHours(newHours: typeof DEFAULT_HOURS) {
    const slotTemplates = savedCourts.flatMap((court) =>
      weekdays.map((weekday) => ({ courtId: court.id, weekday, ...newHours })),
    );
    return manager.sendRequest('PUT /slot-templates', { slotTemplates });
  }

  async function listSlots(date: string) {
    const slots: Slot[] = (await api.sendRequest(`GET /clubs/${id}/slots?from=${date}`)).body.slots;
    return slots.filter(({ localDate }) => localDate === date);
  }

  await setHours(hours);
  return { id, manager, courts: savedCourts, courtId: savedCourts[0]!.id, setHours, listSlots };
}

export async function setUpClub(options?: ClubOptions) {
  const api = startApi();
  const club = await addClub(api, options);
  const player = await api.signIn('ana@players.test');
  return { api, club, player, manager: club.manager, courtId: club.courtId };
}

/** The player holds the slot at TUESDAY_18H. */
export async function setUpBooking(options?: ClubOptions) {
  const context = await setUpClub(options);
  const { body: booking } = await context.player.bookSlot(context.courtId, TUESDAY_18H);
  const otherPlayer = await context.api.signIn('bruno@players.test');
  return { ...context, booking, otherPlayer };
}
