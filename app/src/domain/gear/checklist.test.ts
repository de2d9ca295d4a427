import { buildChecklistItem } from '../../../test/builders/gear';
import {
  buildCompletedMatch,
  buildLiveMatch,
  buildPlannedMatch,
} from '../../../test/builders/matches';
import {
  listChecklistItems,
  listChecklistMatches,
  reorderItems,
  selectChecklistMatch,
} from './checklist';

test('the default items have fixed ids', () => {
  expect(listChecklistItems([]).map(({ id }) => id)).toEqual([
    'default-racket',
    'default-balls',
    'default-shoes',
    'default-water',
    'default-towel',
    'default-overgrip',
  ]);
});

test('items with the same order can be reordered', () => {
  const items = ['cap', 'snack'].map((id) => buildChecklistItem({ id, order: 6 }));

  expect(reorderItems(items, 1, 0)).toMatchObject([
    { id: 'snack', order: 0 },
    { id: 'cap', order: 1 },
  ]);
});

test('a completed match gives way to the newest planned or live one', () => {
  const matches = listChecklistMatches([
    buildPlannedMatch({ id: 'planned', createdAt: '2027-01-01T10:00:00.000Z' }),
    buildLiveMatch({ id: 'live', createdAt: '2027-01-02T10:00:00.000Z' }),
    buildCompletedMatch({ id: 'completed', createdAt: '2027-01-03T10:00:00.000Z' }),
  ]);

  expect(selectChecklistMatch(matches, 'completed').id).toBe('live');
});
