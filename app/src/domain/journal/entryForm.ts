import { MAX_NAME_LENGTH } from '@tanteo/contract';
import { z } from 'zod';

import { joinTags, parseTags } from './tags';
import type { JournalEntry } from './types';

const MAX_TEXT_LENGTH = 10_000;
const MAX_TAG_COUNT = 20;

const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .trim()
  .max(MAX_TEXT_LENGTH, 'Use at most 10,000 characters');

const tagListSchema = z
  .array(z.string())
  .max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags`)
  .refine(
    (tags) => tags.every((tag) => tag.length <= MAX_NAME_LENGTH),
    `Use at most ${MAX_NAME_LENGTH} characters a tag, with commas between tags`,
  );

export const entryFormSchema = z
  .object({
    title: textSchema,
    notes: textSchema,
    tactics: textSchema,
    keyMoments: textSchema,
    tags: textSchema.transform(parseTags).pipe(tagListSchema),
    matchId: z.string().nullable(),
  })
  .refine(({ title, notes }) => title !== '' || notes !== '', {
    path: ['title'],
    error: 'Enter a title or some notes',
  });

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryContent = z.output<typeof entryFormSchema>;

export function createEmptyFormValues(matchId: string | null): EntryFormValues {
  return { title: '', notes: '', tactics: '', keyMoments: '', tags: '', matchId };
}

export function getFormValues(entry: JournalEntry): EntryFormValues {
  const { title, notes, tactics, keyMoments, tags, matchId } = entry;
  return { title, notes, tactics, keyMoments, tags: joinTags(tags), matchId };
}
