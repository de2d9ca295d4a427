import { buildCompletedMatch, buildSummary } from '../../test/builders/matches';
import { listResultFigures } from './resultFigures';

test('gives the games, points and minutes of a match that was scored live', () => {
  const summary = buildSummary({
    points: { wonCount: 76, totalCount: 140 },
    durationMs: 5_040_000,
  });

  expect(listResultFigures(buildCompletedMatch({ summary }))).toEqual([
    { label: 'Games', value: '12–7' },
    { label: 'Points won', value: '76' },
    { label: 'Minutes', value: '84' },
  ]);
});

test('gives the sets and games of a match that was entered by result', () => {
  expect(listResultFigures(buildCompletedMatch())).toEqual([
    { label: 'Sets', value: '2–0' },
    { label: 'Games', value: '12–7' },
  ]);
});
