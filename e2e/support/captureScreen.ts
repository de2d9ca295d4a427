import { expect, test, type Page } from '@playwright/test';
import { join } from 'node:path';

const MAX_PAGE_COUNT = 8;
const RENDER_DELAY_MS = 250;

/** Runs in the browser. Scrolls the topmost scroll view, and returns whether it moved. */
function scrollByPages(pageCount: number) {
  let element = document.elementFromPoint(4, window.innerHeight * 0.65);
  while (element && !['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
    element = element.parentElement;
  }
  if (!element) return false;
  const previousOffset = element.scrollTop;
  element.scrollTop += pageCount * element.clientHeight * 0.9;
  return Math.abs(element.scrollTop - previousOffset) > 16;
}

/** Saves the screen as `<name>-1.png`, then each further page of it up to `maxPageCount`. */
export async function captureScreen(page: Page, name: string, maxPageCount = MAX_PAGE_COUNT) {
  const { project } = test.info();
  const outputDirectory = join(project.outputDir, '../screenshots', project.name);

  for (let pageNumber = 1; pageNumber <= maxPageCount; pageNumber++) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: join(outputDirectory, `${name}-${pageNumber}.png`) });
    if (!(await page.evaluate(scrollByPages, 1))) break;
  }
  await page.evaluate(scrollByPages, -maxPageCount);

  expect(await page.locator('body').innerText()).not.toMatch(/NaN|undefined|null|Infinity/);
}
