import type { Club } from '@tanteo/contract';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { toUnitVector } from '../../clubs/distance';
import { type ClubRepository, type ClubSearch, MAX_SEARCH_RESULT_COUNT } from '../../clubs/types';
import { type Database, getOnlyRow } from '../connection';
import { clubs } from '../schema';

const clubColumns = omit(getTableColumns(clubs), ['managerId', 'unitVector']);

/** The GiST index supplies the order. A second sort key would turn this into a full scan. */
export function buildSearchQuery(search: ClubSearch): SQL {
  return sql`
    SELECT id, name, city, country, lat, lon, facilities, time_zone AS "timeZone",
      indoor_court_count AS "indoorCourtCount", outdoor_court_count AS "outdoorCourtCount"
    FROM clubs
    WHERE facilities @> ${JSON.stringify(search.requiredFacilities)}
      AND indoor_court_count >= ${search.minIndoorCourtCount}
      AND outdoor_court_count >= ${search.minOutdoorCourtCount}
      AND indoor_court_count + outdoor_court_count >= ${search.minCourtCount}
    ORDER BY unit_vector <-> cube(${sql.param(toUnitVector(search.origin))}::float8[])
    LIMIT ${MAX_SEARCH_RESULT_COUNT}`;
}

export function createClubRepository(database: Database): ClubRepository {
  async function findClub(condition: SQL): Promise<Club | undefined> {
    const [club] = await database.select(clubColumns).from(clubs).where(condition);
    return club;
  }

  return {
    insert: (profile, managerId) =>
      database
        .insert(clubs)
        .values({ ...profile, managerId })
        .returning(clubColumns)
        .then(getOnlyRow),
    findById: (clubId) => findClub(eq(clubs.id, clubId)),
    findByManager: (managerId) => findClub(eq(clubs.managerId, managerId)),
    async lockByManager(managerId) {
      const [club] = await database
        .select(clubColumns)
        .from(clubs)
        .where(eq(clubs.managerId, managerId))
        .for('no key update');
      return club;
    },
    async listNearest(search) {
      const { rows } = await database.execute<Club>(buildSearchQuery(search));
      return rows;
    },
    update: (clubId, changes) =>
      database
        .update(clubs)
        .set(changes)
        .where(eq(clubs.id, clubId))
        .returning(clubColumns)
        .then(getOnlyRow),
  };
}
