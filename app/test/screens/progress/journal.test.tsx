import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildMatchSeries } from '../../builders/matches';
import { buildJournalEntry } from '../../builders/progress';
import { readStoredRecords, renderApp } from '../../renderApp';
import { enterText, openTab, pressButton, pressByRole } from '../../userActions';

async function openJournal(records) {
  const services = await renderApp({ records });
  await openTab('Profile');
  await pressButton(/^Journal/);
  return services;
}

describe('the list', () => {
  beforeEach(async () => {
    await openJournal({
      journalEntry: [
        buildJournalEntry({ id: 'entry-1', title: 'Lobs worked', tags: ['lob'] }),
        buildJournalEntry({ id: 'entry-2', title: 'First víbora', tags: ['overhead'] }),
      ],
    });
  });

  test('searches without regard to case and accents', async () => {
    await enterText('Search entries', 'VIBORA');

    expect(screen.getByText('First víbora')).toBeOnTheScreen();
    expect(screen.queryByText('Lobs worked')).toBeNull();
  });

  test('filters by tag', async () => {
    await pressByRole('radio', 'lob');

    expect(screen.getByText('Lobs worked')).toBeOnTheScreen();
    expect(screen.queryByText('First víbora')).toBeNull();
  });

  test('offers every entry again after a search without results', async () => {
    await enterText('Search entries', 'squash');

    await pressButton('Show All Entries');

    expect(screen.getByText('Lobs worked')).toBeOnTheScreen();
  });

  test('shows an entry that is written during a search', async () => {
    await enterText('Search entries', 'lob');
    await pressButton('New Entry');
    await enterText('Title', 'Held the net');

    await pressButton('Save Entry');

    expect(screen.getByText('Held the net')).toBeOnTheScreen();
  });

  test('drops the tag filter when its last entry is deleted', async () => {
    await pressByRole('radio', 'lob');

    await pressButton(/Lobs worked/);
    await pressButton('Delete Entry');

    expect(screen.getByText('First víbora')).toBeOnTheScreen();
    expect(screen.queryByText('Lobs worked')).toBeNull();
  });
});

describe('the match link', () => {
  async function openLinkedEntry() {
    const services = await openJournal({
      match: [buildCompletedMatch({ id: 'match-1' })],
      journalEntry: [buildJournalEntry({ title: 'Lobs worked', matchId: 'match-1' })],
    });
    await pressButton(/Lobs worked/);
    return services;
  }

  test('is set for an entry written from Match Detail', async () => {
    await renderApp({ records: { match: [buildCompletedMatch()] } });
    await pressButton(/Ana & Pablo/);

    await pressButton(/Write a Journal Entry/);
    await enterText('Title', 'Held the net');
    await pressButton('Save Entry');

    expect(screen.getByRole('button', { name: /Held the net/ })).toBeOnTheScreen();
  });

  test('is chosen by player and month among 1,500 matches', async () => {
    const services = await renderApp({ records: { match: buildMatchSeries('W'.repeat(1500)) } });
    await pressButton('Journal Entry');
    await enterText('Title', 'Where it began');

    await pressButton('Linked match: None');
    await enterText('Search matches', 'pablo november 2022');
    const [newestOption] = screen.getAllByRole('radio');
    fireEvent.press(newestOption);
    await pressButton('Save Entry');

    expect(readStoredRecords(services, 'journalEntry')).toMatchObject([{ matchId: 'match-3' }]);
  });

  test('can be removed', async () => {
    const services = await openLinkedEntry();

    await pressButton('Remove Link');
    await pressButton('Save Entry');

    expect(readStoredRecords(services, 'journalEntry')).toMatchObject([{ matchId: null }]);
  });

  test('keeps both edits when the entry is opened again through its match', async () => {
    const services = await openLinkedEntry();
    await enterText('Notes', 'From the first editor');
    await pressButton(/Ana & Pablo/);
    await pressButton(/Lobs worked/);
    await enterText('Tactics', 'From the second editor');
    await pressButton('Save Entry');

    await pressButton('Back');
    await pressButton('Save Entry');

    expect(readStoredRecords(services, 'journalEntry')).toMatchObject([
      { notes: 'From the first editor', tactics: 'From the second editor' },
    ]);
  });
});
