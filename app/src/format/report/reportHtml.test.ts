import { buildShotSummary, buildSummary } from '../../../test/builders/matches';
import { buildProfile } from '../../../test/builders/players';
import { buildSkillReport } from '../../../test/builders/skill';
import { renderReportHtml } from './reportHtml';

const RESULT_ONLY_REPORT = buildSkillReport('WWWWW');
const TAGGED_REPORT = buildSkillReport('WWWWW', {
  summary: buildShotSummary({ smash: [3, 1, 2], lob: [1, 3], backhand: [1, 1] }),
});

function renderText(report, profile = buildProfile()) {
  return renderReportHtml(report, profile, '2027-01-07')
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

test('gives the name, hand and date', () => {
  expect(renderText(RESULT_ONLY_REPORT, buildProfile({ hand: 'left' }))).toContain(
    'Marta Left-handed · 7 January 2027',
  );
});

test('escapes the name wherever it appears', () => {
  const profile = buildProfile({ displayName: '<b>Al & "Jo"</b>' });

  const html = renderReportHtml(RESULT_ONLY_REPORT, profile, '2027-01-07');

  expect(html.match(/\S.*Jo.*/g)).toEqual([
    '<title>Skill report for &lt;b&gt;Al &amp; &quot;Jo&quot;&lt;/b&gt;</title>',
    '<h1>&lt;b&gt;Al &amp; &quot;Jo&quot;&lt;/b&gt;</h1>',
  ]);
});

test('marks the level of five matches as provisional', () => {
  expect(renderText(RESULT_ONLY_REPORT)).toContain('3.8 Intermediate Provisional');
});

test('draws one vertex for each estimate', () => {
  // The levels are 3.8, 4.3 and 4.7, on an axis from 3.0 at y = 164 to 5.0 at y = 8.
  expect(renderReportHtml(buildSkillReport('WWWWWWW'), buildProfile(), '2027-01-07')).toContain(
    '<polyline points="24,101.6 174,62.6 324,31.4"/>',
  );
});

test('lists the counts and accuracy of a shot type', () => {
  expect(renderText(TAGGED_REPORT)).toContain('Smash 10 15 5 75%');
});

test('gives no accuracy for a shot type without tags', () => {
  expect(renderText(TAGGED_REPORT)).toContain('Volley 0 0 0 —');
});

test('sums the shot types', () => {
  expect(renderText(TAGGED_REPORT)).toContain('All shots 10 25 25 50%');
});

test('gives a serve figure with its counts', () => {
  const summary = buildSummary({
    points: { wonCount: 50, totalCount: 100 },
    servePoints: { wonCount: 30, totalCount: 50 },
  });

  expect(renderText(buildSkillReport('WWWWW', { summary }))).toContain(
    'Points won on serve 150 of 250 60%',
  );
});

test.each(['Points won on serve — —', 'Covers 5 of 5 matches, 0 with the server known.'])(
  'reads "%s" without a first server',
  (expectedText) => {
    const summary = buildSummary({ points: { wonCount: 50, totalCount: 100 } });

    expect(renderText(buildSkillReport('WWWWW', { summary }))).toContain(expectedText);
  },
);

test('gives a drill for each of the two weakest shots', () => {
  expect(renderText(TAGGED_REPORT)).toMatch(
    /Lob · 25% \(5 of 20\).*Drill: Land it deep.*Backhand · 50% \(5 of 10\).*Drill: Glass and go/,
  );
});

test.each([
  'Accuracy Not measured',
  'No shots were tagged in these matches.',
  'None of these matches was scored point by point.',
  'Naming the two weakest shots needs 10 more winners or errors.',
])('reads "%s" without points or tags', (expectedText) => {
  expect(renderText(RESULT_ONLY_REPORT)).toContain(expectedText);
});

test('writes no invalid value when nothing is measured', () => {
  expect(renderReportHtml(buildSkillReport('NNNNN'), buildProfile(), '2027-01-07')).not.toMatch(
    /NaN|undefined|null|Infinity/,
  );
});
