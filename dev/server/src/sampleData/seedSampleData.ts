import type { Club, Slot } from '@tanteo/contract';
import { createBooking } from '@tanteo/server/bookings/playerBookings';
import type { Dependencies } from '@tanteo/server/dependencies';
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

async function findOrSeedClub(dependencies: Dependencies, sample: SampleClub): Promise<Club> {
  const { storage } = dependencies;
  const manager = await storage.users.findOrCreate(sample.managerEmail);
  const existingClub = await storage.clubs.findByManager(manager.id);
  if (existingClub) {
    return existingClub;
  }

  const club = await createClub(storage, sample.profile, sample.managerEmail);
  const courts = await replaceCourts(dependencies, manager.id, sample.courts);
  const templates = courts.flatMap(({ id }) =>
    range(7).map((weekday) => ({ courtId: id, weekday, ...sample.hours })),
  );
  await replaceSlotTemplates(storage, manager.id, templates);
  return club;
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

/** Adds only what is missing, through the server's own rules, so it can run at every start. */
export async function seedSampleData(dependencies: Dependencies): Promise<void> {
  await dependencies.storage.users.findOrCreate(TEST_LOGINS.secondPlayer);
  for (const [clubIndex, sample] of SAMPLE_CLUBS.entries()) {
    const club = await findOrSeedClub(dependencies, sample);
    if (clubIndex < BOOKED_CLUB_COUNT) {
      await seedClubBookings(dependencies, club.id, clubIndex);
    }
    if (sample.managerEmail === TEST_LOGINS.manager) {
      await seedTestPlayerBookings(dependencies, club.id);
    }
  }
}
