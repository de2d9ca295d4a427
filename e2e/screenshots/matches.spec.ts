import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { saveNewMatch, scorePoints, typeSetScores } from '../support/matches';

test('first match, entered by result', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await openTab(page, 'Matches');
  await captureScreen(page, 'matches-history-empty', 1);
  await pressButton(page, 'New Match');
  await captureScreen(page, 'matches-editor-empty', 2);
  await pressButton(page, 'Save Match');
  await captureScreen(page, 'matches-editor-errors', 1);
  await pressButton(page, /^Partner:/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Leo');
  await captureScreen(page, 'matches-picker-new-name', 1);
  await pressButton(page, /^Add Leo/);
  await saveNewMatch(page, { opponents: ['Ana', 'Pablo'] });

  await pressButton(page, 'Start Scoring');
  await captureScreen(page, 'matches-live-start', 1);
  await pressButton(page, 'Finish');
  await captureScreen(page, 'matches-finish-no-points', 1);
  await pressButton(page, 'Enter Result Instead');
  await captureScreen(page, 'matches-result-empty', 1);
  await typeSetScores(page, '7-6 4-3');
  await captureScreen(page, 'matches-result-unfinished', 2);
  await typeSetScores(page, '7-6 7-3');
  await pressButton(page, 'Save Result');
  await captureScreen(page, 'matches-result-error', 1);
  await typeSetScores(page, '7-6 3-6 4-6');
  await pressButton(page, 'Save Result');
  await captureScreen(page, 'matches-summary-loss', 2);
});

for (const scenario of ['season', 'longNames']) {
  test(`live match in ${scenario}`, async ({ page }) => {
    const capture = (name: string, maxPageCount = 1) =>
      captureScreen(page, `matches-${name}-${scenario}`, maxPageCount);

    await openApp(page, { scenario });
    await openTab(page, 'Matches');
    await pressButton(page, 'Period: All time');
    await pressByRole(page, 'radio', 'Last 12 months');
    await capture('history', 2);
    await pressButton(page, 'New Match');
    await pressButton(page, /^Opponent 1:/);
    await pressByRole(page, 'radio', /^Ana/);
    await pressButton(page, /^Opponent 2:/);
    await capture('picker');
    await pressByRole(page, 'radio', /^Diego/);
    await capture('editor');
    await pressButton(page, 'Save Match');

    await pressButton(page, 'Start Scoring');
    await pressButton(page, 'First serve: Them');
    await scorePoints(page, `${'uuuutttt'.repeat(6)}${'ut'.repeat(5)}uu${'u'.repeat(8)}tttuuu`);
    await pressButton(page, 'Lob');
    await pressButton(page, 'Volley');
    await pressByRole(page, 'checkbox', 'Winner');
    await capture('live');
    await pressButton(page, 'Finish');
    await capture('finish');
    await pressButton(page, 'Close');
    await pressButton(page, 'Change First Serve');
    await capture('first-serve');
    await pressButton(page, 'Close');
    await pressButton(page, 'Minimize');
    await pressButton(page, 'Back');
    await capture('live-bar');
    await pressButton(page, /^Resume live match/);
    await pressButton(page, 'Hide Shot Tags');
    await capture('live-no-tags');
    await pressButton(page, 'Show Shot Tags');
    await scorePoints(page, 'u'.repeat(13));
    await capture('live-won');
    await pressButton(page, 'See Summary');
    await capture('summary', 2);
  });
}
