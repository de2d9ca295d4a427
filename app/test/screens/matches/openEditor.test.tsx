import { screen } from '@testing-library/react-native';

import { buildCompletedMatch, buildLiveMatch, buildPlannedMatch } from '../../builders/matches';
import { readStoredRecords, renderApp } from '../../renderApp';
import { enterText, openTab, pressButton, pressByRole } from '../../userActions';

/** Home offers this match as the next one. */
const NEXT_MATCH = buildPlannedMatch({ startAt: '2027-01-09T18:00:00.000Z' });

async function openEditor(buttonLabel: string) {
  const services = await renderApp({ records: { match: [NEXT_MATCH] } });
  await openTab('Matches');
  await pressButton(/Ana & Pablo/);
  await pressButton(buttonLabel);
  return services;
}

async function openMatchFromHome() {
  await openTab('Home');
  await pressButton(/Ana & Pablo/);
}

async function startMatchFromHome() {
  await openMatchFromHome();
  await pressButton('Start Scoring');
  await pressButton('Minimize');
  await openTab('Matches');
}

describe('Match Editor, after its match was started in another tab', () => {
  test('keeps the time at which scoring began', async () => {
    const services = await openEditor('Edit Match');
    await pressByRole('radio', 'Competitive');
    await startMatchFromHome();

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'match')).toMatchObject([
      { type: 'competitive', startAt: '2027-01-07T20:00:00.000Z' },
    ]);
  });

  test('keeps the unsaved removal of the partner', async () => {
    const services = await openEditor('Edit Match');
    await pressButton(/^Partner:/);
    await pressButton('Remove Partner');
    await startMatchFromHome();

    await pressButton('Save Match');

    expect(readStoredRecords(services, 'match')).toMatchObject([{ partnerId: null }]);
  });

  test('still asks before it discards a change', async () => {
    const { dialogs } = await openEditor('Edit Match');
    await pressByRole('radio', 'Competitive');
    await startMatchFromHome();

    await pressButton('Back');

    expect(dialogs.confirm.mock.lastCall[0].title).toBe('Discard Changes?');
  });
});

test('Enter Result keeps a format that was saved in another tab', async () => {
  const services = await openEditor('Enter Result');
  await enterText('Set 1, Us', '6');
  await enterText('Set 1, Them', '3');
  await openMatchFromHome();
  await pressButton('Edit Match');
  await pressByRole('radio', 'Star point');
  await pressButton('Save Match');
  await openTab('Matches');

  await pressButton('Save Result');

  expect(readStoredRecords(services, 'match')).toMatchObject([
    { format: { deuceRule: 'starPoint' }, sets: [{ us: 6, them: 3 }] },
  ]);
});

describe('an open Edit Result, after Live Score navigates to it for another match', () => {
  async function openSecondResult() {
    const liveMatch = buildLiveMatch({ id: 'live', opponentIds: ['pablo', 'ana'] });
    const services = await renderApp({ records: { match: [buildCompletedMatch(), liveMatch] } });
    await openTab('Matches');
    await pressButton(/Ana & Pablo/);
    await pressButton('Edit Result');
    await pressButton(/^Resume live match/);
    await pressButton('Finish');
    await pressButton('Enter Result Instead');
    return services;
  }

  test('starts blank', async () => {
    await openSecondResult();

    expect(screen.getByLabelText('Set 1, Us')).toHaveDisplayValue('');
  });

  test('saves to the second match alone', async () => {
    const services = await openSecondResult();
    await enterText('Set 1, Us', '0');
    await enterText('Set 1, Them', '6');

    await pressButton('Save Result');

    expect(readStoredRecords(services, 'match')).toMatchObject([
      { id: 'match-1', result: 'win' },
      { id: 'live', result: 'loss' },
    ]);
  });
});
