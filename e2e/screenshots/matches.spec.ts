import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  choosePlayers,
  failStorageWrites,
  saveNewMatch,
  scorePoints,
  typeSetScores,
} from '../support/matches';
import { completeOnboarding } from '../support/onboarding';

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
  await captureScreen(page, 'matches-result-unfinished', 1);
  await typeSetScores(page, '7-6 7-3');
  await pressButton(page, 'Save Result');
  await captureScreen(page, 'matches-result-error', 1);
  await typeSetScores(page, '7-6 3-6 4-6');
  await captureScreen(page, 'matches-result-third-set', 1);
  await pressButton(page, 'Save Result');
  await captureScreen(page, 'matches-summary-loss', 2);
});

/** Leaves the match at 7–6(5), 2–0 and a golden point, with two tags. */
async function playIntoSecondSet(page: Page) {
  await pressButton(page, 'Start Scoring');
  await pressButton(page, 'First serve: Them');
  await scorePoints(page, `${'uuuutttt'.repeat(6)}${'ut'.repeat(5)}uu${'u'.repeat(8)}tttuuu`);
  await pressButton(page, 'Lob');
  await pressButton(page, 'Volley');
  await pressByRole(page, 'checkbox', 'Winner');
}

test('live match in a season', async ({ page }) => {
  await openApp(page, { scenario: 'season' });
  await openTab(page, 'Matches');
  await pressButton(page, 'New Match');
  await saveNewMatch(page, { opponents: ['Ana', 'Diego'] });
  await playIntoSecondSet(page);
  await captureScreen(page, 'matches-live', 1);
  await pressButton(page, 'Finish');
  await captureScreen(page, 'matches-finish', 1);
  await pressButton(page, 'Close');
  await pressButton(page, 'Minimize');
  await pressButton(page, 'Back');
  await captureScreen(page, 'matches-history', 2);
  await pressButton(page, /^Resume live match/);
  await pressButton(page, 'Hide Shot Tags');
  await captureScreen(page, 'matches-live-no-tags', 1);
  await pressButton(page, 'Show Shot Tags');
  await scorePoints(page, 'u'.repeat(13));
  await captureScreen(page, 'matches-live-won', 1);
  await pressButton(page, 'See Summary');
  await captureScreen(page, 'matches-summary', 2);
});

test('live match with long names', async ({ page }) => {
  await openApp(page, { scenario: 'longNames', region: 'US' });
  await openTab(page, 'Matches');
  await pressButton(page, 'New Match');
  await pressButton(page, /^Opponent 1:/);
  await pressByRole(page, 'radio', /^Ana/);
  await pressButton(page, /^Opponent 2:/);
  await captureScreen(page, 'matches-long-picker', 1);
  await pressByRole(page, 'radio', /^Diego/);
  await pressButton(page, 'Save Match');
  await playIntoSecondSet(page);
  await captureScreen(page, 'matches-long-live', 1);
  await pressButton(page, 'Change First Serve');
  await captureScreen(page, 'matches-long-first-serve', 1);
  await pressButton(page, 'Close');
  await pressButton(page, 'Minimize');
  await pressButton(page, 'Back');
  await pressButton(page, 'Period: All time');
  await pressByRole(page, 'radio', 'Last 12 months');
  await captureScreen(page, 'matches-long-history', 1);
  await pressButton(page, /^Resume live match/);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish Match');
  await captureScreen(page, 'matches-long-summary', 1);
  await pressButton(page, 'See Match Details');
  await pressButton(page, 'Edit Match');
  await captureScreen(page, 'matches-long-editor', 2);
});

test('overdue match, filtered out and then deleted in another tab', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await pressButton(page, 'New Match');
  await choosePlayers(page, { opponents: ['Ana', 'Pablo'] });
  await page.getByLabel('Date').fill('2026-03-14');
  await pressButton(page, 'Save Match');
  await openTab(page, 'Matches');
  await captureScreen(page, 'matches-history-overdue', 1);
  await pressByRole(page, 'radio', 'Won');
  await captureScreen(page, 'matches-history-filtered', 1);
  await pressButton(page, 'Show All Matches');
  await pressButton(page, /Ana & Pablo/);
  await pressButton(page, 'Delete Match');
  await openTab(page, 'Home');
  await captureScreen(page, 'matches-deleted', 1);
});

test('storage failures', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('match/truncated', '{"id"'));
  await openApp(page);
  await completeOnboarding(page, 'Marta');
  await openTab(page, 'Matches');
  await captureScreen(page, 'matches-unreadable-record', 1);
  await pressButton(page, 'New Match');
  await saveNewMatch(page, { opponents: ['Ana', 'Pablo'] });
  await pressButton(page, 'Start Scoring');
  await failStorageWrites(page);
  await pressButton(page, 'First serve: Us');
  await scorePoints(page, 'utu');
  await captureScreen(page, 'matches-live-failed-write', 1);
});
