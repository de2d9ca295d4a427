import { buildFormat, buildLog } from '../../../test/builders/scoring';
import { summarizeMatch } from './summarizeMatch';
import { compareTeams } from './teamComparison';

const rows = compareTeams(summarizeMatch(buildFormat(), buildLog('tttuuuu uuutu')));

test('gives each team its own successes and attempts', () => {
  expect(
    rows.map(
      ({ label, us, them }) =>
        `${label}: ${us.wonCount}/${us.totalCount} ${them.wonCount}/${them.totalCount}`,
    ),
  ).toEqual([
    'Points won: 8/12 4/12',
    'Points won on serve: 4/7 1/5',
    'Service games held: 1/1 0/1',
    'Break points won: 1/2 0/4',
    'Golden points: 1/1 0/1',
  ]);
});

test('marks the rows in which both teams contested the same cases', () => {
  expect(rows.filter((row) => row.hasSharedTotal).map((row) => row.label)).toEqual([
    'Points won',
    'Golden points',
  ]);
});

test('leaves out the serve rows if the first server is unknown', () => {
  const summary = summarizeMatch(
    buildFormat({ deuceRule: 'advantage' }),
    buildLog('tttuuuuu', { firstServingTeam: null }),
  );

  expect(compareTeams(summary).map((row) => row.label)).toEqual([
    'Points won',
    'Games won from deuce',
  ]);
});
