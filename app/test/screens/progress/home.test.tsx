import { TZDate } from '@date-fns/tz';
import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { buildCompletedMatch, buildMatchSeries } from '../../builders/matches';
import { buildTrainingStreak } from '../../builders/progress';
import { createFakeClock } from '../../fakes/fakeServices';
import { renderApp } from '../../renderApp';
import { flushUpdates, pressButton } from '../../userActions';

async function renderThreeDayStreak(lastDate: string, now: Date) {
  const clock = createFakeClock(now);
  await renderApp({ clock, records: { session: buildTrainingStreak(3, lastDate) } });
  return clock;
}

async function setClock(clock, now: Date) {
  clock.now = now;
  await flushUpdates(millisecondsInMinute);
}

test('asks for the first match in an empty app', async () => {
  await renderApp();

  expect(screen.getByText('Log your first match')).toBeOnTheScreen();
});

test('shows the level and the XP towards the next', async () => {
  await renderApp({ records: { match: buildMatchSeries('WL') } });

  expect(screen.getByText('Level 1')).toBeOnTheScreen();
  expect(screen.getByText('125 / 300 XP')).toBeOnTheScreen();
});

test('marks the day of a match in the week strip', async () => {
  await renderApp({ records: { match: [buildCompletedMatch({ playedDate: '2027-01-05' })] } });

  expect(screen.getByLabelText('Tuesday 5 January: Match')).toBeOnTheScreen();
});

test('opens the Courts tab from Find Courts', async () => {
  await renderApp();

  await pressButton('Find Courts');

  expect(screen.getByLabelText('Courts tab')).toBeSelected();
});

describe('the streak while the app stays open', () => {
  test('stands after midnight, with the new day still open', async () => {
    const clock = await renderThreeDayStreak('2027-01-07', new Date('2027-01-07T23:59'));

    await setClock(clock, new Date('2027-01-08T00:00'));

    expect(screen.getByText('3 day streak')).toBeOnTheScreen();
    expect(screen.getByText(/^Today is still open/)).toBeOnTheScreen();
  });

  test('stands until the last minute of the 25-hour day', async () => {
    const clock = await renderThreeDayStreak('2027-11-06', new Date('2027-11-07T00:30'));

    await setClock(clock, new Date('2027-11-07T23:59'));

    expect(screen.getByText('3 day streak')).toBeOnTheScreen();
  });

  test.each([
    ['24-hour', '2027-01-06', '2027-01-07T23:59', '2027-01-08T00:00'],
    ['23-hour', '2027-03-13', '2027-03-14T23:59', '2027-03-15T00:00'],
    ['25-hour', '2027-11-06', '2027-11-07T23:59', '2027-11-08T00:00'],
  ])('resets at the end of a missed %s day', async (_dayLength, lastDate, lastMinute, midnight) => {
    const clock = await renderThreeDayStreak(lastDate, new Date(lastMinute));

    await setClock(clock, new Date(midnight));

    expect(screen.getByText('0 day streak')).toBeOnTheScreen();
  });

  test.each([
    ['America/Los_Angeles', 'Asia/Tokyo', '2027-01-07', 'Friday 8 January'],
    ['Asia/Tokyo', 'America/Los_Angeles', '2027-01-08', 'Thursday 7 January'],
  ])('stands after a move from %s to %s', async (origin, destination, lastDate, expectedDay) => {
    const timestampMs = Date.parse('2027-01-07T20:00:00Z');
    const clock = await renderThreeDayStreak(lastDate, new TZDate(timestampMs, origin));

    await setClock(clock, new TZDate(timestampMs, destination));

    expect(screen.getByText(expectedDay)).toBeOnTheScreen();
    expect(screen.getByText('3 day streak')).toBeOnTheScreen();
  });
});
