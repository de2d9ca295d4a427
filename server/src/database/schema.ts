import type { Facilities, SlotTemplate } from '@tanteo/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    emailHash: text('email_hash').notNull(),
    codeHash: text('code_hash').notNull(),
    status: text({ enum: ['sending', 'sent', 'used'] }).notNull(),
    failedAttemptCount: smallint('failed_attempt_count').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.emailHash), index().on(table.createdAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const clubs = pgTable(
  'clubs',
  {
    id: uuid().primaryKey().defaultRandom(),
    managerId: uuid('manager_id')
      .notNull()
      .unique()
      .references(() => users.id),
    name: text().notNull(),
    city: text().notNull(),
    country: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    timeZone: text('time_zone').notNull(),
    facilities: jsonb().$type<Facilities>().notNull(),
    indoorCourtCount: smallint('indoor_court_count').notNull().default(0),
    outdoorCourtCount: smallint('outdoor_court_count').notNull().default(0),
    unitVector: cube('unit_vector').generatedAlwaysAs(
      sql`cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])`,
    ),
  },
  (table) => [index().using('gist', table.unitVector)],
);

export const courts = pgTable(
  'courts',
  {
    id: uuid().primaryKey(),
    clubId: uuid('club_id')
      .notNull()
      .references(() => clubs.id),
    name: text().notNull(),
    indoor: boolean().notNull(),
    sortIndex: smallint('sort_index').notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.clubId)],
);

export const slotTemplates = pgTable(
  'slot_templates',
  {
    courtId: uuid('court_id')
      .notNull()
      .references(() => courts.id),
    weekday: smallint().notNull(),
    open: text().notNull(),
    close: text().notNull(),
    lengthMin: smallint('length_min').$type<SlotTemplate['lengthMin']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courtId, table.weekday, table.open] })],
);

/** Drizzle cannot declare this table's exclusion constraint; see 0002_booking_overlap.sql. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    clubId: uuid('club_id')
      .notNull()
      .references(() => clubs.id),
    courtId: uuid('court_id')
      .notNull()
      .references(() => courts.id),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: ['player', 'block'] }).notNull(),
    note: text(),
    start: timestamp('starts_at', { withTimezone: true }).notNull(),
    end: timestamp('ends_at', { withTimezone: true }).notNull(),
    status: text({ enum: ['confirmed', 'cancelled'] })
      .notNull()
      .default('confirmed'),
    cancelledBy: text('cancelled_by', { enum: ['player', 'club'] }),
    cancellationReason: text('cancellation_reason'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.clubId, table.start),
    index().on(table.courtId, table.start),
    index().on(table.userId, table.start),
    check('bookings_positive_length', sql`${table.start} < ${table.end}`),
  ],
);

export const postalCodes = pgTable(
  'postal_codes',
  {
    country: text().notNull(),
    prefix: text().notNull(),
    source: text({ enum: ['bundled', 'imported'] }).notNull(),
    placeName: text('place_name').notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.country, table.prefix] })],
);
