import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openApp, openTab, pressButton, test } from '../support/app';

test('a result is shared as a PNG image', async ({ page }) => {
  const imagePath = test.info().outputPath('result.png');
  await openApp(page, { scenario: 'allWins' });
  await openTab(page, 'Matches');
  await page
    .getByRole('button', { name: /^Won .* with / })
    .first()
    .click();
  await pressButton(page, 'Share Result');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share Image'),
  ]);
  await download.saveAs(imagePath);

  expect((await readFile(imagePath)).toString('ascii', 1, 4)).toBe('PNG');
});
