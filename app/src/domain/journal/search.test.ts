import { buildCompletedMatch, buildMate } from '../../../test/builders/matches';
import { buildJournalEntry } from '../../../test/builders/progress';
import { createPlayerHistory } from '../statistics/playerHistory';
import { createEntryIndex, searchItems } from './search';

const HISTORY = createPlayerHistory(
  [buildCompletedMatch({ id: 'match-1', partnerId: 'tomas' })],
  [buildMate({ id: 'tomas', name: 'Tomás' })],
  null,
);

function searchEntryIds(entries, query) {
  return searchItems(createEntryIndex(entries, HISTORY), query).map((entry) => entry.id);
}

test.each([
  ['VIBORA', { title: 'First víbora' }],
  ['víbora', { notes: 'A low vibora' }],
  [' glass  side ', { tactics: 'Serve to the side glass' }],
  ['didn’t', { keyMoments: "We didn't call it" }],
  ['#mindset', { tags: ['mindset'] }],
  ['tomas', { matchId: 'match-1' }],
])('finds %j in an entry with %j', (query, fields) => {
  const entries = [buildJournalEntry({ id: 'expected', ...fields }), buildJournalEntry()];

  expect(searchEntryIds(entries, query)).toEqual(['expected']);
});

test('requires every word of the query', () => {
  expect(searchEntryIds([buildJournalEntry({ title: 'Deep lobs' })], 'deep smash')).toEqual([]);
});

test('lists every entry, newest first, for an empty query', () => {
  const entries = [
    buildJournalEntry({ id: 'older', createdDate: '2027-01-04' }),
    buildJournalEntry({ id: 'newer', createdDate: '2027-01-05' }),
  ];

  expect(searchEntryIds(entries, '')).toEqual(['newer', 'older']);
});
