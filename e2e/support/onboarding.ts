import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';

/** Goes from a fresh install to Home, granting both permissions. */
export async function completeOnboarding(page: Page, name: string) {
  await pressButton(page, 'Get Started');
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use My Location');
  await pressButton(page, 'Turn On Notifications');
  await expect(page.getByLabel('Home tab')).toBeVisible();
}
