import { randomUUID } from 'node:crypto';

import type { Court, CourtInput, SlotTemplate } from '@tanteo/contract';
import { differenceBy } from 'es-toolkit';

import type { Dependencies, Repositories, Storage } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { lockManagedClub } from './ownership';

function assertOwnCourts(courtIds: string[], ownCourts: Court[]): void {
  const foreignCourtId = courtIds.find((courtId) => !ownCourts.some(({ id }) => id === courtId));
  if (foreignCourtId) {
    throw new ApiError('forbidden', `Court ${foreignCourtId} is not a court of this club`);
  }
}

async function removeCourts(
  { courts, slotTemplates, bookings }: Repositories,
  removedCourts: Court[],
  now: Date,
): Promise<void> {
  for (const { id, name } of removedCourts) {
    if (await bookings.hasMatch({ courtId: id, status: 'confirmed', startsFrom: now })) {
      throw new ApiError('court_has_bookings', `Court "${name}" has future bookings`);
    }
  }
  await slotTemplates.deleteByCourts(removedCourts.map(({ id }) => id));
  for (const { id } of removedCourts) {
    const hasHistory = await bookings.hasMatch({ courtId: id });
    await (hasHistory ? courts.archive(id) : courts.delete(id));
  }
}

export function replaceCourts(
  { storage, getNow }: Dependencies,
  managerId: string,
  courtInputs: CourtInput[],
): Promise<Court[]> {
  return storage.runTransaction(async (repositories) => {
    const { clubs, courts } = repositories;
    const club = await lockManagedClub(clubs, managerId);
    const previousCourts = await courts.listByClub(club.id);
    const retainedCourtIds = courtInputs.flatMap(({ id }) => id ?? []);
    assertOwnCourts(retainedCourtIds, previousCourts);

    const nextCourts = courtInputs.map((court) => ({ ...court, id: court.id ?? randomUUID() }));
    const removedCourts = differenceBy(previousCourts, nextCourts, ({ id }) => id);
    await removeCourts(repositories, removedCourts, getNow());
    await courts.saveAll(club.id, nextCourts);

    // The counts are stored with the club, so that search filters on them without a join.
    const indoorCourtCount = nextCourts.filter(({ indoor }) => indoor).length;
    const outdoorCourtCount = nextCourts.length - indoorCourtCount;
    await clubs.update(club.id, { indoorCourtCount, outdoorCourtCount });
    return nextCourts;
  });
}

export function replaceSlotTemplates(
  storage: Storage,
  managerId: string,
  templates: SlotTemplate[],
): Promise<SlotTemplate[]> {
  return storage.runTransaction(async ({ clubs, courts, slotTemplates }) => {
    const club = await lockManagedClub(clubs, managerId);
    const ownCourts = await courts.listByClub(club.id);
    const templateCourtIds = templates.map(({ courtId }) => courtId);
    assertOwnCourts(templateCourtIds, ownCourts);

    await slotTemplates.deleteByCourts(ownCourts.map(({ id }) => id));
    await slotTemplates.insertAll(templates);
    return slotTemplates.listByClub(club.id);
  });
}
