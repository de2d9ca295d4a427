import { screen } from '@testing-library/react-native';

import { buildCompletedMatch } from '../../builders/matches';
import { buildMatchPointRecords, buildTrainingStreak } from '../../builders/progress';
import { readStoredRecords, renderApp, restartApp } from '../../renderApp';
import { flushUpdates, pressButton } from '../../userActions';

const SHEET_TIMEOUT_MS = 1000;

async function queryUnlockSheet() {
  await flushUpdates(SHEET_TIMEOUT_MS);
  return screen.queryByRole('heading', { name: /^Badges? Unlocked$/ });
}

async function scoreWinningPoint(records = {}) {
  const services = await renderApp({ records: { ...buildMatchPointRecords(), ...records } });
  await pressButton(/^Resume live match/);
  await pressButton('Point for Us');
  return services;
}

async function logSecondStreakDay() {
  const services = await renderApp({ records: { session: buildTrainingStreak(1, '2027-01-06') } });
  await pressButton('Log Session');
  await pressButton('Save Session');
  return services;
}

describe('a win on Live Score', () => {
  test('leaves 75 XP and one first_win when it is undone and won again', async () => {
    const services = await scoreWinningPoint();

    await pressButton('Undo');
    await pressButton('Point for Us');
    await pressButton('See Summary');
    await pressButton('Done');

    expect(screen.getByText('75 / 100 XP')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'badge')).toMatchObject([
      { id: 'first_win' },
      { id: 'highest_score' },
    ]);
  });

  test('awards nothing when it is undone', async () => {
    const services = await scoreWinningPoint();

    await pressButton('Undo');
    await pressButton('Minimize');

    expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'badge')).toEqual([]);
  });

  test('shows a level-up on Match Summary', async () => {
    await scoreWinningPoint({ session: buildTrainingStreak(1, '2026-12-01') });

    await pressButton('See Summary');

    expect(screen.getByText('Level Up')).toBeOnTheScreen();
  });
});

describe('the unlock sheet', () => {
  test('opens for a badge that a logged session earns', async () => {
    await logSecondStreakDay();

    expect(await queryUnlockSheet()).toHaveTextContent('Badge Unlocked');
  });

  test('opens when Live Score is closed without Match Summary', async () => {
    await scoreWinningPoint();

    await pressButton('Close Live Score');

    expect(await queryUnlockSheet()).toHaveTextContent('Badges Unlocked');
  });

  test('stays closed for the badges that Match Summary announced', async () => {
    await scoreWinningPoint();

    await pressButton('See Summary');
    await pressButton('Done');

    expect(await queryUnlockSheet()).toBeNull();
  });

  test('stays closed while Live Score covers the tabs', async () => {
    const badge = { id: 'first_journal', earnedDate: '2027-01-07', isAnnounced: false };

    await scoreWinningPoint({ badge: [badge] });

    expect(await queryUnlockSheet()).toBeNull();
  });

  test('stays closed for badges that were already earned at start-up', async () => {
    await renderApp({ records: { match: [buildCompletedMatch()] } });

    expect(await queryUnlockSheet()).toBeNull();
  });

  test('does not open again after a restart', async () => {
    const services = await logSecondStreakDay();
    await pressButton('Continue');

    await restartApp(services);

    expect(await queryUnlockSheet()).toBeNull();
  });
});

describe('the badge grid', () => {
  beforeEach(async () => {
    await renderApp({ records: { session: buildTrainingStreak(4, '2027-01-07') } });
    await pressButton('4 day streak');
  });

  test('shows the current record of a badge that keeps its first date', async () => {
    await pressButton('Best Streak, earned 5 Jan');

    expect(screen.getByText('4 days')).toBeOnTheScreen();
  });

  test('explains how to earn a locked badge', async () => {
    await pressButton('30-Day Streak, locked, 4 of 30');

    expect(screen.getByText('Play, train or recover on 30 days in a row.')).toBeOnTheScreen();
  });
});
