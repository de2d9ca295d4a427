import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { renderReportHtml } from '../../app/src/format/report/reportHtml';
import { buildShotSummary } from '../../app/test/builders/matches';
import { buildProfile } from '../../app/test/builders/players';
import { buildSkillReport } from '../../app/test/builders/skill';
import { openApp, openTab, pressButton, test } from '../support/app';

const A4_SIZE_MM = '210 × 297';
const MM_PER_POINT = 25.4 / 72;
/** WebKit lays a printed page out at 1.25 CSS pixels a point, where Chromium uses 1.33. */
const IOS_PAGE_SIZE_PX = { width: 744, height: 1052 };
const MIN_SPARE_HEIGHT_PX = 48;
const WIDEST_NAME = 'W'.repeat(40);
const MARKUP_NAME = '<b>Al & "Jo"</b>';

/** Shows a report with the longest level label, a change and the two longest tips. */
async function showReport(page: Page, displayName: string) {
  const summary = buildShotSummary({ backhand: [1, 2], volley: [1, 2], smash: [4, 1] });
  const report = buildSkillReport('WWWWWWW', { summary, playedDate: '2026-10-08' });
  await page.setContent(renderReportHtml(report, buildProfile({ displayName }), '2027-01-07'));
}

/** Prints `page` into the test's output directory, and returns the size of each page. */
async function printPageSizes(page: Page) {
  const pdf = await page.pdf({
    path: test.info().outputPath('report.pdf'),
    preferCSSPageSize: true,
  });
  return [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
    ([, ...lengths]) =>
      lengths.map((length) => Math.round(Number(length) * MM_PER_POINT)).join(' × '),
  );
}

test('the report that a player shares prints as one A4 page', async ({ page, context }) => {
  await openApp(page, { scenario: 'season' });
  await openTab(page, 'Stats');
  await pressButton(page, /^Skill level/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share with Trainer'),
  ]);
  const reportPage = await context.newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));

  expect(await printPageSizes(reportPage)).toEqual([A4_SIZE_MM]);
});

for (const displayName of [WIDEST_NAME, MARKUP_NAME]) {
  test(`the report of ${displayName} prints as one A4 page`, async ({ page }) => {
    await showReport(page, displayName);

    expect(await printPageSizes(page)).toEqual([A4_SIZE_MM]);
  });
}

test('a name with markup stays text', async ({ page }) => {
  await showReport(page, MARKUP_NAME);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP_NAME);
});

test('the fullest report leaves room on the smaller page of iOS', async ({ page }) => {
  await page.setViewportSize(IOS_PAGE_SIZE_PX);
  await showReport(page, WIDEST_NAME);

  const contentHeight = await page.evaluate(() => document.body.offsetHeight);

  expect(IOS_PAGE_SIZE_PX.height - contentHeight).toBeGreaterThanOrEqual(MIN_SPARE_HEIGHT_PX);
});
