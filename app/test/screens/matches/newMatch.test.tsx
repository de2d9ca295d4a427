import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking, buildBookingRecords } from '../../builders/bookings';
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
  test('is saved as planned', async () => {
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
  });

  test('opens in Match Detail once it is saved', async () => {
    await openNewMatch();
    await chooseOpponents('Ana', 'Pablo');

    await pressButton('Save Match');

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
