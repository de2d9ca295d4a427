import { screen } from '@testing-library/react-native';

import { abandonMatch } from '../../../src/domain/matches/lifecycle';
import { buildBooking, buildBookingRecords } from '../../builders/bookings';
import { buildCompletedMatch, buildLiveMatch, buildPlannedMatch } from '../../builders/matches';
import { buildReminder } from '../../builders/reminders';
import { buildFormat, buildGamePoints, buildLog } from '../../builders/scoring';
import { readStoredRecords } from '../../renderApp';
import { pressButton } from '../../userActions';
import { buildScoredMatchRecords, renderMatchDetail } from './matchDetailSetup';

const SATURDAY_MORNING = '2027-01-09T18:30:00.000Z';

describe('a planned match', () => {
  const booking = buildBooking();
  const match = buildPlannedMatch({ startAt: SATURDAY_MORNING });
  const bookedMatch = { ...match, bookingId: booking.id };

  test('shows when it starts', async () => {
    await renderMatchDetail({ match: [match] });

    expect(screen.getByText('Sat 9 Jan · 10:30 · Friendly')).toBeOnTheScreen();
  });

  test('shows its format', async () => {
    await renderMatchDetail({
      match: [{ ...match, format: buildFormat({ deuceRule: 'starPoint' }) }],
    });

    expect(screen.getByText('Star point')).toBeOnTheScreen();
  });

  test('shows its booking', async () => {
    await renderMatchDetail({ match: [bookedMatch], ...buildBookingRecords([booking]) });

    expect(
      screen.getByRole('button', { name: 'Club Norte, Court 3, Sat 9 Jan · 10:30–12:00' }),
    ).toBeOnTheScreen();
  });

  test('becomes live on Start Scoring', async () => {
    const services = await renderMatchDetail({ match: [match] });

    await pressButton('Start Scoring');

    expect(readStoredRecords(services, 'match')).toMatchObject([{ status: 'live' }]);
  });

  test.each([
    ['the match', { matchId: match.id }],
    ['its booking', { bookingId: booking.id }],
  ])('shows the reminder of %s', async (_, link) => {
    await renderMatchDetail({ match: [bookedMatch], reminder: [buildReminder(link)] });

    expect(screen.getByRole('button', { name: 'Reminder, Sat 9 Jan at 09:30' })).toBeOnTheScreen();
  });

  test('ignores a reminder that is linked to nothing', async () => {
    await renderMatchDetail({ match: [match], reminder: [buildReminder()] });

    expect(screen.getByRole('button', { name: 'Reminder, Not set' })).toBeOnTheScreen();
  });

  test('counts the ticks of the items that are still on the checklist', async () => {
    await renderMatchDetail({
      match: [match],
      matchChecklist: [{ id: match.id, checkedItemIds: ['default-racket', 'deleted-item'] }],
    });

    expect(screen.getByRole('button', { name: 'Checklist, 1 of 6 ticked' })).toBeOnTheScreen();
  });
});

describe('a match that stands at 2–1', () => {
  const match = buildLiveMatch();
  const log = { ...buildLog(buildGamePoints('utu')), id: match.id };

  test('shows the score while live', async () => {
    await renderMatchDetail({ match: [match], matchLog: [log] });

    expect(screen.getByRole('heading', { name: 'Live 2–1' })).toBeOnTheScreen();
  });

  test('opens Live Score on Resume Scoring', async () => {
    await renderMatchDetail({ match: [match], matchLog: [log] });

    await pressButton('Resume Scoring');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('is marked and keeps the score once abandoned', async () => {
    await renderMatchDetail({ match: [abandonMatch(match, log)], matchLog: [log] });

    expect(screen.getByRole('heading', { name: 'Abandoned 2–1' })).toBeOnTheScreen();
  });
});

describe('Edit Result', () => {
  test('is offered for a match entered by result', async () => {
    await renderMatchDetail({ match: [buildCompletedMatch()] });

    expect(screen.getByRole('button', { name: 'Edit Result' })).toBeOnTheScreen();
  });

  test('is not offered for a match scored live', async () => {
    await renderMatchDetail(buildScoredMatchRecords());

    expect(screen.queryByRole('button', { name: 'Edit Result' })).toBeNull();
  });
});

describe('Delete Match', () => {
  test('says what is lost', async () => {
    const { dialogs } = await renderMatchDetail(buildScoredMatchRecords());

    await pressButton('Delete Match');

    expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/score, points and shot tags/);
  });

  test('removes the match', async () => {
    const services = await renderMatchDetail(buildScoredMatchRecords());

    await pressButton('Delete Match');

    expect(readStoredRecords(services, 'match')).toEqual([]);
  });

  test('returns to the previous screen', async () => {
    await renderMatchDetail(buildScoredMatchRecords());

    await pressButton('Delete Match');

    expect(screen.getByRole('heading', { name: 'Matches' })).toBeOnTheScreen();
  });

  test('keeps the match when the confirmation is cancelled', async () => {
    const services = await renderMatchDetail(buildScoredMatchRecords());
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Delete Match');

    expect(readStoredRecords(services, 'match')).toHaveLength(1);
  });
});
