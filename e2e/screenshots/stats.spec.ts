import type { Page } from '@playwright/test';

import { openApp, openTab, pressButton, pressByRole, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const TABS = ['Overview', 'Shots', 'Points', 'Mates'];

/** `tabs` are those that look different from a season's. */
const HISTORIES = [
  { name: '1-match', scenario: 'season', matches: '1', tabs: TABS },
  { name: '5-matches', scenario: 'season', matches: '5', tabs: ['Overview'] },
  { name: '1500-matches', scenario: 'season', matches: '1500', tabs: TABS },
  { name: 'results-only', scenario: 'resultsOnly', matches: '30', tabs: ['Overview', 'Points'] },
  { name: 'no-tags', scenario: 'noTags', matches: '30', tabs: ['Shots'] },
  { name: 'all-wins', scenario: 'allWins', matches: '30', tabs: ['Overview'] },
  { name: 'all-losses', scenario: 'allLosses', matches: '30', tabs: ['Overview'] },
];

async function openStats(page: Page, parameters: Record<string, string>) {
  await openApp(page, parameters);
  await openTab(page, 'Stats');
}

async function captureTabs(page: Page, name: string, tabs: string[], maxPageCount?: number) {
  for (const tab of tabs) {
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
  await captureTabs(page, 'season', TABS);

  await pressButton(page, /^Leo:/);
  await captureScreen(page, 'stats-mate-detail', 1);
  await pressButton(page, 'Back');
  await pressByRole(page, 'tab', 'Shots');
  await pressButton(page, /^Bandeja:/);
  await captureScreen(page, 'stats-shot-detail', 2);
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

test('stats with unset records and an empty filter', async ({ page }) => {
  await openStats(page, { scenario: 'resultsOnly', matches: '1' });
  await pressButton(page, 'See All Records');
  await captureScreen(page, 'stats-records-unset');
  await pressButton(page, 'Back');
  await pressButton(page, 'Filter');
  await pressByRole(page, 'radio', 'Friendly');
  await pressButton(page, 'Show 0 Matches');
  await captureScreen(page, 'stats-empty-filter');
});

for (const { name, tabs, ...parameters } of HISTORIES) {
  test(`stats with the history ${name}`, async ({ page }) => {
    await openStats(page, parameters);
    await captureTabs(page, name, tabs, 2);
  });
}
