import { randomUUID } from 'node:crypto';

import { type Club, FACILITY_NAMES } from '@tanteo/contract';
import { getDistanceKm } from '@tanteo/server/clubs/distance';
import {
  type ClubRepository,
  type ClubSearch,
  type CourtRepository,
  MAX_SEARCH_RESULT_COUNT,
  type SlotTemplateRepository,
} from '@tanteo/server/clubs/types';
import { remove, sortBy } from 'es-toolkit';

import { getRow, type Tables } from './tables';

function isSearchMatch(club: Club, search: ClubSearch): boolean {
  return (
    FACILITY_NAMES.every((name) => club.facilities[name] || !search.requiredFacilities[name]) &&
    club.indoorCourtCount >= search.minIndoorCourtCount &&
    club.outdoorCourtCount >= search.minOutdoorCourtCount &&
    club.indoorCourtCount + club.outdoorCourtCount >= search.minCourtCount
  );
}

export function createClubRepository({ clubs }: Tables): ClubRepository {
  async function findByManager(managerId: string): Promise<Club | undefined> {
    return [...clubs.values()].find((club) => club.managerId === managerId);
  }

  return {
    async insert(profile, managerId) {
      const id = randomUUID();
      clubs.set(id, { ...profile, id, managerId, indoorCourtCount: 0, outdoorCourtCount: 0 });
      return getRow(clubs, id);
    },
    findById: async (clubId) => clubs.get(clubId),
    findByManager,
    lockByManager: findByManager,
    async listNearest(search) {
      const matches = [...clubs.values()].filter((club) => isSearchMatch(club, search));
      const sortedMatches = sortBy(matches, [(club) => getDistanceKm(search.origin, club)]);
      return sortedMatches.slice(0, MAX_SEARCH_RESULT_COUNT).map(({ managerId, ...club }) => club);
    },
    async update(clubId, changes) {
      clubs.set(clubId, { ...getRow(clubs, clubId), ...changes });
      return getRow(clubs, clubId);
    },
  };
}

export function createCourtRepository({ clubs, courts }: Tables): CourtRepository {
  return {
    async listByClub(clubId) {
      const rows = [...courts.values()].filter((row) => row.clubId === clubId && !row.archived);
      return sortBy(rows, ['sortIndex']);
    },
    async lockForBooking(courtId) {
      const court = courts.get(courtId);
      return court && !court.archived
        ? { clubId: court.clubId, timeZone: getRow(clubs, court.clubId).timeZone }
        : undefined;
    },
    async saveAll(clubId, savedCourts) {
      for (const [sortIndex, court] of savedCourts.entries()) {
        courts.set(court.id, { ...court, clubId, sortIndex, archived: false });
      }
    },
    async archive(courtId) {
      getRow(courts, courtId).archived = true;
    },
    async delete(courtId) {
      courts.delete(courtId);
    },
  };
}

export function createSlotTemplateRepository(tables: Tables): SlotTemplateRepository {
  const { courts, slotTemplates } = tables;

  return {
    listByClub: async (clubId) =>
      sortBy(
        slotTemplates.filter(({ courtId }) => getRow(courts, courtId).clubId === clubId),
        [({ courtId }) => getRow(courts, courtId).sortIndex, 'weekday', 'open'],
      ),
    async insertAll(templates) {
      slotTemplates.push(...templates);
    },
    async deleteByCourts(courtIds) {
      remove(slotTemplates, ({ courtId }) => courtIds.includes(courtId));
    },
  };
}
