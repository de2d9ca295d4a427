import { range } from 'es-toolkit';

import { createEmptyFormValues, entryFormSchema } from './entryForm';

function parseForm(values) {
  return entryFormSchema.safeParse({ ...createEmptyFormValues(null), ...values });
}

test.each(['title', 'notes'])('accepts an entry with only its %s', (field) => {
  expect(parseForm({ [field]: 'Lobs worked' }).success).toBe(true);
});

test('refuses an entry whose title and notes are blank', () => {
  expect(parseForm({ title: ' ', notes: '\n', tactics: 'Lob' }).error.issues).toMatchObject([
    { path: ['title'], message: 'Enter a title or some notes' },
  ]);
});

test('trims pasted text and normalizes its line ends', () => {
  expect(parseForm({ notes: ' One\r\nTwo\r\n' }).data.notes).toBe('One\nTwo');
});

test('accepts an entry at every limit', () => {
  const tags = [...range(19), 'a'.repeat(40)].join(',');

  expect(parseForm({ notes: 'a'.repeat(10_000), tags }).success).toBe(true);
});

test.each(['title', 'notes', 'tactics', 'keyMoments'])(
  'refuses 10,001 characters in %s',
  (field) => {
    expect(parseForm({ title: 'Lobs', [field]: 'a'.repeat(10_001) }).error.issues).toMatchObject([
      { path: [field], message: 'Use at most 10,000 characters' },
    ]);
  },
);

test('refuses 21 tags', () => {
  expect(parseForm({ title: 'Lobs', tags: range(21).join(',') }).error.issues).toMatchObject([
    { path: ['tags'], message: 'Use at most 20 tags' },
  ]);
});

test('refuses a tag of 41 characters', () => {
  expect(parseForm({ title: 'Lobs', tags: 'a'.repeat(41) }).error.issues).toMatchObject([
    { path: ['tags'], message: 'Use at most 40 characters a tag, with commas between tags' },
  ]);
});
