import { and, eq, not, type SQL, sql } from 'drizzle-orm';

import type { CourtRepository } from '../../clubs/types';
import type { Database } from '../connection';
import { clubs, courts } from '../schema';

const courtColumns = { id: courts.id, name: courts.name, indoor: courts.indoor };

function matchActiveCourts(clubId: string): SQL | undefined {
  return and(eq(courts.clubId, clubId), not(courts.archived));
}

export function createCourtRepository(database: Database): CourtRepository {
  return {
    listByClub: (clubId) =>
      database
        .select(courtColumns)
        .from(courts)
        .where(matchActiveCourts(clubId))
        .orderBy(courts.sortIndex),
    lockByClub: (clubId) =>
      database.select(courtColumns).from(courts).where(matchActiveCourts(clubId)).for('update'),
    async lockForBooking(courtId) {
      const [courtClub] = await database
        .select({ clubId: clubs.id, timeZone: clubs.timeZone })
        .from(courts)
        .innerJoin(clubs, eq(clubs.id, courts.clubId))
        .where(and(eq(courts.id, courtId), not(courts.archived)))
        .for('share', { of: courts });
      return courtClub;
    },
    async saveAll(clubId, savedCourts) {
      if (savedCourts.length === 0) {
        return;
      }
      await database
        .insert(courts)
        .values(savedCourts.map((court, sortIndex) => ({ ...court, clubId, sortIndex })))
        .onConflictDoUpdate({
          target: courts.id,
          set: {
            name: sql`excluded.name`,
            indoor: sql`excluded.indoor`,
            sortIndex: sql`excluded.sort_index`,
          },
        });
    },
    async archive(courtId) {
      await database.update(courts).set({ archived: true }).where(eq(courts.id, courtId));
    },
    async delete(courtId) {
      await database.delete(courts).where(eq(courts.id, courtId));
    },
  };
}
