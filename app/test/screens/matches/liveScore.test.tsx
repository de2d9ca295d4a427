import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildLiveMatch } from '../../builders/matches';
import { buildFormat, buildGamePoints, buildLog, buildShot } from '../../builders/scoring';
import { renderLiveScore, scorePoints } from '../../liveMatch';
import { readStoredRecords, restartApp } from '../../renderApp';
import { pressButton, pressByRole } from '../../userActions';

const readStoredLog = (services) => readStoredRecords(services, 'matchLog')[0];

describe('serve', () => {
  test('shows who serves now when the first server is named after a game', async () => {
    await renderLiveScore(buildLog('uuuu t', { firstServingTeam: null }));

    await pressButton('First serve: Us');

    expect(screen.getByLabelText('Point for Them')).toHaveTextContent(/Serving/);
  });

  test('changes the first server', async () => {
    const services = await renderLiveScore(buildLog('u'));

    await pressButton('Change First Serve');
    await pressByRole('radio', 'Them');

    expect(readStoredLog(services).firstServingTeam).toBe('them');
  });
});

describe('shot tags', () => {
  test('records a lob in play and a winning smash on the point just scored', async () => {
    const services = await renderLiveScore(buildLog('tu'));

    await pressButton('Lob');
    await pressButton('Smash');
    await pressByRole('checkbox', 'Winner');

    expect(readStoredLog(services).shots).toEqual([
      { pointIndex: 1, type: 'lob', outcome: 'inPlay' },
      { pointIndex: 1, type: 'smash', outcome: 'winner' },
    ]);
  });

  test('disables the outcomes until the point has a tag', async () => {
    await renderLiveScore(buildLog('uu', { shots: [buildShot('lob', 'inPlay', 0)] }));

    expect(screen.getByRole('checkbox', { name: 'Winner' })).toBeDisabled();
  });

  test('removes a tag through its pill', async () => {
    const services = await renderLiveScore(buildLog('u', { shots: [buildShot('lob', 'error')] }));

    await pressButton('Remove Lob · error');

    expect(readStoredLog(services).shots).toEqual([]);
  });

  test('keeps the row hidden after a restart', async () => {
    const services = await renderLiveScore();
    await pressButton('Hide Shot Tags');

    await restartApp(services);
    await pressButton(/^Resume live match/);

    expect(screen.queryByRole('button', { name: 'Smash' })).toBeNull();
  });
});

describe('feedback', () => {
  test('plays a haptic on each point', async () => {
    const { haptics } = await renderLiveScore();

    await scorePoints('ut');

    expect(haptics.playImpact).toHaveBeenCalledTimes(2);
  });

  test('keeps the screen awake', async () => {
    const { keepAwake } = await renderLiveScore();

    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  test('lets the screen sleep once Live Score is minimized', async () => {
    const { keepAwake } = await renderLiveScore();

    await pressButton('Minimize');

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('announces the new score to a screen reader', async () => {
    await renderLiveScore(buildLog('utt'));

    await scorePoints('t');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Us 15, Them 40. Break point',
    );
  });

  test('shows the points of a super tie-break on the scoreboard', async () => {
    const match = buildLiveMatch({ format: buildFormat({ finalSetFormat: 'superTieBreak' }) });

    await renderLiveScore(buildLog(`${buildGamePoints('uuuuuu tttttt')} uuut`), match);

    expect(screen.getByLabelText('Marta & Leo, 6, 0, 3')).toBeOnTheScreen();
  });
});

test('offers the match with every point after a restart', async () => {
  const services = await renderLiveScore(buildLog(buildGamePoints('uuuuuu t')));
  await scorePoints('utu');

  await restartApp(services);

  expect(screen.getByText('6–0 · 0–1 · 30–15')).toBeOnTheScreen();
});
