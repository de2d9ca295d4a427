import { expect, type Page } from '@playwright/test';

import { getVisibleText, openApp, openTab, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { saveNewMatch, scorePoints } from '../support/matches';

async function openJournal(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Journal(,|$)/);
}

for (const scenario of ['newPlayer', 'season', 'longNames']) {
  test(`Home, the XP log and the journal in ${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    await expect(getVisibleText(page, 'This Week')).toBeVisible();
    await captureScreen(page, `home-${scenario}`, 2);

    await pressButton(page, /day streak$/);
    await pressButton(page, 'XP Log');
    await captureScreen(page, `xp-log-${scenario}`, 1);

    await openJournal(page);
    await captureScreen(page, `journal-${scenario}`, 1);
    await pressButton(page, 'New Entry');
    await pressButton(page, 'Linked match: None');
    await captureScreen(page, `journal-match-picker-${scenario}`, 1);
  });
}

for (const scenario of ['newPlayer', 'season']) {
  test(`Log Session and Progress in ${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    await pressButton(page, /day streak$/);
    await captureScreen(page, `progress-${scenario}`, 3);
    await pressButton(page, 'Log Session');
    await captureScreen(page, `log-session-${scenario}`, 1);
  });
}

test('a calendar day and the badge sheets', async ({ page }) => {
  await openApp(page, { scenario: 'season' });
  await pressButton(page, /day streak$/);
  await pressButton(page, 'Previous month');
  await page
    .getByRole('button', { name: /: Match$/ })
    .first()
    .click();
  await captureScreen(page, 'progress-day', 1);

  await pressButton(page, /^Best Streak/);
  await captureScreen(page, 'badge-earned', 1);
  await pressButton(page, 'Close');
  await pressButton(page, /^30-Day Streak/);
  await captureScreen(page, 'badge-locked', 1);
});

test('a stored journal entry and a search without results', async ({ page }) => {
  await openApp(page, { scenario: 'season' });
  await openJournal(page);
  await page
    .getByRole('button', { name: /Won \d/ })
    .first()
    .click();
  await captureScreen(page, 'journal-editor', 3);
  await pressButton(page, 'Back');

  await page.getByLabel('Search entries').fill('squash');
  await captureScreen(page, 'journal-no-results', 1);
});

test('the first journal entry and its badge', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await pressButton(page, 'Journal Entry');
  await pressButton(page, 'Save Entry');
  await captureScreen(page, 'journal-editor-error', 1);

  await page.getByLabel('Title').fill('First lesson');
  await pressButton(page, 'Save Entry');
  await expect(getVisibleText(page, 'Badge Unlocked')).toBeVisible();
  await captureScreen(page, 'badge-unlocked', 1);
});

test('the two badges of a first win', async ({ page }) => {
  await openApp(page, { scenario: 'newPlayer' });
  await pressButton(page, 'New Match');
  await saveNewMatch(page, { opponents: ['Ana', 'Pablo'] });
  await pressButton(page, 'Start Scoring');
  await scorePoints(page, 'u'.repeat(48));
  await pressButton(page, 'Close Live Score');
  await expect(getVisibleText(page, 'Badges Unlocked')).toBeVisible();
  await captureScreen(page, 'badges-unlocked', 1);
});
