import { and, eq, not, sql } from 'drizzle-orm';

import type { CourtRepository } from '../../clubs/types';
import type { Database } from '../connection';
import { clubs, courts } from '../schema';

export function createCourtRepository(database: Database): CourtRepository {
  return {
    listByClub: (clubId) =>
      database
        .select({ id: courts.id, name: courts.name, indoor: courts.indoor })
        .from(courts)
        .where(and(eq(courts.clubId, clubId), not(courts.archived)))
        .orderBy(courts.sortIndex),
    async lockForBooking(courtId) {
      await database
        .select({ id: clubs.id })
        .from(courts)
        .innerJoin(clubs, eq(clubs.id, courts.clubId))
        .where(eq(courts.id, courtId))
        .for('share', { of: clubs });
      // Only a new statement sees all changes of an edit that the lock has waited for.
      const [courtClub] = await database
        .select({ clubId: clubs.id, timeZone: clubs.timeZone })
        .from(courts)
        .innerJoin(clubs, eq(clubs.id, courts.clubId))
        .where(and(eq(courts.id, courtId), not(courts.archived)));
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
