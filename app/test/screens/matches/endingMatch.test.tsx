import { screen } from '@testing-library/react-native';

import { buildGamePoints, buildLog } from '../../builders/scoring';
import { readPointScore, renderLiveScore, scorePoints } from '../../liveMatch';
import { readStoredRecords } from '../../renderApp';
import { enterText, pressButton, pressByRole } from '../../userActions';

const readStoredMatch = (services) => readStoredRecords(services, 'match')[0];

async function renderWonMatch() {
  const services = await renderLiveScore(buildLog('u'.repeat(47)));
  await scorePoints('u');
  return services;
}

describe('after the winning point', () => {
  test('takes no further point', async () => {
    await renderWonMatch();

    expect(screen.getByText('Won 6–0 6–0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Point for Us')).toBeDisabled();
  });

  test('makes the match live again on Undo', async () => {
    const services = await renderWonMatch();

    await pressButton('Undo');

    expect(readPointScore()).toBe('40–0');
    expect(readStoredMatch(services).status).toBe('live');
  });

  test('awards badges only once Live Score is left', async () => {
    const services = await renderWonMatch();
    expect(readStoredRecords(services, 'badge')).toEqual([]);

    await pressButton('Close Live Score');

    expect(readStoredRecords(services, 'badge').map(({ id }) => id)).toContain('first_win');
  });

  test('shows the rewards on the summary', async () => {
    await renderWonMatch();

    await pressButton('See Summary');

    expect(screen.getByText('+75 XP')).toBeOnTheScreen();
    expect(screen.getByText('First Win')).toBeOnTheScreen();
  });

  test('offers a journal entry that is linked to the match', async () => {
    const services = await renderWonMatch();
    await pressButton('See Summary');

    await pressButton(/^Write a Journal Entry/);
    await enterText('Title', 'Deep lobs');
    await pressButton(/^Save/);

    expect(readStoredRecords(services, 'journalEntry')).toMatchObject([{ matchId: 'match-1' }]);
  });

  test('leads from the summary to Match Detail', async () => {
    await renderWonMatch();
    await pressButton('See Summary');

    await pressButton('See Match Details');

    expect(screen.getByRole('button', { name: 'Edit Match' })).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('keeps the partial set and gives the match to the leader in sets', async () => {
    const services = await renderLiveScore(buildLog(buildGamePoints('uuuuuu ttu')));

    await pressButton('Finish');
    await pressButton('Finish Match');

    expect(readStoredMatch(services)).toMatchObject({
      result: 'win',
      sets: [{ us: 6, them: 0 }],
      unfinishedSet: { us: 1, them: 2 },
    });
  });

  test('presets No Result while no team leads in sets', async () => {
    await renderLiveScore(buildLog(buildGamePoints('uuu')));

    await pressButton('Finish');

    expect(screen.getByRole('radio', { name: 'No Result' })).toBeChecked();
  });

  test('stores the result that the player chooses', async () => {
    const services = await renderLiveScore(buildLog(buildGamePoints('ttt')));

    await pressButton('Finish');
    await pressByRole('radio', 'Loss');
    await pressButton('Finish Match');

    expect(readStoredMatch(services).result).toBe('loss');
  });

  test('returns a match without points to planned', async () => {
    const services = await renderLiveScore();

    await pressButton('Finish');
    await pressButton('Play It Later');

    expect(readStoredMatch(services).status).toBe('planned');
  });
});

describe('Discard', () => {
  test.each([
    [true, 'abandoned'],
    [false, 'live'],
  ])('with a confirmation of %s leaves the match %s', async (isConfirmed, expectedStatus) => {
    const services = await renderLiveScore(buildLog('ut'));
    services.dialogs.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Finish');
    await pressButton('Discard Match');

    expect(readStoredMatch(services).status).toBe(expectedStatus);
  });
});
