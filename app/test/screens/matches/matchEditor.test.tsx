import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking, buildBookingRecords } from '../../builders/bookings';
import { buildCompletedMatch, buildSummary } from '../../builders/matches';
import { buildSets } from '../../builders/scoring';
import { readStoredRecords, renderApp } from '../../renderApp';
import {
  enterText,
  flushUpdates,
  openTab,
  pickDateTime,
  pressButton,
  pressByRole,
} from '../../userActions';

async function openNewMatch(records = {}) {
  const services = await renderApp({ records });
  await openTab('Matches');
  await pressButton('New Match');
  return services;
}

async function openEditMatch(match) {
  const services = await renderApp({ records: { match: [match] } });
  await openTab('Matches');
  await pressButton(/Ana & Pablo/);
  await pressButton('Edit Match');
  return services;
}

async function chooseMate(label: string, name: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressByRole('radio', name);
}

async function chooseOpponents(firstName: string, secondName: string) {
  await chooseMate('Opponent 1', firstName);
  await chooseMate('Opponent 2', secondName);
}

async function typePartnerName(name: string) {
  await pressButton(/^Partner:/);
  await enterText('Name', name);
}

describe('a new match', () => {
  test('is saved as planned and opens in Match Detail', async () => {
    const services = await openNewMatch();
    await chooseMate('Partner', 'Leo');
    await chooseOpponents('Ana', 'Pablo');
    await pickDateTime('Date', new Date('2027-01-09T18:30:00Z'));
    await pressByRole('radio', 'Competitive');
    await pressByRole('radio', 'Star point');

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'match')).toMatchObject([
      {
        status: 'planned',
        startAt: '2027-01-09T18:30:00.000Z',
        type: 'competitive',
        format: { deuceRule: 'starPoint', finalSetFormat: 'full' },
        partnerId: 'leo',
        opponentIds: ['ana', 'pablo'],
      },
    ]);
    expect(screen.getByRole('button', { name: 'Start Scoring' })).toBeOnTheScreen();
  });

  test('takes its result without a visit to Match Detail', async () => {
    await openNewMatch();
    await chooseOpponents('Ana', 'Pablo');

    await pressButton('Enter Result');
    await enterText('Set 1, Us', '6');
    await enterText('Set 1, Them', '3');
    await pressButton('Save Result');
    await pressButton('Done');

    expect(screen.getByText('Won 6–3')).toBeOnTheScreen();
  });

  test('takes its time from the chosen booking', async () => {
    const services = await openNewMatch(buildBookingRecords([buildBooking()]));
    await chooseOpponents('Ana', 'Pablo');
    await pressButton(/^Booking:/);
    await pressByRole('radio', 'Club Norte, Court 3');

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'match')).toMatchObject([
      { bookingId: buildBooking().id, startAt: '2027-01-09T09:30:00.000Z' },
    ]);
  });

  test('is saved once when Save is pressed twice', async () => {
    const services = await openNewMatch();
    await chooseOpponents('Ana', 'Pablo');
    const saveButton = screen.getByRole('button', { name: 'Save Match' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(readStoredRecords(services, 'match')).toHaveLength(1);
  });
});

describe('validation', () => {
  test('needs both opponents', async () => {
    await openNewMatch();

    await pressButton('Save Match');

    expect(screen.getAllByText('Choose an opponent')).toHaveLength(2);
  });

  test('refuses the same opponent twice', async () => {
    await openNewMatch();
    await chooseOpponents('Ana', 'Ana');

    await pressButton('Save Match');

    expect(screen.getByText('Opponents must be two different people')).toBeOnTheScreen();
  });

  test('refuses the partner as an opponent, until that opponent is replaced', async () => {
    await openNewMatch();
    await chooseMate('Partner', 'Leo');
    await chooseOpponents('Ana', 'Leo');
    await pressButton('Save Match');
    expect(screen.getByText('Your partner cannot be an opponent')).toBeOnTheScreen();

    await chooseMate('Opponent 2', 'Pablo');

    expect(screen.queryByText('Your partner cannot be an opponent')).toBeNull();
  });

  test('shows no error before the first Save', async () => {
    await openNewMatch();

    await chooseMate('Partner', 'Leo');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('refuses a name of more than 40 characters', async () => {
    await openNewMatch();

    await typePartnerName('x'.repeat(41));

    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
    expect(screen.queryByText('New mate')).toBeNull();
  });
});

describe('a typed name', () => {
  test('offers the mate that it matches but for case', async () => {
    await openNewMatch();

    await typePartnerName(' LEO ');

    expect(screen.getByRole('radio', { name: 'Leo' })).toBeOnTheScreen();
    expect(screen.queryByText('New mate')).toBeNull();
  });

  test('is not added by the Return key while it is part of a listed name', async () => {
    await openNewMatch();
    await typePartnerName('Le');

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await flushUpdates();

    expect(screen.getByRole('radio', { name: 'Leo' })).toBeOnTheScreen();
  });

  test('becomes a mate only when the match is saved', async () => {
    const services = await openNewMatch();
    await chooseOpponents('Ana', 'Pablo');
    await typePartnerName('  Nuria ');
    await pressButton('Add Nuria, New mate');
    expect(readStoredRecords(services, 'mate')).toHaveLength(3);

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'mate').at(-1).name).toBe('Nuria');
  });
});

describe('a completed match', () => {
  test('cannot be moved to the future', async () => {
    await openEditMatch(buildCompletedMatch());
    await pickDateTime('Time', new Date('2027-01-07T20:01:00Z'));

    await pressButton('Save Match');

    expect(screen.getByText(/cannot be moved to the future/)).toBeOnTheScreen();
  });

  test('shows its new day in Match Detail', async () => {
    await openEditMatch(buildCompletedMatch());
    await pickDateTime('Date', new Date('2027-01-03T02:00:00Z'));

    await pressButton('Save Match');

    expect(screen.getByText('Sat 2 Jan · Friendly')).toBeOnTheScreen();
  });

  test('takes another result when it was finished early', async () => {
    const match = buildCompletedMatch({ sets: buildSets('6-3'), summary: buildSummary() });
    const services = await openEditMatch(match);
    await pressByRole('radio', 'No Result');

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'match')).toMatchObject([{ result: 'none' }]);
  });

  test('offers no other result when its sets decide it', async () => {
    await openEditMatch(buildCompletedMatch({ summary: buildSummary() }));

    expect(screen.queryByRole('radio', { name: 'No Result' })).toBeNull();
  });

  test('has a locked format when it was scored point by point', async () => {
    await openEditMatch(buildCompletedMatch({ summary: buildSummary() }));

    expect(screen.getByRole('radio', { name: 'Advantage' })).toBeDisabled();
  });

  test('cannot turn a typed third set into a super tie-break', async () => {
    await openEditMatch(buildCompletedMatch({ sets: buildSets('6-3 3-6 6-4') }));

    expect(screen.getByRole('radio', { name: 'Super tie-break' })).toBeDisabled();
  });
});
