import { courtInputSchema, type Court, type CourtInput } from '@tanteo/contract';

import { normalizeText } from '../normalizeText';

function isNameInUse(courts: Court[], name: string): boolean {
  return courts.some((court) => normalizeText(court.name) === normalizeText(name));
}

/** The rules of one court among `courts`. */
export function createCourtSchema(courts: Court[]): typeof courtInputSchema {
  return courtInputSchema.refine(({ id, name }) => !isNameInUse(excludeCourt(courts, id), name), {
    path: ['name'],
    message: 'Another court has this name',
  });
}

/** The next free numbered name, with the type of the last court. */
export function createDefaultCourt(courts: Court[]): CourtInput {
  let courtNumber = courts.length + 1;
  while (isNameInUse(courts, `Court ${courtNumber}`)) courtNumber++;
  return { name: `Court ${courtNumber}`, indoor: courts.at(-1)?.indoor ?? true };
}

/** Replaces the court that has the `id` of `input`, or appends an `input` without one. */
export function upsertCourt(courts: Court[], input: CourtInput): CourtInput[] {
  return input.id === undefined
    ? [...courts, input]
    : courts.map((court) => (court.id === input.id ? input : court));
}

export function excludeCourt(courts: Court[], courtId: string | undefined): Court[] {
  return courts.filter(({ id }) => id !== courtId);
}
