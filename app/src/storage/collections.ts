import type { z } from 'zod';

import { checklistItemSchema, gearItemSchema, matchChecklistSchema } from './schemas/gearSchemas';
import { matchLogSchema, matchSchema } from './schemas/matchSchemas';
import { mateSchema, profileSchema, settingsSchema } from './schemas/playerSchemas';
import {
  earnedBadgeSchema,
  journalEntrySchema,
  loggedSessionSchema,
} from './schemas/progressSchemas';
import { reminderSchema } from './schemas/reminderSchema';
import {
  accountCacheSchema,
  bookingCacheSchema,
  clubCacheSchema,
} from './schemas/serverCacheSchemas';

/** Raise it, and add a migration, when a schema changes so that older records would not parse. */
export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** The id of the only record of `profile`, `settings` and each cache. */
export const SINGLETON_ID = 'current';

const SCHEMAS = {
  profile: profileSchema,
  settings: settingsSchema,
  mate: mateSchema,
  match: matchSchema,
  matchLog: matchLogSchema,
  session: loggedSessionSchema,
  badge: earnedBadgeSchema,
  journalEntry: journalEntrySchema,
  gearItem: gearItemSchema,
  checklistItem: checklistItemSchema,
  matchChecklist: matchChecklistSchema,
  reminder: reminderSchema,
  accountCache: accountCacheSchema,
  bookingCache: bookingCacheSchema,
  clubCache: clubCacheSchema,
};

export type CollectionName = keyof typeof SCHEMAS;
export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof SCHEMAS)[Name]> };
export type RecordLists = { [Name in CollectionName]: RecordTypes[Name][] };

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = SCHEMAS;

export function getRecordKey(collectionName: string, id: string): string {
  return `${collectionName}/${id}`;
}
