import { screen } from '@testing-library/react-native';

import { createLoggedSession } from '../../../src/domain/progress/sessions';
import { buildCompletedMatch } from '../../builders/matches';
import { readStoredRecords, renderApp } from '../../renderApp';
import { pickDateTime, pressButton, pressByRole } from '../../userActions';

const TRAINING_TODAY = createLoggedSession('training', '2027-01-07');

describe('Log Session', () => {
  async function openLogSession(records = {}) {
    const services = await renderApp({ records });
    await pressButton('Log Session');
    return services;
  }

  test("adds today's training to Home", async () => {
    await openLogSession();

    await pressButton('Save Session');

    expect(screen.getByText('1 day streak')).toBeOnTheScreen();
    expect(screen.getByText('30 / 100 XP')).toBeOnTheScreen();
  });

  test('stores recovery on the local date of an earlier evening', async () => {
    const services = await openLogSession();

    await pressByRole('radio', 'Recovery');
    await pickDateTime('Date', new Date('2027-01-04T23:30'));
    await pressButton('Save Session');

    expect(readStoredRecords(services, 'session')).toEqual([
      { id: '2027-01-04-recovery', kind: 'recovery', date: '2027-01-04' },
    ]);
  });

  test('refuses a future day', async () => {
    await openLogSession();

    await pickDateTime('Date', new Date('2027-01-08T00:00'));
    await pressButton('Save Session');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier day');
  });

  test('refuses a second training on one day', async () => {
    await openLogSession({ session: [TRAINING_TODAY] });

    await pressButton('Save Session');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Already logged for that day/);
  });

  test('clears the duplicate error when another day is chosen', async () => {
    await openLogSession({ session: [TRAINING_TODAY] });
    await pressButton('Save Session');

    await pickDateTime('Date', new Date('2027-01-06T12:00'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks before a changed form is left', async () => {
    const { dialogs } = await openLogSession();
    await pickDateTime('Date', new Date('2027-01-04T12:00'));

    await pressButton('Back');

    expect(dialogs.confirm.mock.calls).toMatchObject([[{ title: 'Discard Changes?' }]]);
  });

  test('removes a session', async () => {
    const services = await openLogSession({ session: [TRAINING_TODAY] });

    await pressButton('Remove training on Thursday 7 January');

    expect(readStoredRecords(services, 'session')).toEqual([]);
  });

  test('restores a removed session on Undo', async () => {
    const services = await openLogSession({ session: [TRAINING_TODAY] });
    await pressButton('Remove training on Thursday 7 January');

    await pressButton('Undo');

    expect(readStoredRecords(services, 'session')).toEqual([TRAINING_TODAY]);
  });
});

describe('Progress', () => {
  beforeEach(async () => {
    const match = buildCompletedMatch({ playedDate: '2026-12-20' });
    await renderApp({ records: { match: [match], session: [TRAINING_TODAY] } });
    await pressButton('1 day streak');
  });

  test('shows what was done on a day of an earlier month', async () => {
    await pressButton('Previous month');
    await pressButton('Sunday 20 December: Match');

    expect(screen.getByRole('button', { name: 'Beat Ana & Pablo, +75 XP' })).toBeOnTheScreen();
  });

  test('goes back no further than the month of the first record', async () => {
    await pressButton('Previous month');

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('logs a session on the selected day', async () => {
    await pressButton('Wednesday 6 January: No session');
    await pressButton('Log Session');
    await pressButton('Save Session');

    expect(screen.getByRole('button', { name: 'Wednesday 6 January: Training' })).toBeOnTheScreen();
  });

  test('shows the XP left to the next milestone', () => {
    expect(screen.getByText('1,395 XP to go')).toBeOnTheScreen();
  });

  test('totals each month in the XP log', async () => {
    await pressButton('XP Log');

    expect(screen.getByText('January 2027 · 30 XP')).toBeOnTheScreen();
    expect(screen.getByText('December 2026 · 75 XP')).toBeOnTheScreen();
  });
});
