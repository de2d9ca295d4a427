import { and, desc, eq, getTableColumns, gt, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { BookedPeriod, BookingFilter, BookingRepository } from '../../bookings/types';
import type { Database } from '../connection';
import { bookings, clubs, courts, users } from '../schema';

const EQUALITY_FILTER_KEYS = ['id', 'userId', 'clubId', 'courtId', 'kind', 'status'] as const;

const detailColumns = {
  ...getTableColumns(bookings),
  clubName: clubs.name,
  clubCity: clubs.city,
  timeZone: clubs.timeZone,
  courtName: courts.name,
  indoor: courts.indoor,
  playerEmail: users.email,
};

function matchFilter(filter: BookingFilter): SQL | undefined {
  return and(
    ...EQUALITY_FILTER_KEYS.map((key) =>
      filter[key] === undefined ? undefined : eq(bookings[key], filter[key]),
    ),
    filter.startsFrom && gte(bookings.start, filter.startsFrom),
    filter.startsBefore && lt(bookings.start, filter.startsBefore),
  );
}

export function createBookingRepository(database: Database): BookingRepository {
  return {
    async insertIfFree(booking) {
      // Concurrent plain INSERTs can deadlock on the exclusion constraint; ON CONFLICT cannot.
      const { rowCount } = await database.insert(bookings).values(booking).onConflictDoNothing();
      return rowCount === 1;
    },
    listDetails(filter, maxCount) {
      const query = database
        .select(detailColumns)
        .from(bookings)
        .innerJoin(clubs, eq(clubs.id, bookings.clubId))
        .innerJoin(courts, eq(courts.id, bookings.courtId))
        .leftJoin(users, eq(users.id, bookings.userId))
        .where(matchFilter(filter))
        .orderBy(desc(bookings.start), desc(courts.sortIndex), desc(bookings.createdAt));
      return maxCount === undefined ? query : query.limit(maxCount);
    },
    async listPeriods(filter) {
      const { rows } = await database.execute<BookedPeriod>(sql`
        SELECT court_id AS "courtId",
          date_part('epoch', starts_at) * 1000 AS "startMs",
          date_part('epoch', ends_at) * 1000 AS "endMs"
        FROM bookings WHERE ${matchFilter(filter)}`);
      return rows;
    },
    async hasMatch(filter) {
      const rows = await database
        .select({ id: bookings.id })
        .from(bookings)
        .where(matchFilter(filter))
        .limit(1);
      return rows.length > 0;
    },
    async cancel(bookingId, cancellation) {
      await database
        .update(bookings)
        .set({ ...cancellation, status: 'cancelled' })
        .where(matchFilter({ id: bookingId, status: 'confirmed' }));
    },
    async deleteStartingAfter(userId, cutoff) {
      await database
        .delete(bookings)
        .where(and(eq(bookings.userId, userId), gt(bookings.start, cutoff)));
    },
  };
}
