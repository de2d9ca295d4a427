import fc from 'fast-check';

import { playedMatchArbitrary } from '../../../test/builders/arbitraries';
import { buildSummary } from '../../../test/builders/matches';
import { summarizeMatch } from '../../domain/statistics/summarizeMatch';
import { matchSummarySchema } from './matchSummarySchema';

test('reads back any summary unchanged from JSON', () => {
  fc.assert(
    fc.property(playedMatchArbitrary, ({ format, log }) => {
      const summary = summarizeMatch(format, log);

      expect(matchSummarySchema.parse(JSON.parse(JSON.stringify(summary)))).toEqual(summary);
    }),
    { seed: 1 },
  );
});

test('rejects a negative count', () => {
  const summary = buildSummary({ points: { wonCount: -1, totalCount: 4 } });

  expect(matchSummarySchema.safeParse(summary).success).toBe(false);
});
