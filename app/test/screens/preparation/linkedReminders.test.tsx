import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildPlannedMatch } from '../../builders/matches';
import { buildReminder } from '../../builders/reminders';
import { createBooking, openMyBookings, renderPlayerApp, startWithPlayer } from '../../courts';
import { renderApp } from '../../renderApp';
import { openTab, pickDateTime, pressButton } from '../../userActions';
import { listNotifications } from './preparationActions';

describe("a match's reminder", () => {
  async function setMatchReminder() {
    const match = buildPlannedMatch({ startAt: new Date(2027, 0, 9, 10, 30, 45).toISOString() });
    const services = await renderApp({ records: { match: [match] } });
    await openTab('Matches');
    await pressButton(/Ana & Pablo/);
    await pressButton('Reminder, Not set');
    await pressButton('Save Reminder');
    return services;
  }

  test('notifies an hour before the match', async () => {
    const services = await setMatchReminder();

    expect(listNotifications(services)).toMatchObject([{ fireAt: new Date(2027, 0, 9, 9, 30) }]);
  });

  test('moves with the match', async () => {
    const services = await setMatchReminder();

    await pressButton('Edit Match');
    await pickDateTime('Date', new Date(2027, 0, 12, 20));
    await pressButton(/^Save/);

    expect(listNotifications(services)).toMatchObject([{ fireAt: new Date(2027, 0, 12, 19) }]);
  });

  test('is cancelled when the match is deleted', async () => {
    const services = await setMatchReminder();

    await pressButton('Delete Match');

    expect(listNotifications(services)).toEqual([]);
  });

  test('is cancelled when the match is discarded', async () => {
    const services = await setMatchReminder();
    await pressButton('Start Scoring');
    await pressButton('Finish');

    await pressButton('Discard Match');

    expect(listNotifications(services)).toEqual([]);
  });

  test('stays when scoring was started by mistake', async () => {
    const services = await setMatchReminder();
    await pressButton('Start Scoring');
    await pressButton('Finish');

    await pressButton('Play It Later');

    expect(listNotifications(services)).toMatchObject([{ fireAt: new Date(2027, 0, 9, 9, 30) }]);
  });

  test('is not scheduled when it is loaded after the match was played', async () => {
    const services = await renderApp({
      records: {
        match: [buildCompletedMatch()],
        reminder: [buildReminder({ matchId: 'match-1' })],
      },
    });

    expect(listNotifications(services)).toEqual([]);
  });
});

describe("a booking's reminder", () => {
  async function setBookingReminder() {
    const { player } = await startWithPlayer();
    await createBooking(player, '2027-01-08T08:00:00.000Z');
    const services = await renderPlayerApp(player);
    await openMyBookings();
    await pressButton('Set Reminder');
    await pressButton('Save Reminder');
    return services;
  }

  test('notifies an hour before the slot', async () => {
    const services = await setBookingReminder();

    expect(listNotifications(services)).toMatchObject([{ fireAt: new Date('2027-01-08T07:00Z') }]);
  });

  test('is cancelled with the booking', async () => {
    const services = await setBookingReminder();

    await pressButton('Cancel Booking');
    await screen.findByText(/^Cancelled by/);

    expect(listNotifications(services)).toEqual([]);
  });
});
