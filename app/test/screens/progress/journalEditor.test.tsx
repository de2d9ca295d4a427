import { screen } from '@testing-library/react-native';

import { buildCompletedMatch } from '../../builders/matches';
import { buildJournalEntry, buildMatchPointRecords } from '../../builders/progress';
import { pressButtonsTogether } from '../../pressButtonsTogether';
import { readStoredRecords, renderApp } from '../../renderApp';
import { enterText, openTab, pressButton } from '../../userActions';

async function openNewEntry(records = {}) {
  const services = await renderApp({ records });
  await pressButton('Journal Entry');
  return services;
}

async function openStoredEntry() {
  const entry = buildJournalEntry({ title: 'Lobs worked', createdDate: '2027-01-05' });
  const services = await renderApp({ records: { journalEntry: [entry] } });
  await openTab('Profile');
  await pressButton(/^Journal/);
  await pressButton(/Lobs worked/);
  return services;
}

test('stores every field of a new entry', async () => {
  const services = await openNewEntry();

  await enterText('Title', ' Held the net ');
  await enterText('Notes', 'Felt calm.');
  await enterText('Tactics', 'Lob the backhand.');
  await enterText('Key moments', 'Break at 4–4.');
  await enterText('Tags', '#Lob, Net  Play');
  await pressButton('Save Entry');

  expect(readStoredRecords(services, 'journalEntry')).toEqual([
    {
      id: expect.any(String),
      matchId: null,
      title: 'Held the net',
      notes: 'Felt calm.',
      tactics: 'Lob the backhand.',
      keyMoments: 'Break at 4–4.',
      tags: ['lob', 'net play'],
      createdDate: '2027-01-07',
      updatedAt: '2027-01-07T20:00:00.000Z',
    },
  ]);
});

test('stores one entry on a double press of Save', async () => {
  const services = await openNewEntry();
  await enterText('Title', 'Held the net');

  await pressButtonsTogether('Save Entry', 'Save Entry');

  expect(readStoredRecords(services, 'journalEntry')).toHaveLength(1);
});

test("reports 10 XP for the day's first entry", async () => {
  await openNewEntry();

  await enterText('Notes', 'Felt calm.');
  await pressButton('Save Entry');

  expect(screen.getByText('Entry saved · +10 XP')).toBeOnTheScreen();
});

test('earns nothing for an edit on a later day', async () => {
  await openStoredEntry();

  await enterText('Notes', 'Added two days later.');
  await pressButton('Save Entry');
  await openTab('Home');

  expect(screen.getByText('Entry saved')).toBeOnTheScreen();
  expect(screen.getByText('10 / 100 XP')).toBeOnTheScreen();
});

test('asks for a title or notes', async () => {
  await openNewEntry();

  await pressButton('Save Entry');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title or some notes');
});

test("clears the title's error when notes are typed", async () => {
  await openNewEntry();
  await pressButton('Save Entry');

  await enterText('Notes', 'Felt calm.');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('adds a suggested tag to those typed', async () => {
  await openNewEntry({ journalEntry: [buildJournalEntry({ tags: ['net play'] })] });
  await enterText('Tags', 'lob');

  await pressButton('Add tag net play');

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('lob, net play');
});

test('keeps typed text when leaving is declined', async () => {
  const { dialogs } = await openNewEntry();
  dialogs.confirm.mockResolvedValue(false);
  await enterText('Notes', 'Felt calm.');

  await pressButton('Back');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Felt calm.');
});

test('keeps the entry when its deletion is declined', async () => {
  const services = await openStoredEntry();
  services.dialogs.confirm.mockResolvedValue(false);

  await pressButton('Delete Entry');

  expect(readStoredRecords(services, 'journalEntry')).toHaveLength(1);
});

test('does not overwrite an entry left open when Match Summary starts a new one', async () => {
  const { match, matchLog } = buildMatchPointRecords();
  const services = await renderApp({
    records: {
      match: [...match, buildCompletedMatch({ id: 'earlier-match' })],
      matchLog,
      journalEntry: [buildJournalEntry({ title: 'Lobs worked', matchId: 'earlier-match' })],
    },
  });
  await openTab('Matches');
  await pressButton(/6–3 6–4/);
  await pressButton(/Lobs worked/);
  await pressButton(/^Resume live match/);
  await pressButton('Point for Us');
  await pressButton('See Summary');

  await pressButton(/^Write a Journal Entry/);
  await enterText('Title', 'Held the net');
  await pressButton('Save Entry');

  expect(readStoredRecords(services, 'journalEntry')).toMatchObject([
    { title: 'Lobs worked', matchId: 'earlier-match' },
    { title: 'Held the net', matchId: 'match-1' },
  ]);
});
