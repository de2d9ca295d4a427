import {
  buildCompletedMatch,
  buildShotSummary,
  buildSummary,
} from '../../../test/builders/matches';
import { buildHistory } from '../../../test/builders/statistics';
import { computeMatchShots } from './matchShots';

const match = buildCompletedMatch({ id: 'shown', summary: buildShotSummary({ smash: [9, 1] }) });
const untaggedMatch = buildCompletedMatch({ id: 'untagged', summary: buildSummary() });
const history = buildHistory([
  match,
  untaggedMatch,
  buildCompletedMatch({ id: 'first', summary: buildShotSummary({ smash: [3, 2] }) }),
  buildCompletedMatch({ id: 'second', summary: buildShotSummary({ lob: [0, 5] }) }),
]);

test('averages over the other tagged matches', () => {
  expect(computeMatchShots(history, match)?.average).toMatchObject({
    matchCount: 2,
    winnersPerMatch: 1.5,
    errorsPerMatch: 3.5,
    accuracy: { ratio: 0.3 },
  });
});

test('puts each tagged type beside its average accuracy', () => {
  expect(computeMatchShots(history, match)?.shotTypes).toMatchObject([
    { type: 'smash', accuracy: { ratio: 0.9 }, averageAccuracy: { ratio: 0.6 } },
  ]);
});

test('has no average for the only tagged match', () => {
  expect(computeMatchShots(buildHistory([match]), match)?.average).toBeNull();
});

test('returns null for a match without tags', () => {
  expect(computeMatchShots(history, untaggedMatch)).toBeNull();
});
