import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openApp, openTab, pressButton, test } from '../support/app';

const A4_SIZE_MM = '210 × 297';
const MM_PER_POINT = 25.4 / 72;
/** WebKit lays a printed page out at 1.25 CSS pixels a point, where Chromium uses 1.33. */
const IOS_PAGE_SIZE_PX = { width: 744, height: 1052 };
const MIN_SPARE_HEIGHT_PX = 48;
const WIDEST_NAME = 'W'.repeat(40);
const MARKUP_NAME = '<b>Al & "Jo"</b>';

/** Shares the report of a season played as `displayName`, and opens its HTML in a new page. */
async function openReport(page: Page, displayName: string) {
  await openApp(page, { scenario: 'season' });
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit Profile');
  await page.getByLabel('Your name').fill(displayName);
  await pressButton(page, 'Save');
  await openTab(page, 'Stats');
  await pressButton(page, /^Skill level/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share with Trainer'),
  ]);

  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));
  return reportPage;
}

/** Prints `page` into the test's output directory, and returns the size of each page. */
async function printPageSizes(page: Page) {
  const path = test.info().outputPath('report.pdf');
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
  return mediaBoxes.map(([, ...lengths]) =>
    lengths.map((length) => Math.round(Number(length) * MM_PER_POINT)).join(' × '),
  );
}

for (const displayName of ['Marta Ruiz', WIDEST_NAME, MARKUP_NAME]) {
  test(`the report of ${displayName} prints as one A4 page`, async ({ page }) => {
    const reportPage = await openReport(page, displayName);

    await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText(displayName);
    expect(await printPageSizes(reportPage)).toEqual([A4_SIZE_MM]);
  });
}

test('the widest name leaves room on the smaller page of iOS', async ({ page }) => {
  const reportPage = await openReport(page, WIDEST_NAME);
  await reportPage.setViewportSize(IOS_PAGE_SIZE_PX);

  const contentHeight = await reportPage.evaluate(() => document.body.offsetHeight);

  expect(IOS_PAGE_SIZE_PX.height - contentHeight).toBeGreaterThanOrEqual(MIN_SPARE_HEIGHT_PX);
});
