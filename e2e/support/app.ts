import { test as baseTest, expect, type Page } from '@playwright/test';

import { API_PORT } from './ports';

/** Accepts every dialog on `page`, and returns the list that collects its console errors. */
export function watchPage(page: Page) {
  const errors: string[] = [];
  page.on('dialog', (dialog) => dialog.accept());
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, which the app handles and some tests cause.
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
  });
  return errors;
}

/** Playwright's `test`, which also fails on a console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = watchPage(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openApp(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ apiPort: String(API_PORT), ...parameters })}`);
}

export async function openTab(page: Page, label: string) {
  await page.getByLabel(`${label} tab`).click();
}

export async function pressByRole(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await pressByRole(page, 'button', name);
}

/** Screens lower in a stack stay in the page, hidden, so text is looked up among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
