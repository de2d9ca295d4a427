import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildShotSummary } from '../../builders/matches';
import { buildShot } from '../../builders/scoring';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';
import { buildScoredMatchRecords, openMatchDetail, renderMatchDetail } from './matchDetailSetup';

const MOMENTUM_SUMMARY = 'Momentum over 52 points. You were up to 44 ahead. They were never ahead.';

describe('a match scored live', () => {
  beforeEach(() => renderMatchDetail(buildScoredMatchRecords()));

  test('is headed by its result and sets', () => {
    expect(screen.getByRole('heading', { name: 'Won 6–1 6–0' })).toBeOnTheScreen();
  });

  test('gives its date, type and duration', () => {
    expect(screen.getByText('Tue 5 Jan · Friendly · 26 min')).toBeOnTheScreen();
  });

  test('has a momentum chart', () => {
    expect(screen.getByRole('img', { name: MOMENTUM_SUMMARY })).toBeOnTheScreen();
  });

  test('gives our best run', () => {
    expect(screen.getByText('Best run: 44 points')).toBeOnTheScreen();
  });

  test('compares the two pairs', () => {
    expect(screen.getByLabelText('Service games held: us 7 of 7, them 1 of 6')).toBeOnTheScreen();
  });

  test('marks each break', () => {
    expect(screen.getAllByText('Break')).toHaveLength(5);
  });

  test('says that no shot was tagged', () => {
    expect(screen.getByText('No shots tagged')).toBeOnTheScreen();
  });
});

test('puts the shots beside the average of the other matches', async () => {
  const outcomes = ['winner', 'winner', 'winner', 'winner', 'error'];
  const records = buildScoredMatchRecords({
    shots: outcomes.map((outcome, pointIndex) => buildShot('smash', outcome, pointIndex)),
  });
  const otherMatch = buildCompletedMatch({
    id: 'other-match',
    partnerId: null,
    summary: buildShotSummary({ smash: [2, 3] }),
  });

  await renderMatchDetail({ ...records, match: [...records.match, otherMatch] });

  expect(screen.getByLabelText('Smash, 80%, 4 winners, 1 error, Average 40%')).toBeOnTheScreen();
});

test('explains why a match without a first server has no breaks', async () => {
  await renderMatchDetail(buildScoredMatchRecords({ firstServingTeam: null }));

  expect(screen.getByText(/^This match has no serve or break figures/)).toBeOnTheScreen();
});

test('compares the games of a match entered by result', async () => {
  await renderMatchDetail({ match: [buildCompletedMatch()] });

  expect(screen.getByLabelText('Games won: us 12, them 7')).toBeOnTheScreen();
});

describe('an unreadable log', () => {
  beforeEach(() =>
    renderMatchDetail({ ...buildScoredMatchRecords(), matchLog: [{ id: 'match-1' }] }),
  );

  test('is reported', () => {
    expect(screen.getByText(/^The points of this match could not be read/)).toBeOnTheScreen();
  });

  test('leaves the stored figures', () => {
    expect(screen.getByLabelText('Points won: us 48, them 4')).toBeOnTheScreen();
  });
});

test('reads the log again after storage fails to respond', async () => {
  const { storage } = await renderApp({ records: buildScoredMatchRecords() });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await openMatchDetail();

  await pressButton('Try Again');

  expect(screen.getByRole('img', { name: MOMENTUM_SUMMARY })).toBeOnTheScreen();
});

describe('the result image', () => {
  async function openPreview() {
    const services = await renderMatchDetail(buildScoredMatchRecords());
    await pressButton('Share Result');
    return services;
  }

  test('uses the dark colours in the light theme', async () => {
    await openPreview();

    expect(screen.getByText('Tanteo')).toHaveStyle({ color: '#F7F8F9' });
  });

  test('goes to the share sheet, named for the day of the match', async () => {
    const { files } = await openPreview();

    await pressButton('Share Image');

    expect(files.shareViewImage).toHaveBeenCalledWith('tanteo-match-2027-01-05.png', {
      current: expect.anything(),
    });
  });

  test('shows a failure to share', async () => {
    const { files } = await openPreview();
    files.shareViewImage.mockRejectedValueOnce(new Error('No space left on device'));

    await pressButton('Share Image');

    expect(screen.getByText(/^The image could not be shared/)).toBeOnTheScreen();
  });

  test('clears the failure when the next attempt succeeds', async () => {
    const { files } = await openPreview();
    files.shareViewImage.mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Share Image');

    await pressButton('Share Image');

    expect(screen.queryByText(/^The image could not be shared/)).toBeNull();
  });
});
