import { buildShotSummary } from '../../test/builders/matches';
import { buildSkillReport } from '../../test/builders/skill';
import { describeLevelChange, describeSkillFactors } from './skillLabels';

function findFactor(report, label: string) {
  return describeSkillFactors(report).find((factor) => factor.label === label);
}

test.each([
  ['WWWLL', '3 of 5 won · adds 0.15'],
  ['WLLLL', '1 of 5 won · takes off 0.45'],
  ['WWWLLL', '3 of 6 won · no effect'],
  ['WWLLLLLL', '2 of 8 won · takes off 0.38'],
])('describes the win rate of %s as "%s"', (results, expectedCaption) => {
  expect(findFactor(buildSkillReport(results), 'Win rate').caption).toBe(expectedCaption);
});

test('does not measure the win rate of matches without a result', () => {
  expect(findFactor(buildSkillReport('NNNNN'), 'Win rate').value).toBe('Not measured');
});

test('gives accuracy with its counts', () => {
  const report = buildSkillReport('WWWLL', { summary: buildShotSummary({ smash: [3, 2] }) });

  expect(findFactor(report, 'Accuracy')).toMatchObject({
    value: '60%',
    caption: '15 winners, 10 errors · adds 0.10',
  });
});

test('says what an unmeasured accuracy needs', () => {
  expect(findFactor(buildSkillReport('WWWLL'), 'Accuracy')).toMatchObject({
    value: 'Not measured',
    caption: 'Needs 5 more winners or errors tagged',
  });
});

test('compares the opponents with the starting level in the first estimate', () => {
  const report = buildSkillReport('WWWLL', { opponentLevels: [4, 5] });

  expect(findFactor(report, 'Opponent level')).toMatchObject({
    value: '4.5',
    caption: 'Above the starting level, 3.0 · adds 0.45',
  });
});

test('compares the opponents with the last estimate in a later one', () => {
  expect(findFactor(buildSkillReport('WWWWWW'), 'Opponent level').caption).toBe(
    'Below the last estimate, 3.8 · takes off 0.24',
  );
});

test.each([
  [0.3, 'Up 0.3 in 3 months'],
  [-1, 'Down 1.0 in 3 months'],
  [0, 'No change in 3 months'],
])('describes a change of %d as "%s"', (change, expectedText) => {
  expect(describeLevelChange(change).text).toBe(expectedText);
});
