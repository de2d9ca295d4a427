import { TEST_LOGINS } from '@tanteo/dev-server';
import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../../appState';
import { startBookingServer } from '../../bookingServer';
import { buildCompletedMatch, buildShotSummary } from '../../builders/matches';
import { buildJournalEntry } from '../../builders/progress';
import { chooseFirstSlot, completeSignIn, saveLinkedMatch } from '../../courts';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

const UUID_PATTERN = /[0-9a-f-]{36}/g;

const PERSONAL_RECORDS = {
  match: [buildCompletedMatch({ summary: buildShotSummary({ smash: [4, 1] }) })],
  journalEntry: [buildJournalEntry({ matchId: 'match-1' })],
};

/** Signs in, books, creates the linked match and cancels. Returns every request that was sent. */
async function recordJourneyRequests() {
  const server = await startBookingServer();
  await renderApp({ ...server.services, records: PERSONAL_RECORDS });
  await openTab('Stats');
  await chooseFirstSlot();
  await pressButton('Sign In to Book');
  await completeSignIn(server, TEST_LOGINS.secondPlayer);
  await pressButton('Confirm Booking');
  await saveLinkedMatch();
  await returnToForeground();
  await pressButton('Done');
  await pressButton('Cancel Booking');
  await screen.findByText('Cancelled by you');
  return server.appRequests;
}

/** Masks the values that the server generates at random. */
function formatRequest({ method, url, body = '' }) {
  return `${method} ${url} ${body}`
    .trim()
    .replace(UUID_PATTERN, '<id>')
    .replace(/"\d{6}"/, '"<code>"');
}

test('sends no match, shot, mate or journal data during a whole journey', async () => {
  const requests = await recordJourneyRequests();

  expect(new Set(requests.map(formatRequest))).toEqual(
    new Set([
      'GET /clubs?lat=40.42&lon=-3.706',
      'GET /clubs/<id>',
      'GET /clubs/<id>/slots',
      'POST /auth/code {"email":"bruno@tanteo.test"}',
      'POST /auth/verify {"email":"bruno@tanteo.test","code":"<code>"}',
      'GET /account',
      'GET /bookings',
      'POST /bookings {"courtId":"<id>","start":"2027-01-08T08:00:00.000Z"}',
      'POST /bookings/<id>/cancel {}',
    ]),
  );
  expect(new Set(requests.flatMap(({ headers }) => Object.keys(headers)))).toEqual(
    new Set(['Accept', 'Authorization', 'Content-Type']),
  );
});
