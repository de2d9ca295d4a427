import type { Club, Slot } from '@tanteo/contract';
import { createBooking } from '@tanteo/server/bookings/playerBookings';
import { searchClubs } from '@tanteo/server/clubs/searchClubs';
import type { Dependencies, Storage } from '@tanteo/server/dependencies';
import { createBlock } from '@tanteo/server/manager/clubBookings';
import { replaceCourts, replaceSlotTemplates } from '@tanteo/server/manager/clubSetup';
import { createClub } from '@tanteo/server/manager/ownership';
import { getSlotGrid } from '@tanteo/server/slots/getSlotGrid';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';

import { SAMPLE_CLUBS, type SampleClub } from './sampleClubs';
import { TEST_LOGINS } from './testLogins';

const BOOKED_CLUB_COUNT = 4;
const BOOKED_SLOT_INTERVAL = 5;
const BLOCK_INTERVAL = 4;

async function hasClubs(storage: Storage): Promise<boolean> {
  const { clubs } = await searchClubs(storage, { lat: 0, lon: 0 });
  return clubs.length > 0;
}

async function findClub(
  { users, clubs }: Storage,
  managerEmail: string,
): Promise<Club | undefined> {
  const manager = await users.lockByEmail(managerEmail);
  return manager && clubs.findByManager(manager.id);
}

async function seedClub(dependencies: Dependencies, sample: SampleClub): Promise<void> {
  const { storage } = dependencies;
  const manager = await storage.users.findOrCreate(sample.managerEmail);
  await createClub(storage, sample.profile, sample.managerEmail);
  const courts = await replaceCourts(dependencies, manager.id, sample.courts);
  const templates = courts.flatMap(({ id }) =>
    range(7).map((weekday) => ({ courtId: id, weekday, ...sample.hours })),
  );
  await replaceSlotTemplates(storage, manager.id, templates);
}

async function listFreeEveningSlots(
  dependencies: Dependencies,
  clubId: string,
  dayIndexes: number[],
): Promise<Slot[]> {
  const { dates, slots } = await getSlotGrid(dependencies, clubId, undefined);
  return slots.filter(
    ({ status, localDate, localStartTime }) =>
      status === 'free' &&
      localStartTime >= '18:00' &&
      dayIndexes.includes(dates.indexOf(localDate)),
  );
}

async function seedClubBookings(
  dependencies: Dependencies,
  clubId: string,
  clubIndex: number,
): Promise<void> {
  const { storage, getNow } = dependencies;
  if (await storage.bookings.hasMatch({ clubId, startsFrom: getNow() })) {
    return;
  }
  const freeSlots = await listFreeEveningSlots(dependencies, clubId, range(5));
  const bookedSlots = freeSlots.filter((_slot, index) => index % BOOKED_SLOT_INTERVAL === 1);

  for (const [index, slot] of bookedSlots.entries()) {
    if (index % BLOCK_INTERVAL === 1) {
      await createBlock(dependencies, clubId, { ...slot, note: 'Group lesson' });
    } else {
      const player = await storage.users.findOrCreate(`player${clubIndex + 1}${index}@tanteo.test`);
      await createBooking(dependencies, player.id, slot);
    }
  }
}

async function seedTestPlayerBookings(dependencies: Dependencies, clubId: string): Promise<void> {
  const { storage, getNow } = dependencies;
  const player = await storage.users.findOrCreate(TEST_LOGINS.player);
  if (await storage.bookings.hasMatch({ userId: player.id })) {
    return;
  }

  const history = [
    { ageDays: 14, cancellationReason: 'Heavy rain' },
    { ageDays: 7 },
    { ageDays: 0 },
  ];
  for (const { ageDays, cancellationReason } of history) {
    const backdated: Dependencies = { ...dependencies, getNow: () => subDays(getNow(), ageDays) };
    const slot = (await listFreeEveningSlots(backdated, clubId, [2])).at(-1);
    if (!slot) {
      continue;
    }
    const { booking } = await createBooking(backdated, player.id, slot);
    if (cancellationReason) {
      await storage.bookings.cancel(booking.id, { cancelledBy: 'club', cancellationReason });
    }
  }
}

/**
 * Runs at every start, through the server's own rules. Clubs are added only to storage that has
 * none, so that a database of real clubs stays free of them. Bookings are added when they run out.
 */
export async function seedSampleData(dependencies: Dependencies): Promise<void> {
  const { storage } = dependencies;
  if (!(await hasClubs(storage))) {
    await storage.users.findOrCreate(TEST_LOGINS.secondPlayer);
    for (const sample of SAMPLE_CLUBS) {
      await seedClub(dependencies, sample);
    }
  }

  for (const [clubIndex, { managerEmail }] of SAMPLE_CLUBS.slice(0, BOOKED_CLUB_COUNT).entries()) {
    const club = await findClub(storage, managerEmail);
    if (!club) {
      continue;
    }
    await seedClubBookings(dependencies, club.id, clubIndex);
    if (managerEmail === TEST_LOGINS.manager) {
      await seedTestPlayerBookings(dependencies, club.id);
    }
  }
}
