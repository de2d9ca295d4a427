import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const HISTORIES: Record<string, Record<string, string>> = {
  '1-match': { scenario: 'season', matches: '1' },
  '5-matches': { scenario: 'season', matches: '5' },
  '1500-matches': { scenario: 'season', matches: '1500' },
  'results-only': { scenario: 'resultsOnly' },
  'no-tags': { scenario: 'noTags' },
  'all-wins': { scenario: 'allWins' },
  'all-losses': { scenario: 'allLosses' },
};

async function openStats(page: Page, parameters: Record<string, string>) {
  await openApp(page, parameters);
  await openTab(page, 'Stats');
}

async function captureTabs(page: Page, name: string, maxPageCount?: number) {
  for (const tab of ['Overview', 'Shots', 'Points', 'Mates']) {
    await pressByRole(page, 'tab', tab);
    await captureScreen(page, `stats-${name}-${tab.toLowerCase()}`, maxPageCount);
  }
}

test('stats without a match', async ({ page }) => {
  await openStats(page, { scenario: 'newPlayer' });
  await captureScreen(page, 'stats-empty');
});

test('stats of the last 3 months of a season', async ({ page }) => {
  await openStats(page, { scenario: 'season' });
  await pressButton(page, /^Period/);
  await captureScreen(page, 'stats-period-sheet', 1);
  await pressByRole(page, 'radio', 'Last 3 months');
  await captureTabs(page, 'season');

  await pressButton(page, /^Leo:/);
  await captureScreen(page, 'stats-mate-detail', 1);
  await pressButton(page, 'Back');
  await pressByRole(page, 'tab', 'Shots');
  await pressButton(page, /^Bandeja:/);
  await captureScreen(page, 'stats-shot-detail', 3);
});

test('stats trends and records', async ({ page }) => {
  await openStats(page, { scenario: 'season' });
  await pressButton(page, 'About Win Rate');
  await captureScreen(page, 'stats-explanation', 1);
  await pressButton(page, 'Close');

  for (const metric of ['Accuracy', 'Matches', 'Games']) {
    await pressByRole(page, 'radio', metric);
    await pressByRole(page, 'radio', 'Week');
    await captureScreen(page, `stats-trend-${metric.toLowerCase()}`, 1);
  }
  await pressButton(page, /Show matches$/);
  await captureScreen(page, 'stats-week-matches', 1);
  await pressButton(page, 'Back');
  await pressButton(page, 'See All Records');
  await captureScreen(page, 'stats-records');
});

test('stats with long names', async ({ page }) => {
  await openStats(page, { scenario: 'longNames' });
  await pressButton(page, 'Filter');
  await pressByRole(page, 'radio', 'Competitive');
  await pressByRole(page, 'radio', /^Leo/);
  await captureScreen(page, 'stats-long-filter', 1);
  await pressButton(page, /^Show \d+ Matches/);
  await pressByRole(page, 'tab', 'Mates');
  await pressByRole(page, 'radio', 'Opponents');
  await captureScreen(page, 'stats-long-mates', 2);
  await pressButton(page, /^Show All/);
  await captureScreen(page, 'stats-long-opponents', 1);
  await pressButton(page, /^Ana/);
  await captureScreen(page, 'stats-long-mate-detail', 1);
});

test('stats charts with missing values', async ({ page }) => {
  await openStats(page, { scenario: 'season', matches: '2' });
  await pressByRole(page, 'tab', 'Shots');
  await captureScreen(page, 'stats-sparse-shots', 3);
  await pressButton(page, /^Volley:/);
  await captureScreen(page, 'stats-sparse-shot-detail', 2);

  await openStats(page, { scenario: 'season' });
  await pressButton(page, 'Filter');
  await pressByRole(page, 'radio', 'Irene');
  await pressButton(page, /^Show \d+ Matches/);
  await pressByRole(page, 'radio', 'Accuracy');
  await pressByRole(page, 'radio', 'Week');
  await captureScreen(page, 'stats-sparse-trend', 1);
});

for (const [name, parameters] of Object.entries(HISTORIES)) {
  test(`stats with the history ${name}`, async ({ page }) => {
    await openStats(page, parameters);
    await captureTabs(page, name, 3);
  });
}
