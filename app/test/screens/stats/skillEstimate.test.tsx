import { screen } from '@testing-library/react-native';

import { buildMatchSeries, buildShotSummary } from '../../builders/matches';
import { pressButton, pressByRole } from '../../userActions';
import { renderSkillEstimate } from './skillEstimateSetup';

test('shows the progress toward the first estimate', async () => {
  await renderSkillEstimate(buildMatchSeries('WL'));

  expect(screen.getByRole('img', { name: '2 of 5 matches played' })).toBeOnTheScreen();
});

describe('after seven wins', () => {
  beforeEach(() => renderSkillEstimate(buildMatchSeries('WWWWWWW', { playedDate: '2027-01-01' })));

  test('labels the level', () => {
    expect(screen.getByRole('heading', { name: 'Upper intermediate' })).toBeOnTheScreen();
  });

  test('marks the level as provisional', () => {
    expect(screen.getByText('Provisional')).toBeOnTheScreen();
  });

  test('says what a factor adds', () => {
    expect(screen.getByText('7 of 7 won · adds 0.75')).toBeOnTheScreen();
  });

  test('charts the level after each match', () => {
    expect(screen.getByRole('img', { name: 'Level by match: 3.8, 4.3, 4.7' })).toBeOnTheScreen();
  });

  test('charts the level by month', async () => {
    await pressByRole('radio', 'Month');

    expect(screen.getByRole('img', { name: 'Level by month: 4.3, 4.7' })).toBeOnTheScreen();
  });

  test('dates the estimate that is tapped', async () => {
    await pressByRole('radio', /^3\.8/);

    expect(screen.getByText('after the match on 30 Dec 2026')).toBeOnTheScreen();
  });

  test('steps to the previous estimate', async () => {
    await pressButton('Previous match');

    expect(screen.getByText('after the match on 31 Dec 2026')).toBeOnTheScreen();
  });

  test('says how many more shots the tips need', () => {
    expect(screen.getByText('Tag 10 more winners or errors')).toBeOnTheScreen();
  });

  test('explains how the level is computed', async () => {
    await pressButton('About Your Level');

    expect(screen.getByText(/^Your level is worked out on this phone/)).toBeOnTheScreen();
  });
});

test('gives the change over 3 months', async () => {
  await renderSkillEstimate(buildMatchSeries('WWWWWW', { playedDate: '2026-10-08' }));

  expect(screen.getByText('Up 0.5 in 3 months')).toBeOnTheScreen();
});

test('gives drills for the two weakest shots', async () => {
  const summary = buildShotSummary({ smash: [3, 1], lob: [1, 3], backhand: [1, 1] });

  await renderSkillEstimate(buildMatchSeries('WWWWW', { summary }));

  expect(screen.getAllByText(/^Drill: /).map((text) => text.props.children)).toEqual([
    'Drill: Land it deep',
    'Drill: Glass and go',
  ]);
});

test('shares the report as a PDF', async () => {
  const { files } = await renderSkillEstimate(buildMatchSeries('WWWWW'));

  await pressButton('Share with Trainer');

  expect(files.sharePdf).toHaveBeenCalledWith(
    'tanteo-report-marta-2027-01-07.pdf',
    expect.stringContaining('<h1>Marta</h1>'),
  );
});

test('shows a failure to share the report', async () => {
  const { files } = await renderSkillEstimate(buildMatchSeries('WWWWW'));
  files.sharePdf.mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton('Share with Trainer');

  expect(screen.getByText(/^The report could not be shared/)).toBeOnTheScreen();
});
