import { buildCourts } from '../../../test/builders/clubSetup';
import { createCourtSchema, createDefaultCourt } from './courts';

test('skips a numbered name that is in use', () => {
  expect(createDefaultCourt(buildCourts('Court 2', 'Court 3')).name).toBe('Court 4');
});

test('lets a court keep its own name', () => {
  const court = { id: '00000000-0000-4000-8000-0000000000d1', name: 'Central', indoor: true };

  expect(createCourtSchema([court]).safeParse(court).success).toBe(true);
});
